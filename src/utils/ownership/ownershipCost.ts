import { sumValues } from '../math';
import { getProjectedValue, type ValueProjection } from './futureValue';
import { sumInterest } from './loan';
import type { Payment } from './payment';
import { mapYears, PROJECTION_MONTH_COUNT } from './projection';

export const COST_PARTS = ['depreciation', 'insurance', 'fuel', 'maintenance', 'interest'] as const;

export type CostPart = (typeof COST_PARTS)[number];

/** Whole dollars for each projected year. A null part is unknown. */
export type YearlyCosts = Record<CostPart, number[] | null>;

/** Every total leaves out `missingParts`, so a caller must name them beside it. */
export interface OwnershipCost {
  parts: YearlyCosts;
  missingParts: CostPart[];
  yearlyTotals: number[];
  total: number;
  monthlyAverage: number;
}

/** The first year also loses any part of `price` above the projection's starting value. */
export function listYearlyDepreciation(price: number, projection: ValueProjection): number[] {
  return mapYears(yearIndex => {
    const startValue = yearIndex === 0 ? price : getProjectedValue(projection, yearIndex * 12);
    return startValue - getProjectedValue(projection, (yearIndex + 1) * 12);
  });
}

/** Rounds the running total, so that the years add up to the loan's rounded interest. */
export function listYearlyInterest({ schedule }: Payment): number[] {
  const getInterestThrough = (yearCount: number): number =>
    Math.round(sumInterest(schedule.slice(0, yearCount * 12)));
  return mapYears(yearIndex => getInterestThrough(yearIndex + 1) - getInterestThrough(yearIndex));
}

export function calculateOwnershipCost(parts: YearlyCosts): OwnershipCost {
  const yearlyTotals = mapYears(yearIndex =>
    sumValues(COST_PARTS.flatMap(part => parts[part]?.[yearIndex] ?? [])),
  );
  const total = sumValues(yearlyTotals);
  return {
    parts,
    missingParts: COST_PARTS.filter(part => parts[part] === null),
    yearlyTotals,
    total,
    monthlyAverage: total / PROJECTION_MONTH_COUNT,
  };
}
