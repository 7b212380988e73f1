import type { ReactElement } from 'react';
import { formatDollars, formatMiles, joinDetails } from '../../utils/format';
import { Row } from '../Row';
import { Text } from '../Text';
import { VehicleRow } from '../vehicle/VehicleRow';
import { PriceDifference } from './PriceDifference';
import { type ComparableProps, useComparableDisplay } from './useComparableDisplay';

export function ComparableRow({ comparable, vehicle }: ComparableProps): ReactElement {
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
