import { median } from 'simple-statistics';

// Calibrated on the validation fold so that the likely range holds 80% of asking prices.
const RESIDUAL_SCALE = 0.96;
const MIN_PRIOR_SPREAD = 0.045;
const PRIOR_SPREAD_DOLLARS = 950;

const MAX_PRIOR_SPREAD = 0.25;

/** A fit to few listings has residuals that are too small, so the prior counts as this many more. */
const PRIOR_LISTING_COUNT = 10;

/** Returns the spread expected at `price`. Condition is a larger share of a cheaper car's price. */
export function calculatePriorSpread(price: number): number {
  return Math.min(MIN_PRIOR_SPREAD + PRIOR_SPREAD_DOLLARS / price, MAX_PRIOR_SPREAD);
}

/** Returns the scaled median magnitude of `residuals`, shrunk toward the prior at `medianPrice`. */
export function calculateSpread(residuals: number[], medianPrice: number): number {
  const total =
    residuals.length * RESIDUAL_SCALE * median(residuals.map(Math.abs)) +
    PRIOR_LISTING_COUNT * calculatePriorSpread(medianPrice);
  return total / (residuals.length + PRIOR_LISTING_COUNT);
}
