import type { EpaConfiguration, FuelEconomy } from '../services/api/generated/schema';

export interface ResolvedFuelEconomy {
  /** The configuration to calculate with: the chosen one, or else the section's default. */
  configuration: EpaConfiguration;
  /** The configurations to show a range over: the chosen one, or else all that fit the VIN. */
  candidates: EpaConfiguration[];
  /** True when several configurations fit and the user has chosen none. */
  isAssumed: boolean;
}

export const UNIT_LABELS = { mpg: 'MPG', mpge: 'MPGe' } as const;

/** A plug-in hybrid is rated in MPG on gasoline, and has electric figures too. */
export function isPlugInHybrid({ unit, electric }: EpaConfiguration): boolean {
  return unit === 'mpg' && electric !== null;
}

/** Ignores a `chosenId` that no longer fits the VIN. Returns null without configurations. */
export function resolveFuelEconomy(
  { configurations, defaultConfigurationId }: FuelEconomy,
  chosenId: number | null,
): ResolvedFuelEconomy | null {
  const chosen = configurations.find(({ id }) => id === chosenId);
  const configuration = chosen ?? configurations.find(({ id }) => id === defaultConfigurationId);
  if (!configuration) return null;

  const candidates = chosen ? [chosen] : configurations;
  return { configuration, candidates, isAssumed: candidates.length > 1 };
}

type SelectValue = (configuration: EpaConfiguration) => number | null | undefined;

/** Returns the lowest and highest value over `candidates`, or null if any candidate lacks it. */
export function getEpaRange(
  candidates: EpaConfiguration[],
  selectValue: SelectValue,
): [minimum: number, maximum: number] | null {
  const values = candidates.flatMap(candidate => selectValue(candidate) ?? []);
  return values.length === candidates.length ? [Math.min(...values), Math.max(...values)] : null;
}

/** Formats `getEpaRange` as "31" or "29–33". */
export function formatEpaRange(
  candidates: EpaConfiguration[],
  selectValue: SelectValue,
  decimalCount = 0,
): string | null {
  const range = getEpaRange(candidates, selectValue);
  return range && [...new Set(range.map(value => Number(value.toFixed(decimalCount))))].join('–');
}
