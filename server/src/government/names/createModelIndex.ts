import { LRUCache } from 'lru-cache';
import { getOrCreate, preferItems } from '../collections.ts';
import type { ModelName, NameParser } from './createNameParser.ts';
import type { VehicleIdentity } from './identifyVehicle.ts';
import { listMakeKeys } from './makeGroups.ts';
import { containsPhrase, normalizeText } from './normalizeText.ts';

export type Named<Row> = Row & { name: ModelName };

/** One source's rows, by the vehicles that they describe. */
export interface ModelIndex<Row> {
  /** Returns the rows of the vehicle's model year, except those that name another badge or powertrain. */
  findRows(identity: VehicleIdentity): Named<Row>[];
  /** Whether the make and year have an unresolved name that could mean this vehicle. */
  hasSimilarName(identity: VehicleIdentity): boolean;
}

interface MakeYearQuery<Row> {
  all(parameters: { make: string; year: number }): Row[];
}

const MAX_CACHED_MAKE_YEARS = 1500;

export function isNameOfVehicle(
  { modelKeys, badges, powertrain }: ModelName,
  identity: VehicleIdentity,
): boolean {
  return (
    modelKeys.some(key => identity.modelKeys.includes(key) || identity.parentKeys.includes(key)) &&
    (badges.length === 0 ||
      identity.badges.length === 0 ||
      badges.some(badge => identity.badges.includes(badge))) &&
    (powertrain === null ||
      identity.powertrains.length === 0 ||
      identity.powertrains.includes(powertrain))
  );
}

function isSimilarName(
  { model, name }: Named<{ model: string }>,
  identity: VehicleIdentity,
): boolean {
  return (
    containsPhrase(identity.trim, normalizeText(model)) ||
    name.modelKeys.some(key =>
      identity.modelKeys.some(modelKey => key.includes(modelKey) || modelKey.includes(key)),
    )
  );
}

/** Drops the rows of a parent name if any row names the model itself. */
export function preferOwnModel<Row>(
  rows: Named<Row>[],
  { modelKeys }: VehicleIdentity,
): Named<Row>[] {
  return preferItems(rows, ({ name }) => name.modelKeys.some(key => modelKeys.includes(key)));
}

export function createModelIndex<Row extends { model: string }>(
  query: MakeYearQuery<Row>,
  getNameParser: (makeGroup: string) => NameParser,
): ModelIndex<Row> {
  const cache = new LRUCache<string, Named<Row>[]>({ max: MAX_CACHED_MAKE_YEARS });

  function listRows({ makeGroup, year }: VehicleIdentity): Named<Row>[] {
    return getOrCreate(cache, `${makeGroup}:${year}`, () => {
      const parseName = getNameParser(makeGroup);
      return listMakeKeys(makeGroup)
        .flatMap(make => query.all({ make, year }))
        .map(row => ({ ...row, name: parseName(row.model) }));
    });
  }

  return {
    findRows: identity => listRows(identity).filter(({ name }) => isNameOfVehicle(name, identity)),
    hasSimilarName: identity =>
      listRows(identity).some(row => !row.name.isResolved && isSimilarName(row, identity)),
  };
}
