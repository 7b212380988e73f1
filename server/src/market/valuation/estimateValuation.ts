import { max, min, sum } from 'simple-statistics';
import type { ValueBasis } from '../marketSchema.ts';
import { calculatePriorSpread } from './calculateSpread.ts';
import {
  MILEAGE_UNIT,
  MIN_LISTING_COUNT,
  type PriceModel,
  type Term,
  TERMS,
  type VehicleIdentity,
  type YearSummary,
} from './priceModel.ts';

/** Higher odometer readings in feeds are mostly typos and placeholders such as 999,999. */
export const MAX_VALUED_MILEAGE = 400_000;

// These limit extrapolation from the listings within `MAX_YEAR_DIFFERENCE` of the vehicle's year.
const MAX_YEAR_DIFFERENCE = 5;
const MAX_MILEAGE_EXTRAPOLATION = 150_000;
const MAX_PRICE_MULTIPLE = 2;

/** An assumption: the spread that each year of extrapolation adds. */
const SPREAD_PER_YEAR_DIFFERENCE = 0.02;

/** Per mile. Noise in a small pool must not make a value rise with mileage. */
const MAX_MILEAGE_SLOPE = -0.005 / MILEAGE_UNIT;

/** One vehicle's national value as a function of mileage. */
export interface Valuation {
  /** These sum to `ln(value)` at `basis.mileage`. */
  logSteps: Record<Term['step'], number>;
  /** The change in `ln(value)` per mile. It is negative. */
  mileageSlope: number;
  spread: number;
  /** The listings support no value above `maxValue`, nor any at a mileage above `maxMileage`. */
  maxMileage: number;
  maxValue: number;
  basis: ValueBasis;
}

function sumTerms(
  priceModel: PriceModel,
  vehicle: VehicleIdentity,
  mileage: number,
  step?: Term['step'],
): number {
  const terms = step ? TERMS.filter(term => term.step === step) : TERMS;
  return sum(
    terms.map(({ name, getFeature, getGroupKey, prior }) => {
      const coefficient = priceModel.coefficients[name]?.[getGroupKey(vehicle)] ?? prior;
      return coefficient * getFeature(priceModel, { year: vehicle.year, mileage });
    }),
  );
}

function extrapolateSpread(listedYears: YearSummary[], unlistedYear: number): number {
  return min(
    listedYears.map(
      ({ year, medianPrice }) =>
        calculatePriorSpread(medianPrice) +
        SPREAD_PER_YEAR_DIFFERENCE * Math.abs(year - unlistedYear),
    ),
  );
}

/** Returns null when too few listings are near the model year of `vehicle`. */
export function estimateValuation(
  priceModel: PriceModel,
  vehicle: VehicleIdentity,
): Valuation | null {
  const { years, meanMileage, medianLogPrice } = priceModel;
  const nearYears = years.filter(
    ({ year }) => Math.abs(year - vehicle.year) <= MAX_YEAR_DIFFERENCE,
  );
  if (sum(nearYears.map(({ listingCount }) => listingCount)) < MIN_LISTING_COUNT) return null;

  const mileageSlope = sumTerms(priceModel, vehicle, 1) - sumTerms(priceModel, vehicle, 0);
  const maxListedMileage = max(nearYears.map(({ maxMileage }) => maxMileage));
  return {
    logSteps: {
      base: medianLogPrice + sumTerms(priceModel, vehicle, meanMileage, 'base'),
      modelYear: sumTerms(priceModel, vehicle, meanMileage, 'modelYear'),
      trim: sumTerms(priceModel, vehicle, meanMileage, 'trim'),
    },
    mileageSlope: Math.min(mileageSlope, MAX_MILEAGE_SLOPE),
    spread: priceModel.spreadsByYear[vehicle.year] ?? extrapolateSpread(nearYears, vehicle.year),
    maxMileage: Math.min(maxListedMileage + MAX_MILEAGE_EXTRAPOLATION, MAX_VALUED_MILEAGE),
    maxValue: MAX_PRICE_MULTIPLE * max(nearYears.map(({ maxPrice }) => maxPrice)),
    basis: {
      listingCount: sum(years.map(({ listingCount }) => listingCount)),
      minYear: min(years.map(({ year }) => year)),
      maxYear: max(years.map(({ year }) => year)),
      mileage: meanMileage,
    },
  };
}
