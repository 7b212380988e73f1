import type { CostRates, Market } from '../../services/api/generated/schema';
import { getMarketValues, type MarketValues } from '../market/marketValues';
import { SCORE_LIMITS } from '../market/priceVerdict';
import { calculateTradeInTaxSavings, getStateTaxLimits, getStateTaxPct } from '../ownership/tax';
import { roundPriceDown } from './buyerOffer';

/** Dollars. */
export interface SellerPlan extends MarketValues {
  listPrice: number;
  /** The sales tax that a trade-in saves. Null without cost rates. */
  taxCredit: number | null;
  /** `tradeIn` plus a known `taxCredit`. */
  breakEvenPrice: number;
  /** `privateSale` minus `breakEvenPrice`. Negative when the trade-in is worth more. */
  gain: number;
}

/** Assumes that the next vehicle is used and costs this one's `retail` value. */
function calculateTaxCredit({ retail, tradeIn }: MarketValues, { tax }: CostRates): number {
  const isNew = false;
  const sale = { price: retail, tradeIn, taxPct: getStateTaxPct(tax, retail, isNew) };
  return Math.round(calculateTradeInTaxSavings(sale, getStateTaxLimits(tax, isNew)));
}

export function calculateSellerPlan(market: Market, costRates: CostRates | null): SellerPlan {
  const values = getMarketValues(market);
  const { retail, privateSale, tradeIn } = values;
  const fairMaximum = privateSale * Math.exp(SCORE_LIMITS.fair * market.spread);
  const taxCredit = costRates && calculateTaxCredit(values, costRates);
  const breakEvenPrice = tradeIn + (taxCredit ?? 0);
  return {
    ...values,
    listPrice: Math.max(privateSale, roundPriceDown(Math.min(fairMaximum, retail))),
    taxCredit,
    breakEvenPrice,
    gain: privateSale - breakEvenPrice,
  };
}
