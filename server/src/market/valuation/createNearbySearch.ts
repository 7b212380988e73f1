import type { valuedListings } from '../../database/catalogSchema/valuation.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { ZipLocation } from '../../geography/locateZip.ts';
import type { VehicleIdentity } from './priceModel.ts';

const RADII_MI = [50, 100, 200] as const;
export const MILES_PER_DEGREE = 69.09;
const MAX_YEAR_DIFFERENCE = 2;
const PREFERRED_YEAR_DIFFERENCE = 1;

/** The radius widens, and then the range of model years, until there are this many comparables. */
const TARGET_COMPARABLE_COUNT = 10;

export type NearbyListing = Omit<
  typeof valuedListings.$inferSelect,
  'priceModelId' | 'latitude' | 'longitude'
> & { distanceMi: number };

interface NearbyQuery {
  priceModelId: number;
  vehicle: VehicleIdentity;
  location: ZipLocation;
  now: Date;
}

interface NearbyResult {
  radiusMi: number;
  /** The live listings of other VINs within `radiusMi` and `MAX_YEAR_DIFFERENCE`. */
  listings: NearbyListing[];
  /** The subset of `listings` that is summarized and shown. */
  comparables: NearbyListing[];
}

// The distance is equirectangular, which is within a mile of the great-circle one at these radii.
const SELECT_NEARBY_LISTINGS = `
  SELECT listing_id AS listingId, year, vin, price, mileage, residual, expires_at_ms AS expiresAtMs,
    ${MILES_PER_DEGREE} * sqrt(
      pow(latitude - @latitude, 2) +
      pow((longitude - @longitude) * cos(radians(latitude + @latitude) / 2), 2)
    ) AS distanceMi
  FROM valued_listings
  WHERE price_model_id = @priceModelId
    AND longitude BETWEEN @longitude - @longitudeRadius AND @longitude + @longitudeRadius
    AND latitude BETWEEN @latitude - @latitudeRadius AND @latitude + @latitudeRadius
    AND abs(year - @year) <= ${MAX_YEAR_DIFFERENCE}
    AND vin <> @vin AND expires_at_ms > @nowMs AND distanceMi <= @radiusMi`;

export function createNearbySearch(catalog: Database): (query: NearbyQuery) => NearbyResult {
  const selectListings = catalog.$client.prepare<object, NearbyListing>(SELECT_NEARBY_LISTINGS);

  function listWithinRadius(query: NearbyQuery, radiusMi: number): NearbyListing[] {
    const { latitude, longitude } = query.location;
    const latitudeRadius = radiusMi / MILES_PER_DEGREE;
    return selectListings.all({
      priceModelId: query.priceModelId,
      vin: query.vehicle.vin,
      year: query.vehicle.year,
      nowMs: query.now.getTime(),
      latitude,
      longitude,
      radiusMi,
      latitudeRadius,
      longitudeRadius: latitudeRadius / Math.cos((latitude * Math.PI) / 180),
    });
  }

  function searchNearby(query: NearbyQuery, radiusMi: number = RADII_MI[0]): NearbyResult {
    const listings = listWithinRadius(query, radiusMi);
    const comparables = listings.filter(
      ({ year }) => Math.abs(year - query.vehicle.year) <= PREFERRED_YEAR_DIFFERENCE,
    );
    if (comparables.length >= TARGET_COMPARABLE_COUNT) return { radiusMi, listings, comparables };

    const nextRadiusMi = RADII_MI.find(radius => radius > radiusMi);
    return nextRadiusMi
      ? searchNearby(query, nextRadiusMi)
      : { radiusMi, listings, comparables: listings };
  }

  return searchNearby;
}
