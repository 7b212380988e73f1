const ITERATION_COUNT = 10;

/** A row with a larger residual has no more influence on the fit than one with this residual. */
const HUBER_THRESHOLD = 0.05;

/**
 * A predictor with one coefficient per group of rows. Typed arrays keep the largest pools off the
 * JavaScript heap, whose growth sets an import's peak memory.
 */
export interface Predictor {
  /** By row. */
  values: Float32Array;
  /** By row: an index into `coefficients`. */
  groupIndexes: Uint32Array;
  /** By group. `fitRegression` expects zeros and writes the result here. */
  coefficients: Float64Array;
  penalty: number;
  prior: number;
}

function addToCoefficients(
  predictor: Predictor,
  increments: Float64Array,
  residuals: Float64Array,
): void {
  const { values, groupIndexes, coefficients } = predictor;
  coefficients.set(
    coefficients.map((coefficient, group) => coefficient + (increments[group] ?? 0)),
  );
  for (let row = 0; row < residuals.length; row += 1) {
    const increment = increments[groupIndexes[row] ?? 0] ?? 0;
    residuals[row] = (residuals[row] ?? 0) - increment * (values[row] ?? 0);
  }
}

/** Solves the weighted ridge regression for each group of `predictor`, with all others held fixed. */
function solveIncrements(
  predictor: Predictor,
  residuals: Float64Array,
  weights: Float64Array,
): Float64Array {
  const { values, groupIndexes, coefficients, penalty, prior } = predictor;
  const numerators = coefficients.map(coefficient => penalty * (prior - coefficient));
  const denominators = coefficients.map(() => penalty);
  for (let row = 0; row < residuals.length; row += 1) {
    const group = groupIndexes[row] ?? 0;
    const value = values[row] ?? 0;
    const weightedValue = (weights[row] ?? 0) * value;
    numerators[group] = (numerators[group] ?? 0) + weightedValue * (residuals[row] ?? 0);
    denominators[group] = (denominators[group] ?? 0) + weightedValue * value;
  }
  return numerators.map((numerator, group) => numerator / (denominators[group] ?? 1));
}

/** Fits `predictors` to `targets` by coordinate descent on the Huber loss. Returns the residuals. */
export function fitRegression(targets: number[], predictors: Predictor[]): Float64Array {
  const residuals = new Float64Array(targets);
  const weights = new Float64Array(targets.length);
  for (const predictor of predictors) {
    const priors = predictor.coefficients.map(() => predictor.prior);
    addToCoefficients(predictor, priors, residuals);
  }

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    residuals.forEach((residual, row) => {
      weights[row] = Math.min(1, HUBER_THRESHOLD / Math.abs(residual));
    });
    for (const predictor of predictors) {
      addToCoefficients(predictor, solveIncrements(predictor, residuals, weights), residuals);
    }
  }
  return residuals;
}
