import type { ComponentKey, Vehicle } from '../../services/api/generated/schema';

export type VehicleTrait =
  | 'car'
  | 'motorcycle'
  | 'engine'
  | 'diesel'
  | 'tractionBattery'
  | 'plugIn'
  | 'motorOnly'
  | 'fuelCell'
  | 'manual'
  | 'automatic'
  | 'fourWheelDrive'
  | 'allWheelDrive'
  | 'convertible'
  | 'pickup';

export interface ChecklistItem {
  /** Stored marks hold this key, so it is never renamed. */
  key: string;
  title: string;
  instruction: string;
  /** The item applies to a vehicle that has all of these. */
  traits?: VehicleTrait[];
  /** The complaint and recall components that the item tests. */
  componentKeys?: ComponentKey[];
}

/** An unknown powertrain counts as an engine, and an unknown transmission as an automatic. */
export function getVehicleTraits({
  bodyType,
  powertrain,
  transmission,
  drivetrain,
}: Vehicle): Record<VehicleTrait, boolean> {
  const isMotorcycle = bodyType === 'motorcycle';
  const isMotorOnly = powertrain === 'electric' || powertrain === 'fuelCell';
  const isManual = /^(\d+-speed )?manual/i.test(transmission ?? '');
  return {
    car: !isMotorcycle,
    motorcycle: isMotorcycle,
    engine: !isMotorOnly,
    diesel: powertrain === 'diesel',
    tractionBattery: isMotorOnly || powertrain === 'hybrid' || powertrain === 'plugInHybrid',
    plugIn: powertrain === 'electric' || powertrain === 'plugInHybrid',
    motorOnly: isMotorOnly,
    fuelCell: powertrain === 'fuelCell',
    manual: !isMotorOnly && isManual,
    automatic: !isMotorOnly && !isManual,
    fourWheelDrive: drivetrain === '4WD',
    allWheelDrive: drivetrain === 'AWD',
    convertible: bodyType === 'convertible',
    pickup: bodyType === 'pickup',
  };
}
