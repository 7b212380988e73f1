import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { correctModel } from './correctModel.ts';
import type { NameParser } from './createNameParser.ts';
import { type DrivenWheelCount, parseDrivenWheelCount } from './drivenWheels.ts';
import { getMakeGroup } from './makeGroups.ts';
import { PARENT_RULES, RELATED_KEYS_BY_MAKE } from './modelRelations.ts';
import { normalizeText, toNameKey } from './normalizeText.ts';
import {
  parseBadges,
  parsePayloadClasses,
  parsePowertrain,
  type Powertrain,
} from './qualifiers.ts';

/** What a decoded vehicle is, in the terms in which the sources' names are compared. */
export interface VehicleIdentity {
  makeGroup: string;
  year: number;
  /** Normalized. */
  model: string;
  modelKeys: string[];
  /** Broader names that cover this model too. */
  parentKeys: string[];
  /** Other models, whose recalls cover this one only if they say so: Rogue for a Rogue Select. */
  relatedKeys: string[];
  /** Empty when unknown. */
  badges: string[];
  /** The powertrains that a name for this vehicle can state. Empty when unknown. */
  powertrains: Powertrain[];
  drivenWheelCount: DrivenWheelCount | null;
  /** Normalized: the qualifier in vPIC's model, its series and its trim. */
  trim: string;
  /** True when vPIC lists several trims, of which the vehicle is one. */
  isTrimList: boolean;
}

function listParentKeys(makeGroup: string, modelKey: string, year: number): string[] {
  const text = `${makeGroup}:${modelKey}`;
  return PARENT_RULES.filter(
    ({ pattern, lastYear = year }) => year <= lastYear && pattern.test(text),
  ).map(({ pattern, parentKey }) => text.replace(pattern, parentKey));
}

/** "RANGE ROVER SPORT" has the prefixes "RANGE" and "RANGE ROVER". */
function listPrefixes(model: string): string[] {
  return [...model.matchAll(/ /g)].map(({ index }) => model.slice(0, index));
}

/** NHTSA files a motorcycle under its model code, which vPIC gives as series or trim: FLHX. */
function listModelCodes({ bodyType, series, trim }: Vehicle): string[] {
  if (bodyType !== 'motorcycle') return [];
  const codes = [series, trim].flatMap(text => text?.split(/[,/]/) ?? []).map(toNameKey);
  // Harley-Davidson's codes are filed both with and without the engine size: FLSTF103.
  return codes.flatMap(code => [code, code.replace(/103$/, '')]);
}

export function identifyVehicle(vehicle: Vehicle, parseName: NameParser): VehicleIdentity {
  const makeGroup = getMakeGroup(vehicle.make);
  const series = normalizeText(vehicle.series ?? '');
  const trim = normalizeText(vehicle.trim ?? '');
  const name = parseName(correctModel(vehicle));
  const isTrimList = /[,/]/.test(vehicle.trim ?? vehicle.series ?? '');
  const definiteTrim = `${name.qualifier} ${isTrimList ? '' : trim || series}`;
  // A series is often a chassis code, whose numbers are not engine badges.
  const badgeLists = [
    [series, trim].flatMap(parsePayloadClasses),
    name.badges,
    parseBadges(makeGroup, trim),
  ];
  const prefixes = listPrefixes(name.model).map(parseName);
  // A prefix that is no model of its own, such as "458" of "458 Italia", is a short form.
  const shortKeys = prefixes
    .filter(prefix => !prefix.isResolved)
    .flatMap(prefix => prefix.modelKeys);
  return {
    makeGroup,
    year: vehicle.year,
    model: name.model,
    modelKeys: name.modelKeys,
    parentKeys: [
      ...shortKeys,
      ...listModelCodes(vehicle),
      ...name.modelKeys.flatMap(key => listParentKeys(makeGroup, key, vehicle.year)),
    ],
    relatedKeys: RELATED_KEYS_BY_MAKE[makeGroup] ?? prefixes.flatMap(prefix => prefix.modelKeys),
    badges: badgeLists.find(badges => badges.length > 0) ?? [],
    powertrains: [parsePowertrain(definiteTrim), vehicle.powertrain].filter(
      powertrain => powertrain !== null,
    ),
    drivenWheelCount: parseDrivenWheelCount(
      vehicle.drivetrain ? normalizeText(vehicle.drivetrain) : definiteTrim,
    ),
    trim: [name.qualifier, series, trim].filter(Boolean).join(' '),
    isTrimList,
  };
}
