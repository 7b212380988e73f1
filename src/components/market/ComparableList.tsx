import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { formatDollars, formatMiles, joinDetails } from '../../utils/format';
import { describeSearchArea } from '../../utils/market/marketValues';
import { sortComparables, type SortOrderName } from '../../utils/market/sortComparables';
import { EmptyState } from '../EmptyState';
import { Note } from '../Note';
import type { ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { TruncatedList } from '../TruncatedList';
import { VehicleRow } from '../vehicle/VehicleRow';
import { PriceDifference } from './PriceDifference';
import { SortChip } from './SortChip';
import { type ComparableProps, useComparableDisplay } from './useComparableDisplay';

const INITIAL_COMPARABLE_COUNT = 5;

function ComparableRow({ comparable, vehicle }: ComparableProps): ReactElement {
  const { title, distance, image, openListing } = useComparableDisplay({ comparable, vehicle });
  return (
    <VehicleRow
      testID="comparable"
      role="link"
      image={image}
      title={title}
      captions={[
        joinDetails([formatMiles(comparable.mileage), distance]),
        comparable.dealerName ?? '',
      ]}
      onPress={openListing}
    >
      <Row wrap gap={2} justify="space-between">
        <Text preset="numeric">{formatDollars(comparable.price)}</Text>
        <PriceDifference amount={comparable.priceDifference} />
      </Row>
    </VehicleRow>
  );
}

/** The sortable nearby listings of the Market screen. */
export function ComparableList({ vehicle, market }: ModuleCardProps<'market'>): ReactElement {
  const [orderName, setOrderName] = useState<SortOrderName>('bestMatch');
  const listedCount = market.comparables.length;
  if (listedCount === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={describeSearchArea(market)}
        message="Tap the ZIP code above to try a larger city."
      />
    );
  }

  return (
    <>
      <SectionHeading
        title="Nearby listings"
        action={listedCount > 1 && <SortChip orderName={orderName} onChange={setOrderName} />}
      />
      <TruncatedList initialCount={INITIAL_COMPARABLE_COUNT} noun="listings">
        {sortComparables(market.comparables, orderName).map(comparable => (
          <ComparableRow key={comparable.id} comparable={comparable} vehicle={vehicle} />
        ))}
      </TruncatedList>
      <Note preset="small">
        {listedCount < market.compCount && `The ${listedCount} most similar of `}
        {describeSearchArea(market)}. Under and over compare each price with that car's own
        estimated value.
      </Note>
    </>
  );
}
