import { LRUCache } from 'lru-cache';
import type { Database } from '../database/openDatabase.ts';
import { cacheUntilImport } from '../imports/catalogCache.ts';
import { buildVehicle, type VehicleDescription } from './buildVehicle.ts';
import type { Vehicle } from './vehicleSchema.ts';
import { createVpicQueries } from './vpic/createVpicQueries.ts';
import { decodeElements } from './vpic/decodeElements.ts';
import { getVinDescriptor } from './vpic/modelYears.ts';

export interface VinDecoder {
  /**
   * Returns null unless the year, make and model of the upper-case `vin` decode. A wrong check digit
   * is accepted, because thousands of factory VINs have one. Vehicles that differ only in serial
   * number share their nested objects, so callers must not mutate those.
   */
  decodeVin(vin: string): Vehicle | null;
}

const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
const MAX_CACHED_DESCRIPTORS = 8000;

export function createVinDecoder(catalog: Database, getNow = (): Date => new Date()): VinDecoder {
  const queries = createVpicQueries(catalog);
  const getCache = cacheUntilImport(
    catalog,
    () => new LRUCache<string, VehicleDescription>({ max: MAX_CACHED_DESCRIPTORS }),
  );

  function decodeVin(vin: string): Vehicle | null {
    if (!VIN_PATTERN.test(vin)) {
      return null;
    }
    const cache = getCache();
    const descriptor = getVinDescriptor(vin);
    const cachedVehicle = cache.get(descriptor) ?? cache.get(vin);
    if (cachedVehicle) {
      return { vin, ...cachedVehicle };
    }

    const { vpicVehicle, dependsOnSerial } = decodeElements(queries, vin, getNow());
    if (!vpicVehicle) {
      return null;
    }
    const vehicle = buildVehicle(vpicVehicle);
    cache.set(dependsOnSerial ? vin : descriptor, vehicle);
    return { vin, ...vehicle };
  }

  return { decodeVin };
}
