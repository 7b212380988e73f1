import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

/** An assumption. */
export const TYPICAL_MILES_PER_YEAR = 12_000;

/** Returns the typical odometer reading at `now` of a vehicle first sold in January of `modelYear`. */
export function getTypicalMileage(modelYear: number, now: Date): number {
  const ageMonths = differenceInCalendarMonths(now, new Date(modelYear, 0));
  return Math.round((Math.max(ageMonths, 1) * TYPICAL_MILES_PER_YEAR) / 12);
}
