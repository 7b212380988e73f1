import type { ReactElement } from 'react';
import type { Market } from '../../services/api/generated/schema';
import { formatDollars } from '../../utils/format';
import { formatDollarRange, type MarketValues } from '../../utils/market/marketValues';
import { FigurePair } from '../FigurePair';
import { StatStrip } from '../StatStrip';

interface ValueFiguresProps {
  market: Market;
  values: MarketValues;
}

/** The retail value with its range, above the values that a seller could expect. */
export function ValueFigures({ market, values }: ValueFiguresProps): ReactElement {
  const isLocal = values.scope === 'local';
  return (
    <>
      <FigurePair
        label={isLocal ? 'Retail estimate' : 'National estimate'}
        value={formatDollars(values.retail)}
        sideLabel="Likely range"
        sideValue={formatDollarRange(values.low, values.high)}
      />
      <StatStrip
        stats={[
          { label: 'Trade-in', value: formatDollars(values.tradeIn) },
          { label: 'Private sale', value: formatDollars(values.privateSale) },
          { label: 'National', value: isLocal ? formatDollars(market.nationalValue) : null },
        ]}
      />
    </>
  );
}
