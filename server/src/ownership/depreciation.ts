import type { Vehicle } from '../decoder/vehicleSchema.ts';
import { classifyVehicle } from './classifyVehicle.ts';
import type { CostRates } from './costRatesSchema.ts';
import {
  EARLY_LOSSES_SOURCE,
  EARLY_YEAR_WEIGHTS,
  FIVE_YEAR_LOSSES,
  LATER_ELECTRIC_YEARLY_LOSS,
  LATER_LOSSES_SOURCE,
  LATER_YEARLY_LOSSES,
} from './tables/depreciationRates.ts';

function getFiveYearLoss({ powertrain, bodyType }: Vehicle): number {
  if (powertrain === 'electric' || powertrain === 'hybrid') return FIVE_YEAR_LOSSES[powertrain];
  if (bodyType === 'pickup' || bodyType === 'suv') return FIVE_YEAR_LOSSES[bodyType];
  return FIVE_YEAR_LOSSES.overall;
}

/** Returns the share of its value that `vehicle` loses in the year that starts at `ageYears`. */
export function getDepreciationRate(vehicle: Vehicle, ageYears: number): number {
  const weight = EARLY_YEAR_WEIGHTS[ageYears];
  if (weight !== undefined) return 1 - (1 - getFiveYearLoss(vehicle)) ** weight;
  return vehicle.powertrain === 'electric'
    ? LATER_ELECTRIC_YEARLY_LOSS
    : LATER_YEARLY_LOSSES[classifyVehicle(vehicle)];
}

/** Returns the sources of the rates that `getDepreciationRate` gives `vehicle` at `ages`. */
export function listDepreciationSources(
  vehicle: Vehicle,
  ages: number[],
): CostRates['sources']['depreciation'] {
  const laterSources = vehicle.powertrain === 'electric' ? [] : [LATER_LOSSES_SOURCE];
  const sources = ages.flatMap(ageYears =>
    ageYears < EARLY_YEAR_WEIGHTS.length ? EARLY_LOSSES_SOURCE : laterSources,
  );
  return [...new Set(sources)];
}
