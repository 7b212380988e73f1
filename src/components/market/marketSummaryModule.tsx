import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';
import { formatDollars, formatInteger, formatMiles, formatOptional } from '../../utils/format';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { StatStrip } from '../StatStrip';
import { AssumedMileagePill } from './AssumedMileagePill';
import { PriceRangeChart } from './PriceRangeChart';
import { SparseMarketNotice } from './SparseMarketNotice';

export function MarketSummaryCard({ market }: ModuleCardProps<'market'>): ReactElement {
  const { medianAsk, priceMin, priceMax } = market;
  if (medianAsk === null || priceMin === null || priceMax === null) {
    return (
      <>
        <SparseMarketNotice market={market} />
        <Figure label="National estimate" value={formatDollars(market.nationalValue)} />
        <AssumedMileagePill market={market} />
      </>
    );
  }
  return (
    <>
      <Figure label="Median asking price" value={formatDollars(medianAsk)} />
      <PriceRangeChart
        minimum={priceMin}
        median={medianAsk}
        maximum={priceMax}
        prices={market.comparables.map(comparable => comparable.price)}
      />
      <StatStrip
        stats={[
          { label: 'Listings', value: formatInteger(market.compCount) },
          { label: 'Within', value: formatOptional(market.radiusMi, formatMiles) },
          { label: 'Avg miles', value: formatOptional(market.avgMileage, formatInteger) },
        ]}
      />
    </>
  );
}

export const marketSummaryModule = defineModule({
  title: 'Market summary',
  icon: ChartScatter,
  sections: ['market'],
  Card: MarketSummaryCard,
  detailRoute: 'Market',
});
