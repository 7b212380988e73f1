import type { ReactElement } from 'react';
import { usePriceVerdict } from '../../hooks/usePriceVerdict';
import { useReportInput } from '../../hooks/useReportInput';
import { formatCount, formatDollars, formatMiles } from '../../utils/format';
import { getMarketValues } from '../../utils/market/marketValues';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { formatDollarTick, formatThousandsTick } from '../charts/formatTick';
import { ScatterChart } from '../charts/ScatterChart';
import { Pill } from '../Pill';
import type { ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { PriceWarnings } from './PriceWarnings';

/** Plots this vehicle among its comparables, at its asking price or else at its estimated value. */
export function PriceMileageCard({ vehicle, market }: ModuleCardProps<'market'>): ReactElement {
  const [askingPrice] = useReportInput(vehicle.vin, 'askingPrice');
  const verdict = usePriceVerdict(vehicle.vin);
  const price = askingPrice ?? getMarketValues(market).retail;
  const label = askingPrice === null ? "This car's value" : 'This car';
  const listingCount = formatCount(market.comparables.length, 'nearby listing');
  // The comparables are drawn in the accent color, which would hide the marker among them.
  const markerColor = verdict && verdict.tone !== 'accent' ? verdict.tone : 'foreground';

  return (
    <Card>
      <Row wrap gap={6} justify="space-between">
        <Text role="heading" preset="cardTitle">
          Price against mileage
        </Text>
        {verdict?.advice === null && <Pill label={verdict.label} tone={verdict.tone} />}
      </Row>
      <ScatterChart
        summary={`${label} is ${formatDollars(price)} at ${formatMiles(market.mileage)}, shown with ${listingCount}.`}
        points={market.comparables.map(comparable => ({
          x: comparable.mileage,
          y: comparable.price,
        }))}
        trend={market.valueCurve.map(({ mileage, value, low, high }) => ({
          x: mileage,
          y: value,
          yLow: low,
          yHigh: high,
        }))}
        marker={{ x: market.mileage, y: price, label, color: markerColor }}
        formatX={formatThousandsTick}
        formatY={formatDollarTick}
      />
      <Caption>
        {market.comparables.length > 0 && 'Dots are listings. '}The band is the likely range.
      </Caption>
      {verdict && <PriceWarnings vin={vehicle.vin} verdict={verdict} />}
    </Card>
  );
}
