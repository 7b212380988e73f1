import type { DealerListing, Listings, MileageReading } from './listingsSchema.ts';

/** Dealers round odometer readings, so a smaller decrease is not evidence of a rollback. */
const MILEAGE_TOLERANCE = 1000;

/** Only a listing's latest mileage counts: a decrease within one listing is a corrected typo. */
function listReadings(dealerListings: DealerListing[]): MileageReading[] {
  return dealerListings
    .flatMap(({ mileage, source, seenAt }) => (mileage === null ? [] : { mileage, source, seenAt }))
    .toSorted((first, second) => first.seenAt.localeCompare(second.seenAt));
}

export function summarizeMileage(
  dealerListings: DealerListing[],
): Pick<Listings, 'highestMileage' | 'mileageConflict'> {
  let highestMileage: Listings['highestMileage'] = null;
  let mileageConflict: Listings['mileageConflict'] = null;
  for (const reading of listReadings(dealerListings)) {
    if (highestMileage === null || reading.mileage > highestMileage.mileage) {
      highestMileage = reading;
    } else if (highestMileage.mileage - reading.mileage >= MILEAGE_TOLERANCE) {
      mileageConflict = { earlier: highestMileage, later: reading };
    }
  }
  return { highestMileage, mileageConflict };
}
