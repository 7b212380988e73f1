import type { EpaConfiguration, SafetyRatings, Vehicle } from '../../services/api/generated/schema';
import { formatCount, formatInteger, formatOptional } from '../format';
import { formatEpaRange, type ResolvedFuelEconomy, UNIT_LABELS } from '../fuelEconomy';
import {
  DRIVETRAIN_NAMES,
  formatPlant,
  formatVehicleName,
  POWERTRAIN_NAMES,
} from '../vehicleNames';

const RATING_FIELDS = [
  { field: 'overall', label: 'Overall' },
  { field: 'frontal', label: 'Frontal crash' },
  { field: 'side', label: 'Side crash' },
  { field: 'rollover', label: 'Rollover' },
] as const;

export interface FuelFigure {
  label: string;
  value: string;
}

export interface PrintedRating {
  label: string;
  /** A star count, or the reason that there is none. */
  value: number | 'Not rated' | 'Varies by version';
}

function joinPhrases(phrases: (string | null)[]): string {
  return phrases.filter(Boolean).join(', ');
}

export function formatVehicleTitle(vehicle: Vehicle): string {
  return [formatVehicleName(vehicle), vehicle.displayTrim].filter(Boolean).join(' ');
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

export function listFuelFigures({ configuration, candidates }: ResolvedFuelEconomy): FuelFigure[] {
  function createFigure(
    label: string,
    selectValue: (candidate: EpaConfiguration) => number | null | undefined,
  ): FuelFigure | null {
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

export function listRatings(ratings: SafetyRatings): PrintedRating[] {
  return RATING_FIELDS.map(({ field, label }) => {
    const isVarying = ratings.variants.some(variant => variant[field] !== null);
    return { label, value: ratings[field] ?? (isVarying ? 'Varies by version' : 'Not rated') };
  });
}
