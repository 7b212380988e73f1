import type { Tone } from '../../constants/theme';
import type { Listings, MileageReading } from '../../services/api/generated/schema';
import { formatDate, formatMiles } from '../format';

/** The assumption behind the report header's `typicalMileage`. */
export const TYPICAL_MILES_PER_YEAR = 12_000;

/** Annual mileage within this share of typical is rated typical. */
const TYPICAL_TOLERANCE = 0.25;

/** People round odometer readings, so a smaller decrease is not evidence of a rollback. */
const ROUNDING_TOLERANCE_MILES = 1000;

export interface MileageRating {
  milesPerYear: number;
  label: string;
  tone: Tone;
}

/** Rates `mileage` against the `typicalMileage` for the vehicle's age. */
export function rateMileage(mileage: number, typicalMileage: number): MileageRating {
  // The sale date is unknown, so an age of a few months is too uncertain to divide by.
  const ageYears = Math.max(1, typicalMileage / TYPICAL_MILES_PER_YEAR);
  const milesPerYear = Math.round(mileage / ageYears);

  if (milesPerYear > TYPICAL_MILES_PER_YEAR * (1 + TYPICAL_TOLERANCE)) {
    return { milesPerYear, label: 'High mileage', tone: 'warning' };
  }
  if (mileage < typicalMileage * (1 - TYPICAL_TOLERANCE)) {
    return { milesPerYear, label: 'Low mileage', tone: 'success' };
  }
  return { milesPerYear, label: 'Typical mileage', tone: 'accent' };
}

export interface OdometerWarning {
  title: string;
  message: string;
}

function createWarning(earlier: MileageReading, laterReading: string): OdometerWarning {
  return {
    title: 'A listing showed more miles',
    message: `${earlier.source} listed it with ${formatMiles(earlier.mileage)} on ${formatDate(earlier.seenAt)}, but ${laterReading}. That could be a typo or an odometer rollback. Check the title and service records.`,
  };
}

/** Warns when a listing showed more miles than the user's `enteredMileage` or a later listing. */
export function findOdometerWarning(
  { highestMileage, mileageConflict }: Listings,
  enteredMileage: number | null,
): OdometerWarning | null {
  if (
    highestMileage &&
    enteredMileage !== null &&
    highestMileage.mileage - enteredMileage >= ROUNDING_TOLERANCE_MILES
  ) {
    return createWarning(highestMileage, `you entered ${formatMiles(enteredMileage)}`);
  }
  if (!mileageConflict) return null;

  const { earlier, later } = mileageConflict;
  return createWarning(earlier, `a later listing showed ${formatMiles(later.mileage)}`);
}
