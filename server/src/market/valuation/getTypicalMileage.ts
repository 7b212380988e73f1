import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

/** An assumption: 12,000 miles a year. */
const TYPICAL_MILES_PER_MONTH = 1000;

/** Returns the typical odometer reading at `now` of a vehicle first sold in January of `modelYear`. */
export function getTypicalMileage(modelYear: number, now: Date): number {
  const ageMonths = differenceInCalendarMonths(now, new Date(modelYear, 0));
  return Math.max(ageMonths, 1) * TYPICAL_MILES_PER_MONTH;
}
