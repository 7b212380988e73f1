import { getMarketValues } from '../utils/market/marketValues';
import {
  adjustDepreciationRates,
  getAverageDepreciationPct,
  type ValueProjection,
} from '../utils/ownership/futureValue';
import type { Payment } from '../utils/ownership/payment';
import { DEFAULT_MILES_PER_YEAR, mapYears } from '../utils/ownership/projection';
import { useOwnershipInputs } from './useOwnershipInputs';
import { usePayment } from './usePayment';
import { useSectionData } from './useSections';

export interface FutureValue extends ValueProjection {
  price: number;
  /** True when `startValue` is the market estimate. */
  usesMarketValue: boolean;
  /** Null when nothing is financed. */
  loan: Payment | null;
  defaultDepreciationPct: number;
}

/** Returns the projected value and the loan against it, or null without cost rates or a price. */
export function useFutureValue(vin: string): FutureValue | null {
  const plan = usePayment(vin);
  const costRates = useSectionData(vin, 'costRates');
  const market = useSectionData(vin, 'market');
  const {
    depreciationPct,
    isCashPurchase,
    milesPerYear = DEFAULT_MILES_PER_YEAR,
  } = useOwnershipInputs(vin, ['depreciationPct', 'isCashPurchase', 'milesPerYear']);
  if (!plan?.payment || !costRates) return null;

  const { payment } = plan;
  const { price } = payment.input;
  // Overpaying does not raise the value, but an estimate at an assumed mileage cannot show that.
  const marketValue = market && !market.isMileageAssumed ? getMarketValues(market).retail : price;
  const defaultRates = adjustDepreciationRates(costRates.depreciationRates, milesPerYear);
  return {
    price,
    usesMarketValue: plan.usesMarketValue || marketValue < price,
    startValue: Math.min(price, marketValue),
    rates: depreciationPct === undefined ? defaultRates : mapYears(() => depreciationPct / 100),
    loan: isCashPurchase || payment.amountFinanced === 0 ? null : payment,
    defaultDepreciationPct: getAverageDepreciationPct(defaultRates),
  };
}
