import type { Vehicle } from '../decoder/vehicleSchema.ts';
import { WARRANTY_TERMS_BY_MAKE } from './tables/warrantyTerms.ts';

/** `other` is a motorcycle, trailer, bus or heavy truck, to which no passenger-vehicle table applies. */
export type VehicleClass = 'car' | 'luxuryCar' | 'suv' | 'luxurySuv' | 'pickup' | 'van' | 'other';

/** Their premiums and service costs are far above what any published average covers. */
const EXOTIC_MAKES = new Set([
  'ASTON MARTIN',
  'BENTLEY',
  'BUGATTI',
  'FERRARI',
  'LAMBORGHINI',
  'MCLAREN',
  'ROLLS-ROYCE',
]);

const LUXURY_MAKES = new Set([
  ...EXOTIC_MAKES,
  'ACURA',
  'ALFA ROMEO',
  'AUDI',
  'BMW',
  'CADILLAC',
  'GENESIS',
  'INFINITI',
  'JAGUAR',
  'LAND ROVER',
  'LEXUS',
  'LINCOLN',
  'LOTUS',
  'LUCID',
  'MASERATI',
  'MERCEDES-BENZ',
  'POLESTAR',
  'PORSCHE',
  'RIVIAN',
  'TESLA',
  'VOLVO',
]);

const MAX_LIGHT_TRUCK_POUNDS = 14_000;

/** Returns the key of the tables by make. */
export function getMakeKey(vehicle: Vehicle): string {
  return vehicle.make.toUpperCase();
}

export function isExoticMake(vehicle: Vehicle): boolean {
  return EXOTIC_MAKES.has(getMakeKey(vehicle));
}

export function isLuxuryMake(vehicle: Vehicle): boolean {
  return LUXURY_MAKES.has(getMakeKey(vehicle));
}

export function hasTractionBattery({ powertrain }: Vehicle): boolean {
  return ['hybrid', 'plugInHybrid', 'electric', 'fuelCell'].includes(powertrain ?? '');
}

export function getAgeYears(vehicle: Vehicle, now: Date): number {
  return Math.max(0, now.getUTCFullYear() - vehicle.year);
}

/** `grossWeightClass` starts with its lower bound, as in "16,001–19,500 lb". */
function isHeavyTruck({ grossWeightClass }: Vehicle): boolean {
  return Number.parseInt(grossWeightClass?.replace(',', '') ?? '', 10) > MAX_LIGHT_TRUCK_POUNDS;
}

export function classifyVehicle(vehicle: Vehicle): VehicleClass {
  const { bodyType } = vehicle;
  const isPassengerMake = getMakeKey(vehicle) in WARRANTY_TERMS_BY_MAKE;
  if (bodyType === 'motorcycle' || (bodyType === 'other' && !isPassengerMake)) return 'other';
  if (isHeavyTruck(vehicle)) return 'other';
  if (bodyType === 'pickup') return 'pickup';
  if (bodyType === 'van' || bodyType === 'minivan') return 'van';
  if (bodyType === 'suv') return isLuxuryMake(vehicle) ? 'luxurySuv' : 'suv';
  return isLuxuryMake(vehicle) ? 'luxuryCar' : 'car';
}
