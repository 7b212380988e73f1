import type { Tone } from '../../constants/theme';
import type { DealerListing, Listings, ReportHeader } from '../../services/api/generated/schema';
import { formatDate, formatMiles } from '../format';

/** Annual mileage within this share of typical is rated typical. */
const TYPICAL_TOLERANCE = 0.25;

/** People round odometer readings, so a smaller decrease is not evidence of a rollback. */
const ROUNDING_TOLERANCE_MILES = 1000;

export type MileageBaseline = Pick<ReportHeader, 'typicalMileage' | 'typicalMilesPerYear'>;

interface MileageRating {
  milesPerYear: number;
  label: string;
  tone: Tone;
}

/** Rates `mileage` against the `typicalMileage` for the vehicle's age. */
export function rateMileage(
  mileage: number,
  { typicalMileage, typicalMilesPerYear }: MileageBaseline,
): MileageRating {
  // The sale date is unknown, so an age of a few months is too uncertain to divide by.
  const ageYears = Math.max(1, typicalMileage / typicalMilesPerYear);
  const milesPerYear = Math.round(mileage / ageYears);

  if (milesPerYear > typicalMilesPerYear * (1 + TYPICAL_TOLERANCE)) {
    return { milesPerYear, label: 'High mileage', tone: 'warning' };
  }
  if (mileage < typicalMileage * (1 - TYPICAL_TOLERANCE)) {
    return { milesPerYear, label: 'Low mileage', tone: 'success' };
  }
  return { milesPerYear, label: 'Typical mileage', tone: 'accent' };
}

interface MileageReading {
  mileage: number;
  source: string;
  seenAt: string;
}

/** Returns each mileage with the time at which its listing first showed it, oldest first. */
function listReadings(dealerListings: DealerListing[]): MileageReading[] {
  return dealerListings
    .flatMap(({ priceHistory, source }) =>
      priceHistory.flatMap(({ mileage, seenAt }, index) =>
        mileage === null || mileage === priceHistory[index - 1]?.mileage
          ? []
          : { mileage, source, seenAt },
      ),
    )
    .sort((first, second) => Date.parse(first.seenAt) - Date.parse(second.seenAt));
}

function isRollback(earlier: MileageReading, laterMileage: number): boolean {
  return earlier.mileage - laterMileage >= ROUNDING_TOLERANCE_MILES;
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
  { dealerListings }: Listings,
  enteredMileage: number | null,
): OdometerWarning | null {
  let highestReading: MileageReading | null = null;
  let warning: OdometerWarning | null = null;
  for (const reading of listReadings(dealerListings)) {
    if (highestReading === null || reading.mileage > highestReading.mileage) {
      highestReading = reading;
    } else if (isRollback(highestReading, reading.mileage)) {
      warning = createWarning(
        highestReading,
        `a later listing showed ${formatMiles(reading.mileage)}`,
      );
    }
  }

  if (highestReading && enteredMileage !== null && isRollback(highestReading, enteredMileage)) {
    return createWarning(highestReading, `you entered ${formatMiles(enteredMileage)}`);
  }
  return warning;
}
