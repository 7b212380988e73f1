import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { findCommonValue } from '../collections.ts';
import type { EpaMatch } from './selectEpaRows.ts';

function completeDrivetrain(
  decoded: Vehicle['drivetrain'],
  epa: Vehicle['drivetrain'],
): Vehicle['drivetrain'] {
  return decoded === '2WD' && (epa === 'FWD' || epa === 'RWD') ? epa : (decoded ?? epa);
}

/** "10-speed automatic" completes "Automatic" and "10-speed", and never replaces "Manual". */
function completeTransmission(decoded: string | null, epa: string | null): string | null {
  return epa?.toLowerCase().includes(decoded?.toLowerCase() ?? '') ? epa : decoded;
}

/** Fills the drivetrain and transmission that vPIC leaves open, where all of `epaRows` agree. */
export function completeVehicle(vehicle: Vehicle, epaRows: EpaMatch[]): Vehicle {
  return {
    ...vehicle,
    drivetrain: completeDrivetrain(
      vehicle.drivetrain,
      findCommonValue(epaRows.map(row => row.vehicle.drivetrain)),
    ),
    transmission: completeTransmission(
      vehicle.transmission,
      findCommonValue(epaRows.map(row => row.vehicle.transmission)),
    ),
  };
}
