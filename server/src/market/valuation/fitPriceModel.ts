import { max, mean, median } from 'simple-statistics';
import { calculateSpread } from './calculateSpread.ts';
import { fitRegression, type Predictor } from './fitRegression.ts';
import { groupItems } from './groupItems.ts';
import {
  type PoolSummary,
  type PriceModel,
  type Term,
  TERMS,
  type VehicleIdentity,
} from './priceModel.ts';

export interface PricedListing extends VehicleIdentity {
  price: number;
  mileage: number;
}

interface TermPredictor extends Term, Predictor {
  groupIndexesByKey: Map<string | number, number>;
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
      medianPrice: median(yearListings.map(({ price }) => price)),
      maxPrice: max(yearListings.map(({ price }) => price)),
    })),
  };
}

function createPredictor(term: Term, pool: PoolSummary, listings: PricedListing[]): TermPredictor {
  const groupIndexesByKey = new Map<string | number, number>();
  const groupIndexes = new Uint32Array(listings.length);
  const values = new Float32Array(listings.length);
  listings.forEach((listing, row) => {
    const key = term.getGroupKey(listing);
    const groupIndex = groupIndexesByKey.get(key) ?? groupIndexesByKey.size;
    groupIndexesByKey.set(key, groupIndex);
    groupIndexes[row] = groupIndex;
    values[row] = term.getFeature(pool, listing);
  });
  const coefficients = new Float64Array(groupIndexesByKey.size);
  return { ...term, groupIndexesByKey, groupIndexes, values, coefficients };
}

function roundParameter(value = 0): number {
  return Math.round(value * 1e5) / 1e5;
}

function getCoefficientsByKey({
  groupIndexesByKey,
  coefficients,
}: TermPredictor): Record<string, number> {
  return Object.fromEntries(
    [...groupIndexesByKey].map(([key, index]) => [key, roundParameter(coefficients[index])]),
  );
}

/** Fits `TERMS` to the non-empty `listings`. `residuals` holds each one's `ln(price / value)`. */
export function fitPriceModel(listings: PricedListing[]): {
  priceModel: PriceModel;
  residuals: Float64Array;
} {
  const pool = summarizePool(listings);
  const predictors = TERMS.map(term => createPredictor(term, pool, listings));
  const targets = listings.map(({ price }) => Math.log(price) - pool.medianLogPrice);
  const residuals = fitRegression(targets, predictors);

  const coefficients = Object.fromEntries(
    predictors.map(predictor => [predictor.name, getCoefficientsByKey(predictor)]),
  );
  const spreadsByYear = Object.fromEntries(
    pool.years.map(({ year, medianPrice }) => {
      const yearResiduals = residuals.filter((_, row) => listings[row]?.year === year);
      return [year, roundParameter(calculateSpread([...yearResiduals], medianPrice))];
    }),
  );
  return { priceModel: { ...pool, coefficients, spreadsByYear }, residuals };
}
