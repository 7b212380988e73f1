import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { preferItems } from '../collections.ts';
import { narrowByBody, parseBody } from '../names/bodies.ts';
import { type Named, preferOwnModel } from '../names/createModelIndex.ts';
import type { VehicleIdentity } from '../names/identifyVehicle.ts';
import { narrowByTrim } from '../names/narrowByTrim.ts';
import type { Powertrain } from '../names/qualifiers.ts';
import type { EpaVehicle } from './parseEpaRow.ts';

export type EpaMatch = Named<{ model: string; vehicle: EpaVehicle }>;

/** EPA rounds to a tenth of a liter, and makers sometimes round the other way. */
const ROUNDING_TOLERANCE_LITERS = 0.051;
const MAX_DIFFERENCE_LITERS = 0.151;

/** vPIC often misstates the degree of electrification, such as gasoline for a hybrid-only model. */
const ADJACENT_POWERTRAINS: Partial<Record<Powertrain, Powertrain[]>> = {
  gasoline: ['hybrid', 'plugInHybrid'],
  hybrid: ['plugInHybrid', 'gasoline'],
  plugInHybrid: ['hybrid'],
};

function hasDisplacement(
  epa: EpaVehicle,
  { displacementLiters }: Vehicle,
  toleranceLiters: number,
): boolean {
  return (
    !displacementLiters ||
    !epa.displacementLiters ||
    Math.abs(epa.displacementLiters - displacementLiters) < toleranceLiters
  );
}

function hasDrivenWheels(
  { drivetrain }: EpaVehicle,
  { drivenWheelCount }: VehicleIdentity,
): boolean {
  return (
    !drivetrain ||
    !drivenWheelCount ||
    ['AWD', '4WD'].includes(drivetrain) === (drivenWheelCount === 4)
  );
}

function filterByPowertrain(rows: EpaMatch[], powertrains: Powertrain[]): EpaMatch[] {
  if (powertrains.length === 0) return rows;
  const adjacentPowertrains = powertrains.flatMap(
    powertrain => ADJACENT_POWERTRAINS[powertrain] ?? [],
  );
  for (const powertrain of [...powertrains, ...adjacentPowertrains]) {
    const matches = rows.filter(
      ({ vehicle: epa }) =>
        epa.powertrain === powertrain || (epa.isMildHybrid && powertrain === 'gasoline'),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

function getTransmissionStyle(transmission: string | null): 'manual' | 'automatic' | null {
  if (/automat|CVT/i.test(transmission ?? '')) return 'automatic';
  return /manual/i.test(transmission ?? '') ? 'manual' : null;
}

function getGearing(transmission: string | null): string | undefined {
  return transmission?.match(/\d+|CVT/)?.[0];
}

/** vPIC often gives these details for a whole model, so one that fits no row is ignored. */
function narrowByDetails(rows: EpaMatch[], vehicle: Vehicle): EpaMatch[] {
  const style = getTransmissionStyle(vehicle.transmission);
  const gearing = getGearing(vehicle.transmission);
  const predicates: ((epa: EpaVehicle) => boolean)[] = [
    epa => hasDisplacement(epa, vehicle, ROUNDING_TOLERANCE_LITERS),
    epa => vehicle.cylinderCount !== null && epa.cylinderCount === vehicle.cylinderCount,
    epa => epa.isTurbocharged === vehicle.isTurbocharged,
    epa => style !== null && getTransmissionStyle(epa.transmission) === style,
    epa => gearing !== undefined && getGearing(epa.transmission) === gearing,
    epa => epa.isFlexFuel && /E85/.test(vehicle.fuelType ?? ''),
  ];
  return predicates.reduce(
    (remaining, predicate) => preferItems(remaining, row => predicate(row.vehicle)),
    rows,
  );
}

/** Returns those of a model year's `rows` that the VIN does not rule out. */
export function selectEpaRows(
  rows: EpaMatch[],
  vehicle: Vehicle,
  identity: VehicleIdentity,
): EpaMatch[] {
  const engineRows = rows.filter(row =>
    hasDisplacement(row.vehicle, vehicle, MAX_DIFFERENCE_LITERS),
  );
  const possibleRows = filterByPowertrain(engineRows, identity.powertrains).filter(row =>
    hasDrivenWheels(row.vehicle, identity),
  );
  const bodyRows = narrowByBody(
    narrowByDetails(preferOwnModel(possibleRows, identity), vehicle),
    vehicle,
    row => parseBody(row.name.qualifier),
  );
  return narrowByTrim(bodyRows, identity);
}
