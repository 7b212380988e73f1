import type { Market } from '../../services/api/generated/schema';
import { formatCount, formatDollars, formatMiles } from '../format';

export type ValueScope = 'local' | 'national';

/** Estimates in dollars. `low` and `high` bound the likely range of `retail`. */
export interface MarketValues {
  scope: ValueScope;
  retail: number;
  low: number;
  high: number;
  tradeIn: number;
  privateSale: number;
}

export function getNationalValues(market: Market): MarketValues {
  return {
    scope: 'national',
    retail: market.nationalValue,
    low: market.nationalLow,
    high: market.nationalHigh,
    tradeIn: market.nationalTradeInValue,
    privateSale: market.nationalPrivateSaleValue,
  };
}

/** Returns the local values, or the national ones when there are too few comparables. */
export function getMarketValues(market: Market): MarketValues {
  const { retailValue: retail, retailLow: low, retailHigh: high } = market;
  const { tradeInValue: tradeIn, privateSaleValue: privateSale } = market;
  if (
    retail === null ||
    low === null ||
    high === null ||
    tradeIn === null ||
    privateSale === null
  ) {
    return getNationalValues(market);
  }
  return { scope: 'local', retail, low, high, tradeIn, privateSale };
}

/** "42 listings within 100 mi" */
export function describeSearchArea({ compCount, radiusMi }: Market): string {
  const count = compCount === 0 ? 'No listings' : formatCount(compCount, 'listing');
  return `${count} ${radiusMi === null ? 'nearby' : `within ${formatMiles(radiusMi)}`}`;
}

/** "Estimate at 58,200 mi" or "Estimate at an assumed 96,000 mi" */
export function describeEstimate({ mileage, isMileageAssumed }: Market): string {
  return `Estimate at ${isMileageAssumed ? 'an assumed ' : ''}${formatMiles(mileage)}`;
}

/** "$19,900–$23,000" */
export function formatDollarRange(low: number, high: number): string {
  return `${formatDollars(low)}–${formatDollars(high)}`;
}

/** "+$400", "−$850" or "$0" */
export function formatDollarChange(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatDollars(amount)}`;
}
