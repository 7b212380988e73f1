import { formatCombustionEngine } from '../../decoder/display/engine.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { findCommonValue } from '../collections.ts';
import { correctDisplayNames } from '../names/correctModel.ts';
import type { EpaMatch } from './selectEpaRows.ts';

const TYPICAL_LITERS_PER_CYLINDER = 0.55;

/** vPIC files both front- and rear-wheel drive as 4x2, and most all-wheel drive as 4WD. */
function completeDrivetrain(
  decoded: Vehicle['drivetrain'],
  epaRows: EpaMatch[],
): Vehicle['drivetrain'] {
  const epa = findCommonValue(epaRows.map(row => row.vehicle.drivetrain));
  if (decoded === '2WD' && (epa === 'FWD' || epa === 'RWD')) return epa;
  // EPA's drive column also says all-wheel for some trucks, so the model name must confirm it.
  if (decoded === '4WD' && epa && epaRows.every(row => /\bAWD\b/.test(row.model))) return 'AWD';
  return decoded ?? epa;
}

/** Both sources have typos, such as a 1.0L I6, so the count that better fits the displacement wins. */
function completeEngine(
  vehicle: Vehicle,
  epaRows: EpaMatch[],
): Pick<Vehicle, 'engine' | 'cylinderCount'> | null {
  const { displacementLiters, engine, cylinderCount: decodedCount } = vehicle;
  const cylinderCount = findCommonValue(epaRows.map(row => row.vehicle.cylinderCount));
  if (!displacementLiters || !cylinderCount || engine?.includes('rotary')) return null;

  const calculateDeviation = (count: number): number =>
    Math.abs(displacementLiters / count - TYPICAL_LITERS_PER_CYLINDER);
  if (decodedCount && calculateDeviation(decodedCount) <= calculateDeviation(cylinderCount)) {
    return null;
  }
  return { cylinderCount, engine: formatCombustionEngine({ ...vehicle, cylinderCount }, null) };
}

/** "10-speed automatic" completes "Automatic" and "10-speed", and never replaces "Manual". */
function completeTransmission(decoded: string | null, epa: string | null): string | null {
  return epa?.toLowerCase().includes(decoded?.toLowerCase() ?? '') ? epa : decoded;
}

/** A W at VIN position 5 is Ford's crew cab, which vPIC gives as an extended cab for 2024. */
function correctBodyStyle({ model, vin, bodyStyle }: Vehicle): string | null {
  const isCrewCab = model === 'F-150' && vin[4] === 'W' && bodyStyle === 'Extended cab pickup';
  return isCrewCab ? 'Crew cab pickup' : bodyStyle;
}

/** Corrects the displayed names, and completes the powertrain where all of `epaRows` agree. */
export function completeVehicle(vehicle: Vehicle, epaRows: EpaMatch[]): Vehicle {
  return {
    ...vehicle,
    ...correctDisplayNames(vehicle),
    ...completeEngine(vehicle, epaRows),
    bodyStyle: correctBodyStyle(vehicle),
    drivetrain: completeDrivetrain(vehicle.drivetrain, epaRows),
    transmission: completeTransmission(
      vehicle.transmission,
      findCommonValue(epaRows.map(row => row.vehicle.transmission)),
    ),
  };
}
