import { monthsInYear } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

// Assumptions. An older vehicle is driven less, and few that survive pass the maximum.
const EARLY_MILES_PER_MONTH = 1000;
const EARLY_MONTH_COUNT = 120;
const LATER_MILES_PER_MONTH = 500;
const MAX_TYPICAL_MILEAGE = 180_000;

function getAgeMonths(modelYear: number, now: Date): number {
  return Math.max(differenceInCalendarMonths(now, new Date(modelYear, 0)), 1);
}

/** Returns the typical odometer reading at `now` of a vehicle first sold in January of `modelYear`. */
export function getTypicalMileage(modelYear: number, now: Date): number {
  const ageMonths = getAgeMonths(modelYear, now);
  const earlyMonths = Math.min(ageMonths, EARLY_MONTH_COUNT);
  return Math.min(
    earlyMonths * EARLY_MILES_PER_MONTH + (ageMonths - earlyMonths) * LATER_MILES_PER_MONTH,
    MAX_TYPICAL_MILEAGE,
  );
}

/** Returns the typical mileage divided by the vehicle's age in years. */
export function getTypicalMilesPerYear(modelYear: number, now: Date): number {
  return Math.round(
    (getTypicalMileage(modelYear, now) * monthsInYear) / getAgeMonths(modelYear, now),
  );
}
