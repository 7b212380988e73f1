export const PROJECTION_YEAR_COUNT = 5;

export const PROJECTION_MONTH_COUNT = PROJECTION_YEAR_COUNT * 12;

export const DEFAULT_MILES_PER_YEAR = 12_000;

/** Returns one value for each projected year. `yearIndex` starts at 0. */
export function mapYears<Value>(getValue: (yearIndex: number) => Value): Value[] {
  return Array.from({ length: PROJECTION_YEAR_COUNT }, (_, yearIndex) => getValue(yearIndex));
}
