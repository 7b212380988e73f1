/** No value, national or local, rests on fewer listings than this. */
export const MIN_LISTING_COUNT = 3;

/** The unit of the mileage features, in miles. */
export const MILEAGE_UNIT = 10_000;

export interface VehicleIdentity {
  vin: string;
  year: number;
  series: string | null;
  trim: string | null;
}

export interface YearSummary {
  year: number;
  listingCount: number;
  meanMileage: number;
  maxMileage: number;
  medianPrice: number;
  maxPrice: number;
}

/** Describes a pool: the live used listings of one make and model. */
export interface PoolSummary {
  medianLogPrice: number;
  meanYear: number;
  meanMileage: number;
  years: YearSummary[];
}

/** A regression of `ln(price) - medianLogPrice` on `TERMS`, fitted to one pool. */
export interface PriceModel extends PoolSummary {
  /** By term name, then by group key. A group without listings has its term's `prior`. */
  coefficients: Record<string, Record<string, number>>;
  spreadsByYear: Record<number, number>;
}

/** Adds a feature times a coefficient to `ln(price)`. Each group has its own coefficient. */
export interface Term {
  name: string;
  /** The step of the explanation that the term counts toward at the pool's mean mileage. */
  step: 'base' | 'modelYear' | 'trim';
  getFeature(pool: PoolSummary, vehicle: { year: number; mileage: number }): number;
  getGroupKey(vehicle: VehicleIdentity): string | number;
  /** The ridge penalty, which shrinks each coefficient toward `prior`. */
  penalty: number;
  prior: number;
}

/** Returns VIN positions 4 to 8, in which makers encode body, engine, drivetrain and grade. */
export function getVariantCode({ vin }: { vin: string }): string {
  return vin.slice(3, 8);
}

/** Returns the mileage above the mean of the same model year, in `MILEAGE_UNIT`. */
function getExcessMileage(pool: PoolSummary, vehicle: { year: number; mileage: number }): number {
  const { meanMileage } = pool.years.find(({ year }) => year === vehicle.year) ?? pool;
  return (vehicle.mileage - meanMileage) / MILEAGE_UNIT;
}

function defineTerm(term: Pick<Term, 'name' | 'step' | 'penalty'> & Partial<Term>): Term {
  return { getFeature: () => 1, getGroupKey: () => 'all', prior: 0, ...term };
}

/** Ordered from the largest groups to the smallest. A change needs a refit of every model. */
export const TERMS: readonly Term[] = [
  defineTerm({ name: 'intercept', step: 'base', penalty: 0 }),
  defineTerm({
    name: 'yearSlope',
    step: 'modelYear',
    getFeature: (pool, { year }) => year - pool.meanYear,
    penalty: 20,
    prior: 0.07,
  }),
  defineTerm({
    name: 'mileageSlope',
    step: 'base',
    getFeature: (pool, { mileage }) => (mileage - pool.meanMileage) / MILEAGE_UNIT,
    penalty: 100,
    prior: -0.045,
  }),
  defineTerm({ name: 'year', step: 'modelYear', getGroupKey: ({ year }) => year, penalty: 1 }),
  defineTerm({
    name: 'yearMileageSlope',
    step: 'modelYear',
    getFeature: getExcessMileage,
    getGroupKey: ({ year }) => year,
    penalty: 100,
  }),
  defineTerm({
    name: 'trim',
    step: 'trim',
    getGroupKey: ({ series, trim }) => `${series ?? ''}|${trim ?? ''}`,
    penalty: 2,
  }),
  // Single characters let a rare variant share the price of its engine or body with common ones.
  ...[4, 5, 6, 7, 8].map(position =>
    defineTerm({
      name: `vinPosition${position}`,
      step: 'trim',
      getGroupKey: ({ vin }) => vin.charAt(position - 1),
      penalty: 10,
    }),
  ),
  defineTerm({ name: 'variant', step: 'trim', getGroupKey: getVariantCode, penalty: 3 }),
  defineTerm({
    name: 'yearVariant',
    step: 'trim',
    getGroupKey: vehicle => `${vehicle.year}|${getVariantCode(vehicle)}`,
    penalty: 3,
  }),
  defineTerm({
    name: 'variantMileageSlope',
    step: 'trim',
    getFeature: getExcessMileage,
    getGroupKey: getVariantCode,
    penalty: 100,
  }),
];
