import type { Vehicle } from '../decoder/vehicleSchema.ts';
import { getAgeYears } from './classifyVehicle.ts';

const PROJECTION_YEAR_COUNT = 5;

/** Returns the vehicle's age at the start of each of the next five years. */
export function listProjectionAges(vehicle: Vehicle, now: Date): number[] {
  return Array.from(
    { length: PROJECTION_YEAR_COUNT },
    (_, index) => getAgeYears(vehicle, now) + index,
  );
}
