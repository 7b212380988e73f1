import type { Market } from '../../services/api/generated/schema';
import { getMarketValues } from '../market/marketValues';
import { SCORE_LIMITS } from '../market/priceVerdict';

/** Both percentages are assumptions, with no published source. */
export const TARGET_DISCOUNT_PCT = 3;
export const MIN_OPENING_DISCOUNT_PCT = 2;

const PRICE_STEP = 50;

export type SellerType = 'dealer' | 'owner';

/** Dollars. `opening` ≤ `target` ≤ `walkAway` ≤ the asking price. */
export interface BuyerOffer {
  opening: number;
  target: number;
  walkAway: number;
}

/** Rounds down to `PRICE_STEP`, or to a dollar where that step would be over 10% of `price`. */
export function roundPriceDown(price: number): number {
  const step = price < PRICE_STEP * 10 ? 1 : PRICE_STEP;
  return Math.max(1, Math.floor(price / step) * step);
}

export function calculateBuyerOffer(
  market: Market,
  askingPrice: number | null,
  sellerType: SellerType,
): BuyerOffer {
  const { retail, low, privateSale } = getMarketValues(market);
  const value = sellerType === 'dealer' ? retail : privateSale;
  const rangeMinimum = (low * value) / retail;
  const fairMaximum = value * Math.exp(SCORE_LIMITS.fair * market.spread);
  const priceLimit = askingPrice ?? Infinity;

  const target = Math.min(value, priceLimit * (1 - TARGET_DISCOUNT_PCT / 100));
  const opening = Math.min(
    (target + rangeMinimum) / 2,
    target * (1 - MIN_OPENING_DISCOUNT_PCT / 100),
  );
  return {
    opening: roundPriceDown(opening),
    target: roundPriceDown(target),
    walkAway: Math.min(roundPriceDown(fairMaximum), priceLimit),
  };
}
