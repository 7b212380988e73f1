import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDollars, formatMiles } from '../../utils/format';
import { describeSearchArea } from '../../utils/market/marketValues';
import { Column } from '../Column';
import { HorizontalScroll } from '../HorizontalScroll';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleImage } from '../vehicle/VehicleImage';
import { PriceDifference } from './PriceDifference';
import { type ComparableProps, useComparableDisplay } from './useComparableDisplay';

const MAX_TILE_COUNT = 6;

function ComparableTile({ comparable, vehicle }: ComparableProps): ReactElement {
  const { title, distance, image, openListing } = useComparableDisplay({ comparable, vehicle });
  const isNarrow = useIsNarrow();
  return (
    <Touchable role="link" onPress={openListing} style={[styles.tile, isNarrow && styles.wideTile]}>
      <VehicleImage {...image} style={styles.image} />
      <Column gap={1} style={styles.details}>
        <Row wrap gap={2} justify="space-between">
          <Text preset="numeric">{formatDollars(comparable.price)}</Text>
          <PriceDifference amount={comparable.priceDifference} />
        </Row>
        <Text preset="smallBold" numberOfLines={1}>
          {title}
        </Text>
        <Text preset="footnote" color="foregroundMuted">
          {formatMiles(comparable.mileage)} · {distance}
        </Text>
      </Column>
    </Touchable>
  );
}

function ComparablesCard({ vehicle, market }: ModuleCardProps<'market'>): ReactElement {
  if (market.comparables.length === 0) {
    return (
      <Text color="foregroundMuted">
        {describeSearchArea(market)}. Tap to try another ZIP code.
      </Text>
    );
  }
  return (
    <>
      <HorizontalScroll inset={spacing.card}>
        {market.comparables.slice(0, MAX_TILE_COUNT).map(comparable => (
          <ComparableTile key={comparable.id} comparable={comparable} vehicle={vehicle} />
        ))}
      </HorizontalScroll>
      <Text preset="bodyBold">{describeSearchArea(market)}</Text>
    </>
  );
}

export const comparablesModule = defineModule({
  title: 'Nearby listings',
  icon: CarFront,
  sections: ['market'],
  Card: ComparablesCard,
  detailRoute: 'Market',
});

const styles = StyleSheet.create({
  tile: {
    width: 190,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
    overflow: 'hidden',
  },
  wideTile: { width: 218 },
  image: { height: 114 },
  details: { padding: 10 },
});
