import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { findPaintListing, resolvePaint } from '../paint/resolvePaint.ts';
import type { ListingStore } from './listingStore.ts';

export interface VehicleAppearance {
  photoId: string | null;
  paintHex: string | null;
}

/** Returns the photo and the paint color that dealers have listed for this VIN. */
export function getVehicleAppearance(
  store: ListingStore,
  { vin, make }: Pick<Vehicle, 'vin' | 'make'>,
): VehicleAppearance {
  const listings = store.listListings(vin);
  return {
    photoId: listings.find(listing => listing.photoId)?.photoId ?? null,
    paintHex: resolvePaint(make, findPaintListing(listings)).paintHex,
  };
}
