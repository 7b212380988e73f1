import type { Market, ValueCurvePoint, ValueSteps } from '../marketSchema.ts';
import type { Valuation } from './estimateValuation.ts';
import type { MarketSnapshot } from './marketSnapshot.ts';

/** Below this, in dollars, a car's condition decides its price and listings say nothing about it. */
const MIN_VALUE = 500;

/** The likely range is this many spreads on each side of the value. */
const RANGE_SPREAD_COUNT = 2;

// Fitted to the ratio of auction prices to asking prices; see docs/estimates.md.
const MIN_DEALER_MARGIN = 3000;
const DEALER_MARGIN_RATIO = 0.18;
const MIN_TRADE_IN_RATIO = 0.3;

const CURVE_SEGMENT_COUNT = 8;
const CURVE_MILEAGE_MULTIPLE = 5000;

type Values = Pick<
  Market,
  | Extract<keyof Market, `retail${string}` | `national${string}`>
  | 'tradeInValue'
  | 'privateSaleValue'
  | 'valueCurve'
  | 'valueSteps'
>;

interface SaleValues {
  value: number;
  low: number;
  high: number;
  tradeIn: number;
  privateSale: number;
}

function roundToTens(dollars: number): number {
  return Math.round(dollars / 10) * 10;
}

function calculateSaleValues(
  valuation: Valuation,
  mileage: number,
  localAdjustment = 0,
): SaleValues {
  const { logSteps, mileageSlope, basis, spread } = valuation;
  const mileageStep = mileageSlope * (mileage - basis.mileage);
  const value = roundToTens(
    Math.exp(logSteps.base + logSteps.modelYear + logSteps.trim + mileageStep + localAdjustment),
  );
  const rangeFactor = Math.exp(RANGE_SPREAD_COUNT * spread);
  const dealerMargin = Math.max(MIN_DEALER_MARGIN, DEALER_MARGIN_RATIO * value);
  const tradeIn = roundToTens(Math.max(MIN_TRADE_IN_RATIO * value, value - dealerMargin));
  return {
    value,
    low: roundToTens(value / rangeFactor),
    high: roundToTens(value * rangeFactor),
    tradeIn,
    privateSale: roundToTens((value + tradeIn) / 2),
  };
}

/** Each step is a difference of rounded subtotals, so the steps sum exactly to the value. */
function calculateSteps(
  { logSteps }: Valuation,
  nationalValue: number,
  retailValue: number | null,
): ValueSteps {
  const base = roundToTens(Math.exp(logSteps.base));
  const yearSubtotal = roundToTens(Math.exp(logSteps.base + logSteps.modelYear));
  const trimSubtotal = roundToTens(Math.exp(logSteps.base + logSteps.modelYear + logSteps.trim));
  return {
    base,
    modelYear: yearSubtotal - base,
    trim: trimSubtotal - yearSubtotal,
    mileage: nationalValue - trimSubtotal,
    localMarket: retailValue === null ? null : retailValue - nationalValue,
  };
}

function calculateCurve(
  { valuation, comparables, localMarket }: MarketSnapshot,
  vehicleMileage: number,
): ValueCurvePoint[] {
  const multiples = [vehicleMileage, ...comparables.map(({ mileage }) => mileage)].map(mileage =>
    Math.floor(mileage / CURVE_MILEAGE_MULTIPLE),
  );
  const startMileage = Math.min(...multiples) * CURVE_MILEAGE_MULTIPLE;
  const endMileage = (Math.max(...multiples) + 1) * CURVE_MILEAGE_MULTIPLE;
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const mileage = Math.round(
      startMileage + ((endMileage - startMileage) * index) / CURVE_SEGMENT_COUNT,
    );
    const { value, low, high } = calculateSaleValues(valuation, mileage, localMarket?.adjustment);
    return { mileage, value, low, high };
  });
}

/** Returns null when `mileage`, or the value at it, is outside what the listings support. */
export function calculateValues(snapshot: MarketSnapshot, mileage: number): Values | null {
  const { valuation, localMarket } = snapshot;
  const national = calculateSaleValues(valuation, mileage);
  const isSupported =
    mileage <= valuation.maxMileage &&
    national.value >= MIN_VALUE &&
    national.value <= valuation.maxValue;
  if (!isSupported) return null;

  const local = localMarket && calculateSaleValues(valuation, mileage, localMarket.adjustment);
  return {
    retailValue: local?.value ?? null,
    retailLow: local?.low ?? null,
    retailHigh: local?.high ?? null,
    tradeInValue: local?.tradeIn ?? null,
    privateSaleValue: local?.privateSale ?? null,
    nationalValue: national.value,
    nationalLow: national.low,
    nationalHigh: national.high,
    nationalTradeInValue: national.tradeIn,
    nationalPrivateSaleValue: national.privateSale,
    valueCurve: calculateCurve(snapshot, mileage),
    valueSteps: calculateSteps(valuation, national.value, local?.value ?? null),
  };
}
