import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import type { NameParser } from './createNameParser.ts';
import { type DrivenWheelCount, parseDrivenWheelCount } from './drivenWheels.ts';
import { getMakeGroup } from './makeGroups.ts';
import { MODEL_CORRECTIONS, PARENT_RULES } from './modelRelations.ts';
import { normalizeText } from './normalizeText.ts';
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
  modelKeys: string[];
  /** Broader names that cover this model too. */
  parentKeys: string[];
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

function correctModel(makeGroup: string, { model, powertrain }: Vehicle, trim: string): string {
  const text = [makeGroup, normalizeText(model), trim, powertrain].join(':');
  const correction = MODEL_CORRECTIONS.find(([pattern]) => pattern.test(text));
  return correction ? text.replace(...correction) : model;
}

export function identifyVehicle(vehicle: Vehicle, parseName: NameParser): VehicleIdentity {
  const makeGroup = getMakeGroup(vehicle.make);
  const series = normalizeText(vehicle.series ?? '');
  const trim = normalizeText(vehicle.trim ?? '');
  const name = parseName(correctModel(makeGroup, vehicle, `${series} ${trim}`.trim()));
  const isTrimList = /[,/]/.test(vehicle.trim ?? vehicle.series ?? '');
  const definiteTrim = `${name.qualifier} ${isTrimList ? '' : trim || series}`;
  return {
    makeGroup,
    year: vehicle.year,
    modelKeys: name.modelKeys,
    parentKeys: name.modelKeys.flatMap(key => listParentKeys(makeGroup, key, vehicle.year)),
    // A series is often a chassis code, whose numbers are not engine badges.
    badges:
      name.badges.length > 0
        ? name.badges
        : [...parseBadges(makeGroup, trim), ...parsePayloadClasses(series)],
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
