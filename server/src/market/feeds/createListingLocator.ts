import { LRUCache } from 'lru-cache';
import zipcodes from 'zipcodes';
import { locateZip, type ZipLocation } from '../../geography/locateZip.ts';
import type { FeedRow } from './feedColumns.ts';
import { cleanName } from './parseFeedText.ts';

export interface ListingLocation {
  city: string | null;
  state: string | null;
  latitude: number | null;
  longitude: number | null;
}

export type ListingLocator = (row: FeedRow) => ListingLocation;

/** Matches "Atlanta, GA 30301" and Meta's "postal_code: '30301'". */
const ADDRESS_ZIP_PATTERN = /(?:, ?[A-Z]{2},? |postal_code\W{1,4})(\d{5})\b/;

/** Accepts ZIP+4, and restores the leading zeros that a spreadsheet drops. */
export function parseZip(row: FeedRow): string | undefined {
  const match =
    /^(\d{3,5})(?:[- ]?\d{4}|\.0+)?$/.exec(row.getValue('zip') ?? '') ??
    ADDRESS_ZIP_PATTERN.exec(row.getValue('address') ?? '');
  return match?.[1]?.padStart(5, '0');
}

/** The bounds span the states and Puerto Rico, which rules out (0, 0) and a dropped minus sign. */
function parseCoordinates(row: FeedRow): { latitude: number; longitude: number } | null {
  const texts = row.getValue('coordinates')?.split(/[,;\s]+/) ?? [
    row.getValue('latitude'),
    row.getValue('longitude'),
  ];
  const [latitude = NaN, longitude = NaN] = texts.map(text => Number(text?.replace(',', '.')));
  const isInBounds = latitude > 17 && latitude < 72 && longitude > -180 && longitude < -64;
  return isInBounds ? { latitude, longitude } : null;
}

function normalizeCityName(city: string): string {
  return city
    .toLowerCase()
    .normalize('NFD')
    .replace(/\bst\b/, 'saint')
    .replace(/\bft\b/, 'fort')
    .replace(/\bmt\b/, 'mount')
    .replace(/[^a-z]/g, '');
}

interface StateIndex {
  abbreviation: string | undefined;
  zipsByCity: Map<string, string>;
}

/** `stateName` is a name or an abbreviation. A city maps to its lowest ZIP code, usually central. */
function buildStateIndex(stateName: string): StateIndex {
  const entries = zipcodes
    .lookupByState(stateName)
    .filter(entry => entry.country === 'US')
    .toSorted((first, second) => second.zip.localeCompare(first.zip));
  return {
    abbreviation: entries[0]?.state,
    zipsByCity: new Map(entries.map(entry => [normalizeCityName(entry.city), entry.zip])),
  };
}

/** Locates a row by its coordinates, its ZIP code, its city and state, or else `defaultZip`. */
export function createListingLocator(defaultZip: string | null): ListingLocator {
  const defaultLocation = defaultZip === null ? null : locateZip(defaultZip);
  const stateIndexes = new LRUCache<string, StateIndex>({ max: 500, memoMethod: buildStateIndex });
  const findZip = (zip: string | undefined): ZipLocation | null => (zip ? locateZip(zip) : null);

  return row => {
    const city = cleanName(row.getValue('city'));
    const stateIndex = stateIndexes.memo(row.getValue('state') ?? '');
    const zipLocation =
      findZip(parseZip(row)) ??
      findZip(stateIndex.zipsByCity.get(normalizeCityName(city ?? ''))) ??
      defaultLocation;
    const coordinates = parseCoordinates(row) ?? zipLocation;
    return {
      city: city ?? zipLocation?.city ?? null,
      state: stateIndex.abbreviation ?? zipLocation?.state ?? null,
      latitude: coordinates?.latitude ?? null,
      longitude: coordinates?.longitude ?? null,
    };
  };
}
