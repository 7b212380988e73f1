import { differenceInDays } from 'date-fns/differenceInDays';
import type { DealerListing, PricePoint } from './listingsSchema.ts';
import type { StoredListing } from './listingStore.ts';
import { getLiveCutoff } from './liveListings.ts';

export function getProvenance(listing: StoredListing): { source: string; seenAt: string } {
  return { source: listing.dealerName ?? listing.feedName, seenAt: listing.lastSeenAt };
}

export function getListedAt({
  inStockDate,
  firstSeenAt,
}: Pick<StoredListing, 'inStockDate' | 'firstSeenAt'>): string {
  // Noon UTC falls on the same calendar date in every US state.
  const inStockAt = inStockDate && `${inStockDate}T12:00:00.000Z`;
  return inStockAt && inStockAt < firstSeenAt ? inStockAt : firstSeenAt;
}

function summarizePriceCuts(
  priceHistory: PricePoint[],
): Pick<DealerListing, 'priceCutCount' | 'totalPriceCut'> {
  const prices = priceHistory.map(point => point.price).filter(price => price !== null);
  return {
    priceCutCount: prices.filter((price, index) => price < (prices[index - 1] ?? price)).length,
    totalPriceCut: Math.max(0, (prices.at(0) ?? 0) - (prices.at(-1) ?? 0)),
  };
}

export function buildDealerListing(
  listing: StoredListing,
  revisions: PricePoint[],
  now: Date,
): DealerListing {
  const { price, mileage, removedAt, lastSeenAt } = listing;
  const isLive = removedAt === null && lastSeenAt > getLiveCutoff(now);
  const listedAt = getListedAt(listing);
  const priceHistory = [...revisions, { seenAt: listing.changedAt, price, mileage }];
  return {
    id: listing.id,
    ...getProvenance(listing),
    dealerName: listing.dealerName,
    city: listing.city,
    state: listing.state,
    url: listing.url,
    photoId: listing.photoId,
    price,
    mileage,
    isNew: listing.isNew,
    paintName: listing.paintName,
    isLive,
    listedAt,
    removedAt,
    daysListed: differenceInDays(isLive ? now : lastSeenAt, listedAt),
    ...summarizePriceCuts(priceHistory),
    priceHistory,
  };
}
