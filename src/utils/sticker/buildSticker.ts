import type {
  EpaConfiguration,
  SafetyRatings,
  StickerDraft,
  Vehicle,
} from '../../services/api/generated/schema';
import { formatCount, formatDate, formatDollars, formatInteger, formatOptional } from '../format';
import { formatEpaRange, type ResolvedFuelEconomy, UNIT_LABELS } from '../fuelEconomy';
import {
  DRIVETRAIN_NAMES,
  formatPlant,
  formatVehicleName,
  POWERTRAIN_NAMES,
} from '../vehicleNames';
import { listEquipment } from './equipment';

export const EMPTY_STICKER_DRAFT: StickerDraft = { equipment: null, contact: '', description: '' };

const RATING_FIELDS = [
  { field: 'overall', label: 'Overall' },
  { field: 'frontal', label: 'Frontal crash' },
  { field: 'side', label: 'Side crash' },
  { field: 'rollover', label: 'Rollover' },
] as const;

export interface StickerInputs {
  vehicle: Vehicle;
  draft: StickerDraft;
  askingPrice: number | null;
  /** The odometer reading that the user entered, never the typical mileage. */
  enteredMileage: number | null;
  fuelEconomy: ResolvedFuelEconomy | null;
  safetyRatings: SafetyRatings | null;
  credits: { source: string; asOf: string }[];
}

interface StickerFigure {
  label: string;
  value: string;
}

interface StickerRating {
  label: string;
  /** A star count, or the reason that there is none. */
  value: number | 'Not rated' | 'Varies by version';
}

/** Everything that the sticker says, as display text. */
export interface Sticker {
  vin: string;
  title: string;
  mileage: string | null;
  askingPrice: string | null;
  specifications: string[];
  equipment: string[];
  isEquipmentConfirmed: boolean;
  /** The combined figure comes first. Empty without an EPA match. */
  fuelFigures: StickerFigure[];
  isElectric: boolean;
  /** Empty when NHTSA does not list the vehicle. */
  ratings: StickerRating[];
  isRatedBefore2011: boolean;
  description: string;
  contact: string;
  sources: string[];
}

function joinPhrases(phrases: (string | null)[]): string {
  return phrases.filter(Boolean).join(', ');
}

export function listSpecifications(vehicle: Vehicle): string[] {
  const { engine, horsepower, powertrain, drivetrain, bodyStyle, doorCount, seatCount } = vehicle;
  return [
    joinPhrases([engine, formatOptional(horsepower, value => `${formatInteger(value)} hp`)]),
    powertrain && POWERTRAIN_NAMES[powertrain],
    formatOptional(vehicle.batteryKwh, kwh => `${kwh} kWh battery`),
    vehicle.transmission,
    drivetrain && DRIVETRAIN_NAMES[drivetrain],
    joinPhrases([
      bodyStyle,
      formatOptional(doorCount, count => formatCount(count, 'door')),
      formatOptional(seatCount, count => formatCount(count, 'seat')),
    ]),
    formatOptional(formatPlant(vehicle), plant => `Built in ${plant}`),
  ].flatMap(line => line || []);
}

export function listFuelFigures({
  configuration,
  candidates,
}: ResolvedFuelEconomy): StickerFigure[] {
  function createFigure(
    label: string,
    selectValue: (candidate: EpaConfiguration) => number | null | undefined,
  ): StickerFigure | null {
    const value = formatEpaRange(candidates, selectValue);
    return value === null ? null : { label, value };
  }

  const { unit } = configuration;
  const isPlugInHybrid = unit === 'mpg' && configuration.electric !== null;
  const combinedLabel = isPlugInHybrid ? 'MPG on gas' : `Combined ${UNIT_LABELS[unit]}`;
  const rangeLabel = isPlugInHybrid ? 'EV miles' : 'Range, mi';
  return [
    createFigure(combinedLabel, ({ mpgCombined }) => mpgCombined),
    createFigure('City', ({ mpgCity }) => mpgCity),
    createFigure('Highway', ({ mpgHighway }) => mpgHighway),
    isPlugInHybrid ? createFigure('EV MPGe', ({ electric }) => electric?.mpgeCombined) : null,
    createFigure(rangeLabel, ({ electric }) => electric?.rangeMiles),
  ].filter(figure => figure !== null);
}

export function listRatings(ratings: SafetyRatings): StickerRating[] {
  return RATING_FIELDS.map(({ field, label }) => {
    const isVarying = ratings.variants.some(variant => variant[field] !== null);
    return { label, value: ratings[field] ?? (isVarying ? 'Varies by version' : 'Not rated') };
  });
}

export function buildSticker(inputs: StickerInputs): Sticker {
  const { vehicle, draft, fuelEconomy, safetyRatings, credits } = inputs;
  return {
    vin: vehicle.vin,
    title: [formatVehicleName(vehicle), vehicle.displayTrim].filter(Boolean).join(' '),
    mileage: formatOptional(inputs.enteredMileage, miles => formatCount(miles, 'mile')),
    askingPrice: formatOptional(inputs.askingPrice, formatDollars),
    specifications: listSpecifications(vehicle),
    equipment: listEquipment(vehicle, draft).map(name => name.replaceAll('\n', ' ')),
    isEquipmentConfirmed: draft.equipment !== null,
    fuelFigures: fuelEconomy ? listFuelFigures(fuelEconomy) : [],
    isElectric: vehicle.powertrain === 'electric',
    ratings: safetyRatings ? listRatings(safetyRatings) : [],
    isRatedBefore2011: safetyRatings?.isPre2011 ?? false,
    description: draft.description,
    contact: draft.contact,
    sources: [...new Set(credits.map(({ source, asOf }) => `${source}, ${formatDate(asOf)}`))],
  };
}
