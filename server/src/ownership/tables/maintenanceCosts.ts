import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { hasTractionBattery } from '../classifyVehicle.ts';
import type { Maintenance, MaintenanceService } from '../maintenanceSchema.ts';

/** RepairPal does not date its averages. 2019 is their probable year. */
export const MAINTENANCE_SOURCE = { source: 'Estimate scaled by RepairPal data', asOf: '2019' };

/** RepairPal's yearly averages with repairs. Only ratios are used. */
export const AVERAGE_YEARLY_COST = 652;
export const YEARLY_COSTS_BY_MAKE: Record<string, number> = {
  ACURA: 501,
  AUDI: 987,
  BMW: 968,
  BUICK: 608,
  CADILLAC: 783,
  CHEVROLET: 649,
  CHRYSLER: 608,
  DODGE: 634,
  FORD: 775,
  GMC: 744,
  HONDA: 428,
  HYUNDAI: 468,
  INFINITI: 638,
  JEEP: 634,
  KIA: 474,
  'LAND ROVER': 1174,
  LEXUS: 551,
  LINCOLN: 879,
  MAZDA: 462,
  'MERCEDES-BENZ': 908,
  MINI: 854,
  MITSUBISHI: 535,
  NISSAN: 500,
  RAM: 858,
  SUBARU: 617,
  TOYOTA: 441,
  VOLKSWAGEN: 676,
  VOLVO: 769,
};

/** An assumption, for a luxury make that RepairPal does not list. */
export const UNLISTED_LUXURY_YEARLY_COST = 950;

/** An assumption: unscheduled repairs for the average make, by odometer reading. */
export const REPAIR_RATES: Maintenance['repairRates'] = [
  { fromMileage: 0, dollarsPerMile: 0 },
  { fromMileage: 36_000, dollarsPerMile: 0.015 },
  { fromMileage: 60_000, dollarsPerMile: 0.03 },
  { fromMileage: 100_000, dollarsPerMile: 0.05 },
  { fromMileage: 150_000, dollarsPerMile: 0.07 },
  { fromMileage: 200_000, dollarsPerMile: 0.09 },
];

interface ServiceRow extends Pick<MaintenanceService, 'task' | 'intervalMiles' | 'estCost'> {
  intervalMonths?: number;
  isMajor?: boolean;
}

interface ServiceGroup {
  appliesTo: (vehicle: Vehicle) => boolean;
  services: ServiceRow[];
}

function hasEngine({ powertrain }: Vehicle): boolean {
  return powertrain !== 'electric' && powertrain !== 'fuelCell';
}

/** Assumptions: typical intervals, and prices for the average make at an independent shop. */
export const SERVICE_GROUPS: ServiceGroup[] = [
  {
    appliesTo: () => true,
    services: [
      { task: 'Tire rotation', intervalMiles: 7500, estCost: 35 },
      { task: 'Cabin air filter', intervalMiles: 22_500, estCost: 65 },
      { task: 'Brake fluid', intervalMiles: 30_000, intervalMonths: 36, estCost: 130 },
      { task: 'New tires', intervalMiles: 45_000, estCost: 850, isMajor: true },
      { task: '12-volt battery', intervalMiles: 60_000, intervalMonths: 60, estCost: 230 },
    ],
  },
  {
    appliesTo: hasEngine,
    services: [
      { task: 'Engine air filter', intervalMiles: 30_000, estCost: 55 },
      { task: 'Transmission fluid', intervalMiles: 60_000, estCost: 280, isMajor: true },
      { task: 'Engine coolant', intervalMiles: 90_000, estCost: 170 },
    ],
  },
  {
    appliesTo: vehicle => hasEngine(vehicle) && vehicle.powertrain !== 'diesel',
    services: [
      { task: 'Oil change', intervalMiles: 7500, intervalMonths: 12, estCost: 90 },
      { task: 'Spark plugs', intervalMiles: 105_000, estCost: 300, isMajor: true },
    ],
  },
  {
    appliesTo: ({ powertrain }) => powertrain === 'diesel',
    services: [
      { task: 'Oil change', intervalMiles: 7500, intervalMonths: 12, estCost: 160 },
      { task: 'Fuel filters', intervalMiles: 22_500, estCost: 200 },
    ],
  },
  {
    appliesTo: ({ powertrain, year }) => powertrain === 'diesel' && year >= 2011,
    services: [{ task: 'Diesel exhaust fluid', intervalMiles: 7500, estCost: 50 }],
  },
  {
    appliesTo: vehicle => !hasTractionBattery(vehicle),
    services: [
      { task: 'Brake pads and rotors', intervalMiles: 52_500, estCost: 650, isMajor: true },
      { task: 'Drive belt', intervalMiles: 90_000, estCost: 180 },
    ],
  },
  {
    appliesTo: hasTractionBattery,
    services: [
      { task: 'Brake pads and rotors', intervalMiles: 97_500, estCost: 650, isMajor: true },
      { task: 'Electric drive coolant', intervalMiles: 120_000, estCost: 220 },
    ],
  },
  {
    appliesTo: vehicle =>
      hasEngine(vehicle) && (vehicle.drivetrain === '4WD' || vehicle.drivetrain === 'AWD'),
    services: [{ task: 'Differential service', intervalMiles: 45_000, estCost: 220 }],
  },
];
