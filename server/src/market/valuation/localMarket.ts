import { max, mean, median, min } from 'simple-statistics';
import type { Market } from '../marketSchema.ts';
import type { NearbyListing } from './createNearbySearch.ts';
import { getVariantCode, type VehicleIdentity } from './priceModel.ts';

const WEIGHT_PER_YEAR_DIFFERENCE = 0.7;
const OTHER_VARIANT_WEIGHT = 0.5;
const HALF_WEIGHT_DISTANCE_MI = 1;

/** The weight of the prior that local prices equal national ones. */
const NATIONAL_WEIGHT = 0.4;

/** Residuals are clamped to this magnitude, so the adjustment is too. */
const MAX_RESIDUAL = 0.15;

export type MarketSummary = Pick<Market, 'medianAsk' | 'priceMin' | 'priceMax' | 'avgMileage'>;

/** Returns 1 for the same model year and variant, and less for any other. */
function calculateSimilarity(vehicle: VehicleIdentity, listing: NearbyListing): number {
  const variantWeight =
    getVariantCode(listing) === getVariantCode(vehicle) ? 1 : OTHER_VARIANT_WEIGHT;
  return variantWeight * WEIGHT_PER_YEAR_DIFFERENCE ** Math.abs(listing.year - vehicle.year);
}

/** Returns `ln(local value / national value)`: a weighted mean of the residuals of `listings`. */
export function calculateLocalAdjustment(
  vehicle: VehicleIdentity,
  listings: NearbyListing[],
): number {
  let weightedSum = 0;
  let totalWeight = NATIONAL_WEIGHT;
  for (const listing of listings) {
    const weight =
      calculateSimilarity(vehicle, listing) / (1 + listing.distanceMi / HALF_WEIGHT_DISTANCE_MI);
    weightedSum += weight * Math.max(-MAX_RESIDUAL, Math.min(listing.residual, MAX_RESIDUAL));
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Orders `listings` from the most similar to `vehicle`, and equally similar ones by distance. */
export function rankComparables(
  vehicle: VehicleIdentity,
  listings: NearbyListing[],
): NearbyListing[] {
  return listings
    .map(listing => ({ listing, similarity: calculateSimilarity(vehicle, listing) }))
    .sort(
      (first, second) =>
        second.similarity - first.similarity ||
        first.listing.distanceMi - second.listing.distanceMi,
    )
    .map(({ listing }) => listing);
}

export function summarizeComparables(comparables: NearbyListing[]): MarketSummary {
  const prices = comparables.map(({ price }) => price);
  return {
    medianAsk: Math.round(median(prices)),
    priceMin: min(prices),
    priceMax: max(prices),
    avgMileage: Math.round(mean(comparables.map(({ mileage }) => mileage))),
  };
}
