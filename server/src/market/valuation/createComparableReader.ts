import { differenceInDays } from 'date-fns/differenceInDays';
import type { listings } from '../../database/catalogSchema/listings.ts';
import type { ReportDependencies } from '../../dependencies.ts';
import { getListedAt } from '../listings/buildDealerListing.ts';
import type { Comparable } from '../marketSchema.ts';
import type { NearbyListing } from './createNearbySearch.ts';

type ListingDetails = Pick<
  typeof listings.$inferSelect,
  'dealerName' | 'url' | 'photoId' | 'paintHex' | 'inStockDate' | 'firstSeenAt'
> &
  Pick<Comparable, 'trim' | 'bodyType'>;

/** `localAdjustment` is `ln(local value / national value)`. */
type ComparableReader = (nearbyListings: NearbyListing[], localAdjustment: number) => Comparable[];

const SELECT_LISTING_DETAILS = `
  SELECT display_trim AS trim, body_type AS bodyType, dealer_name AS dealerName, url,
    photo_id AS photoId, paint_hex AS paintHex, in_stock_date AS inStockDate,
    first_seen_at AS firstSeenAt
  FROM listings
  WHERE id = ?`;

export function createComparableReader({ catalog, clock }: ReportDependencies): ComparableReader {
  const selectDetails = catalog.$client.prepare<[number], ListingDetails>(SELECT_LISTING_DETAILS);

  return (nearbyListings, localAdjustment) =>
    nearbyListings.flatMap(({ listingId, vin, year, price, mileage, distanceMi, residual }) => {
      const details = selectDetails.get(listingId);
      if (!details) return [];

      const value = price * Math.exp(localAdjustment - residual);
      return {
        id: vin,
        year,
        trim: details.trim,
        bodyType: details.bodyType,
        paintHex: details.paintHex,
        photoId: details.photoId,
        price,
        mileage,
        distanceMi: Math.round(distanceMi * 10) / 10,
        dealerName: details.dealerName,
        listingUrl: details.url,
        daysListed: differenceInDays(clock(), getListedAt(details)),
        priceDifference: price - Math.round(value),
      };
    });
}
