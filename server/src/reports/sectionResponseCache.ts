import { LRUCache } from 'lru-cache';
import type { ReportDependencies } from '../dependencies.ts';
import { requireZipLocation } from '../geography/locateZip.ts';
import { getOrCreate } from '../government/collections.ts';
import { EncodedJson } from '../http/EncodedJson.ts';
import { cacheUntilImport } from '../imports/catalogCache.ts';
import type { ReportService } from './reportService.ts';

const MAX_CACHE_BYTES = 16 * 1024 ** 2;
const MAX_ENTRY_COUNT = 2000;
/** Short, because sections also depend on the time: listings and market snapshots expire. */
const CACHE_LIFETIME_MS = 60_000;

interface SectionKey {
  name: string;
  vin: string;
  zip: string | null;
  mileage: number | null;
}

export interface SectionResponseCache {
  /** Every user gets the same response for one `key`, so the caller must check access first. */
  getResponse(key: SectionKey): EncodedJson;
}

export function createSectionResponseCache(
  { catalog, clock }: ReportDependencies,
  reports: ReportService,
): SectionResponseCache {
  const getCache = cacheUntilImport(
    catalog,
    () =>
      new LRUCache<string, EncodedJson>({
        max: MAX_ENTRY_COUNT,
        maxSize: MAX_CACHE_BYTES,
        sizeCalculation: response => response.byteCount,
        ttl: CACHE_LIFETIME_MS,
        ttlResolution: 0,
        perf: { now: () => clock().getTime() },
      }),
  );

  function encodeSection({ name, vin, zip, mileage }: SectionKey): EncodedJson {
    const vehicle = reports.requireVehicle(vin);
    const location = zip ? requireZipLocation(zip) : null;
    return new EncodedJson(reports.readSection(name, { vehicle, location, mileage }));
  }

  return {
    getResponse(key) {
      const cache = getCache();
      const cacheKey = `${key.name} ${key.vin} ${key.zip} ${key.mileage}`;
      return getOrCreate(cache, cacheKey, () => encodeSection(key));
    },
  };
}
