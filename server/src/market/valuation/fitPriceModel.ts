import { max, mean, median } from 'simple-statistics';
import { calculateSpread } from './calculateSpread.ts';
import { groupItems } from './groupItems.ts';
import {
  calculateFeatures,
  type Features,
  type PoolSummary,
  type PriceModel,
  type Term,
  TERMS,
  type VehicleIdentity,
} from './priceModel.ts';

const ITERATION_COUNT = 10;

/** A listing with a larger residual has no more influence on the fit than one with this residual. */
const HUBER_THRESHOLD = 0.05;

export interface PricedListing extends VehicleIdentity {
  price: number;
  mileage: number;
}

export interface Observation<Listing = PricedListing> {
  listing: Listing;
  features: Features;
  /** `ln(price)` minus the model's prediction. */
  residual: number;
  weight: number;
}

/** The observations that share one coefficient of a term. */
interface Group {
  key: string | number;
  coefficient: number;
  observations: Observation[];
  /** The term's feature for each of `observations`. */
  featureValues: number[];
}

function summarizePool(listings: PricedListing[]): PoolSummary {
  return {
    medianLogPrice: Math.log(median(listings.map(({ price }) => price))),
    meanYear: mean(listings.map(({ year }) => year)),
    meanMileage: Math.round(mean(listings.map(({ mileage }) => mileage))),
    years: [...groupItems(listings, ({ year }) => year)].map(([year, yearListings]) => ({
      year,
      listingCount: yearListings.length,
      meanMileage: Math.round(mean(yearListings.map(({ mileage }) => mileage))),
      maxMileage: max(yearListings.map(({ mileage }) => mileage)),
      maxPrice: max(yearListings.map(({ price }) => price)),
    })),
  };
}

function addToCoefficient(group: Group, increment: number): void {
  group.coefficient += increment;
  group.observations.forEach((observation, index) => {
    observation.residual -= increment * (group.featureValues[index] ?? 0);
  });
}

function createGroups(term: Term, allObservations: Observation[]): Group[] {
  const observationsByKey = groupItems(allObservations, ({ listing }) => term.getGroupKey(listing));
  return [...observationsByKey].map(([key, observations]) => {
    const featureValues = observations.map(({ features }) => features[term.feature]);
    const group = { key, coefficient: 0, observations, featureValues };
    addToCoefficient(group, term.prior);
    return group;
  });
}

/** Solves the weighted ridge regression for one coefficient, with all others held fixed. */
function updateCoefficient({ penalty, prior }: Term, group: Group): void {
  let numerator = penalty * (prior - group.coefficient);
  let denominator = penalty;
  let index = 0;
  for (const { weight, residual } of group.observations) {
    const featureValue = group.featureValues[index++] ?? 0;
    numerator += weight * featureValue * residual;
    denominator += weight * featureValue * featureValue;
  }
  addToCoefficient(group, numerator / denominator);
}

function calculateSpreadsByYear(observations: Observation[]): PriceModel['spreadsByYear'] {
  return Object.fromEntries(
    [...groupItems(observations, ({ listing }) => listing.year)].map(([year, yearObservations]) => [
      year,
      roundParameter(calculateSpread(yearObservations.map(({ residual }) => residual))),
    ]),
  );
}

function roundParameter(value: number): number {
  return Math.round(value * 1e5) / 1e5;
}

/** Fits `TERMS` to the non-empty `listings` by coordinate descent on the Huber loss. */
export function fitPriceModel<Listing extends PricedListing>(
  listings: Listing[],
): { priceModel: PriceModel; observations: Observation<Listing>[] } {
  const pool = summarizePool(listings);
  const observations = listings.map(listing => ({
    listing,
    features: calculateFeatures(pool, listing.year, listing.mileage),
    residual: Math.log(listing.price) - pool.medianLogPrice,
    weight: 1,
  }));
  const fittedTerms = TERMS.map(term => ({ term, groups: createGroups(term, observations) }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const observation of observations) {
      observation.weight = Math.min(1, HUBER_THRESHOLD / Math.abs(observation.residual));
    }
    for (const { term, groups } of fittedTerms) {
      for (const group of groups) updateCoefficient(term, group);
    }
  }

  const coefficients = Object.fromEntries(
    fittedTerms.map(({ term, groups }) => [
      term.name,
      Object.fromEntries(groups.map(({ key, coefficient }) => [key, roundParameter(coefficient)])),
    ]),
  );
  const spreadsByYear = calculateSpreadsByYear(observations);
  return { priceModel: { ...pool, coefficients, spreadsByYear }, observations };
}
