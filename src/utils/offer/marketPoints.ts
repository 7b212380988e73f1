import { formatCount, formatDate, formatDollars, formatMiles } from '../format';
import { getMarketValues } from '../market/marketValues';
import type { OfferEvidence, TalkingPoint } from './talkingPoint';

const MIN_DAYS_LISTED = 30;

export function findAdvertisedPricePoint({
  listings,
  askingPrice,
}: OfferEvidence): TalkingPoint | null {
  const listing = listings?.currentListing;
  if (!listing || listing.price === null || askingPrice === null || listing.price >= askingPrice) {
    return null;
  }
  return {
    kind: 'advertisedPrice',
    title: `Advertised for ${formatDollars(askingPrice - listing.price)} less`,
    evidence: `${listing.source} listed this VIN at ${formatDollars(listing.price)} on ${formatDate(listing.seenAt)}.`,
  };
}

/** Ignores a listing whose own value is lower, because its year, trim or mileage explains its price. */
export function findComparablesPoint({
  market,
  askingPrice,
  enteredMileage,
}: OfferEvidence): TalkingPoint | null {
  if (!market || askingPrice === null || enteredMileage !== market.mileage) return null;

  const { retail } = getMarketValues(market);
  const cheaperListings = market.comparables
    .filter(
      ({ price, priceDifference }) => price < askingPrice && price - priceDifference >= retail,
    )
    .sort((first, second) => first.price - second.price);
  const [cheapest] = cheaperListings;
  if (!cheapest) return null;

  const name = [cheapest.year, cheapest.trim].filter(Boolean).join(' ');
  return {
    kind: 'comparables',
    title: `${formatCount(cheaperListings.length, 'cheaper listing')} nearby`,
    evidence: `${cheapest.dealerName ?? 'A dealer'}, ${formatMiles(cheapest.distanceMi)} away, asks ${formatDollars(cheapest.price)} for a ${name} with ${formatMiles(cheapest.mileage)}.`,
  };
}

export function findDaysListedPoint({ listings }: OfferEvidence): TalkingPoint | null {
  const listing = listings?.currentListing;
  if (!listing || listing.daysListed < MIN_DAYS_LISTED) return null;
  return {
    kind: 'daysListed',
    title: `Listed for ${formatCount(listing.daysListed, 'day')}`,
    evidence: `${listing.source} has had it since ${formatDate(listing.listedAt)}.`,
  };
}

export function findPriceCutsPoint({ listings }: OfferEvidence): TalkingPoint | null {
  const listing = listings?.currentListing;
  if (!listing || listing.totalPriceCut === 0) return null;
  return {
    kind: 'priceCuts',
    title: `${formatCount(listing.priceCutCount, 'price cut')} so far`,
    evidence: `${listing.source} has come down ${formatDollars(listing.totalPriceCut)} from the first price we saw.`,
  };
}
