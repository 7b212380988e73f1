import { clamp } from '../math';
import { getLoanBalance, type Payment } from './payment';
import {
  DEFAULT_MILES_PER_YEAR,
  PROJECTION_MONTH_COUNT,
  PROJECTION_YEAR_COUNT,
} from './projection';

/** An assumption: each 1,000 miles a year above the default adds 0.25 points to the yearly loss. */
const RATE_PER_EXTRA_MILE = 0.0025 / 1000;
const MAX_RATE = 0.5;

/** Inclusive. Month 0 is the day of purchase. */
export interface MonthRange {
  firstMonth: number;
  lastMonth: number;
}

export function adjustDepreciationRates(rates: number[], milesPerYear: number): number[] {
  const adjustment = (milesPerYear - DEFAULT_MILES_PER_YEAR) * RATE_PER_EXTRA_MILE;
  return rates.map(rate => clamp(rate + adjustment, 0, MAX_RATE));
}

/** Returns the constant yearly percentage that loses as much as `rates` do together. */
export function getAverageDepreciationPct(rates: number[]): number {
  const retainedShare = rates.reduce((share, rate) => share * (1 - rate), 1);
  return Number(((1 - retainedShare ** (1 / PROJECTION_YEAR_COUNT)) * 100).toFixed(1));
}

export interface ValueProjection {
  startValue: number;
  /** The share of its value that the vehicle loses in each year. */
  rates: number[];
}

export function getProjectedValue({ startValue, rates }: ValueProjection, month: number): number {
  const value = rates.reduce(
    (remainingValue, rate, yearIndex) =>
      remainingValue * (1 - rate) ** clamp(month / 12 - yearIndex, 0, 1),
    startValue,
  );
  return Math.round(value);
}

/** Returns the projected months in which the loan exceeds the vehicle's value, or null if none. */
export function findNegativeEquity(
  projection: ValueProjection,
  payment: Payment,
): MonthRange | null {
  const months = Array.from({ length: PROJECTION_MONTH_COUNT + 1 }, (_, month) => month).filter(
    month => getLoanBalance(payment, month) > getProjectedValue(projection, month),
  );
  return months.length > 0
    ? { firstMonth: Math.min(...months), lastMonth: Math.max(...months) }
    : null;
}
