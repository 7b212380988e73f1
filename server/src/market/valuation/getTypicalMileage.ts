import { monthsInYear } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';

// Assumptions. An older vehicle is driven less, and few that survive pass the maximum.
const EARLY_MILES_PER_MONTH = 1000;
const EARLY_MONTH_COUNT = 120;
const LATER_MILES_PER_MONTH = 500;
const MAX_TYPICAL_MILEAGE = 180_000;
const MOTORCYCLE_FACTOR = 0.25;

type VehicleKind = Pick<Vehicle, 'year' | 'bodyType'>;

function getAgeMonths({ year }: VehicleKind, now: Date): number {
  return Math.max(differenceInCalendarMonths(now, new Date(year, 0)), 1);
}

/** Returns the typical odometer reading at `now`, for a first sale in January of the model year. */
export function getTypicalMileage(vehicle: VehicleKind, now: Date): number {
  const ageMonths = getAgeMonths(vehicle, now);
  const earlyMonths = Math.min(ageMonths, EARLY_MONTH_COUNT);
  const mileage = Math.min(
    earlyMonths * EARLY_MILES_PER_MONTH + (ageMonths - earlyMonths) * LATER_MILES_PER_MONTH,
    MAX_TYPICAL_MILEAGE,
  );
  return vehicle.bodyType === 'motorcycle' ? mileage * MOTORCYCLE_FACTOR : mileage;
}

/** Returns the typical mileage divided by the vehicle's age in years, rounded to 100 miles. */
export function getTypicalMilesPerYear(vehicle: VehicleKind, now: Date): number {
  const ageYears = getAgeMonths(vehicle, now) / monthsInYear;
  return Math.round(getTypicalMileage(vehicle, now) / ageYears / 100) * 100;
}
