import { median } from 'simple-statistics';

/** The spread of a model year without listings. */
export const PRIOR_SPREAD = 0.09;

/** A fit to few listings has residuals that are too small, so the prior counts as this many more. */
const PRIOR_LISTING_COUNT = 10;

/** Returns the median absolute value of `residuals`, shrunk toward `PRIOR_SPREAD`. */
export function calculateSpread(residuals: number[]): number {
  const total =
    residuals.length * median(residuals.map(Math.abs)) + PRIOR_LISTING_COUNT * PRIOR_SPREAD;
  return total / (residuals.length + PRIOR_LISTING_COUNT);
}
