import { LRUCache } from 'lru-cache';
import { inArray } from 'drizzle-orm';
import { vpicModels } from '../database/catalogSchema/vpic.ts';
import type { Database } from '../database/openDatabase.ts';
import type { Vehicle } from '../decoder/vehicleSchema.ts';
import { cacheUntilImport } from '../imports/catalogCache.ts';
import { getOrCreate, listDistinct } from './collections.ts';
import { createSourceIndexes, type SourceIndexes } from './createSourceIndexes.ts';
import { type EpaMatch, selectEpaRows } from './fuelEconomy/selectEpaRows.ts';
import { VIN_PREFIX_LENGTH } from './names/correctModel.ts';
import { createNameParser, type NameParser } from './names/createNameParser.ts';
import { identifyVehicle, type VehicleIdentity } from './names/identifyVehicle.ts';
import { getMakeGroup } from './names/makeGroups.ts';
import { EPA_PARENT_KEYS } from './names/modelRelations.ts';
import type { Powertrain } from './names/qualifiers.ts';

export interface ResolvedVehicle {
  identity: VehicleIdentity;
  /** EPA's configurations that fit the vehicle. */
  epaRows: EpaMatch[];
}

/** Matches decoded vehicles to the rows of all five government sources. */
export interface ModelResolver {
  indexes: SourceIndexes;
  getNameParser(makeGroup: string): NameParser;
  resolveVehicle(vehicle: Vehicle): ResolvedVehicle;
}

const MAX_CACHED_VEHICLES = 3000;
const MATCHED_FIELDS = [
  'year',
  'make',
  'model',
  'series',
  'trim',
  'bodyType',
  'bodyStyle',
  'doorCount',
  'displacementLiters',
  'cylinderCount',
  'isTurbocharged',
  'fuelType',
  'powertrain',
  'transmission',
  'drivetrain',
] as const;

/**
 * Adds EPA's powertrains to vPIC's, so that an error in vPIC hides no recall. NHTSA files some
 * plug-in hybrids, such as the Fusion Energi, as just hybrids.
 */
function listPowertrains(identity: VehicleIdentity, epaRows: EpaMatch[]): Powertrain[] {
  const powertrains = [
    ...identity.powertrains,
    ...epaRows.map(({ vehicle }) => (vehicle.isMildHybrid ? 'gasoline' : vehicle.powertrain)),
  ];
  return listDistinct<Powertrain>(
    powertrains.includes('plugInHybrid') ? [...powertrains, 'hybrid'] : powertrains,
  );
}

function getCacheKey(vehicle: Vehicle): string {
  return (
    vehicle.vin.slice(0, VIN_PREFIX_LENGTH) + MATCHED_FIELDS.map(field => vehicle[field]).join('\t')
  );
}

function createModelResolver(catalog: Database): ModelResolver {
  const vpicMakes = catalog
    .selectDistinct({ make: vpicModels.make })
    .from(vpicModels)
    .all()
    .map(({ make }) => ({ make, group: getMakeGroup(make) }));
  const parsers = new Map<string, NameParser>();
  const resolvedVehicles = new LRUCache<string, ResolvedVehicle>({ max: MAX_CACHED_VEHICLES });
  const indexes = createSourceIndexes(catalog, getNameParser);

  function getNameParser(makeGroup: string): NameParser {
    return getOrCreate(parsers, makeGroup, () => {
      const makes = vpicMakes.filter(({ group }) => group === makeGroup).map(({ make }) => make);
      const rows = catalog.select().from(vpicModels).where(inArray(vpicModels.make, makes)).all();
      return createNameParser(
        makeGroup,
        rows.map(row => row.model),
      );
    });
  }

  function resolveVehicle(vehicle: Vehicle): ResolvedVehicle {
    const identity = identifyVehicle(vehicle, getNameParser(getMakeGroup(vehicle.make)));
    const parentKeys = [
      ...identity.parentKeys,
      ...identity.modelKeys.flatMap(key => EPA_PARENT_KEYS[key] ?? []),
    ];
    // EPA states each row's powertrain in a column, which is more exact than the row's name.
    const modelRows = indexes.fuelEconomy.findRows({ ...identity, parentKeys, powertrains: [] });
    const epaRows = selectEpaRows(modelRows, vehicle, identity);
    return {
      identity: { ...identity, powertrains: listPowertrains(identity, epaRows) },
      epaRows,
    };
  }

  return {
    indexes,
    getNameParser,
    resolveVehicle: vehicle =>
      getOrCreate(resolvedVehicles, getCacheKey(vehicle), () => resolveVehicle(vehicle)),
  };
}

const resolverGetters = new WeakMap<Database, () => ModelResolver>();

/** Returns the resolver for the current data of `catalog`. The decode and every section share its caches. */
export function getModelResolver(catalog: Database): ModelResolver {
  const getResolver = getOrCreate(resolverGetters, catalog, () =>
    cacheUntilImport(catalog, () => createModelResolver(catalog)),
  );
  return getResolver();
}
