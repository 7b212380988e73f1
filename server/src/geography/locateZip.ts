import zipcodes, { type ZipCode } from 'zipcodes';
import { ProblemError } from '../http/problems.ts';

export interface ZipLocation {
  zip: string;
  city: string;
  /** The USPS abbreviation, which can also name a territory or a military region. */
  state: string;
  latitude: number;
  longitude: number;
}

/**
 * Returns the location of the 5-digit `zip`, or null when its three-digit prefix is unassigned.
 * `zipcodes` lacks the newest ZIP codes and the coordinates of many military ones; these take the
 * missing values from the numerically nearest entry.
 */
export function locateZip(zip: string): ZipLocation | null {
  const entry = zipcodes.lookup(zip) ?? findNearestEntry(zip, listEntriesByPrefix(zip.slice(0, 3)));
  if (!entry) return null;

  const { latitude, longitude } = hasCoordinates(entry)
    ? entry
    : (findNearestEntry(zip, zipcodes.lookupByState(entry.state).filter(hasCoordinates)) ?? entry);
  return { zip, city: formatCityName(entry.city), state: entry.state, latitude, longitude };
}

/** Like `locateZip`, but throws `zipNotAssigned` instead of returning null. */
export function requireZipLocation(zip: string): ZipLocation {
  const location = locateZip(zip);
  if (!location) throw new ProblemError('zipNotAssigned');
  return location;
}

function listEntriesByPrefix(prefix: string): ZipCode[] {
  return Array.from({ length: 100 }, (_, suffix) =>
    zipcodes.lookup(prefix + String(suffix).padStart(2, '0')),
  ).filter(entry => entry !== undefined);
}

function findNearestEntry(zip: string, entries: ZipCode[]): ZipCode | undefined {
  const getDifference = (entry: ZipCode): number => Math.abs(Number(entry.zip) - Number(zip));
  return entries.toSorted((first, second) => getDifference(first) - getDifference(second))[0];
}

function hasCoordinates({ latitude, longitude }: ZipCode): boolean {
  return latitude !== 0 && longitude !== 0;
}

/** Corrects the spellings in `zipcodes`: "Mckinney", "Mc Lean", "O Fallon", "Apo". */
function formatCityName(city: string): string {
  return city
    .replace(/\bMc ?(\w)/g, (_, initial: string) => `Mc${initial.toUpperCase()}`)
    .replace(/^O (?=[A-Z])/, "O'")
    .replace(/^[ADF]po$/, abbreviation => abbreviation.toUpperCase());
}
