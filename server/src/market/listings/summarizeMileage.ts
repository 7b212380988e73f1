import type { DealerListing, Listings, MileageReading } from './listingsSchema.ts';

/** Dealers round odometer readings, so a smaller decrease is not evidence of a rollback. */
const MILEAGE_TOLERANCE = 1000;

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
