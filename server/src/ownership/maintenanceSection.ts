import type { Vehicle } from '../decoder/vehicleSchema.ts';
import {
  defineSection,
  type SectionRequest,
  type SectionResult,
} from '../reports/defineSection.ts';
import { classifyVehicle, getMakeKey, isExoticMake, isLuxuryMake } from './classifyVehicle.ts';
import { type Maintenance, maintenanceSchema } from './maintenanceSchema.ts';
import {
  AVERAGE_YEARLY_COST,
  MAINTENANCE_SOURCE,
  REPAIR_RATES,
  SERVICE_GROUPS,
  UNLISTED_LUXURY_YEARLY_COST,
  YEARLY_COSTS_BY_MAKE,
} from './tables/maintenanceCosts.ts';

const COST_STEP = 5;

function getMakeFactor(vehicle: Vehicle): number {
  const defaultCost = isLuxuryMake(vehicle) ? UNLISTED_LUXURY_YEARLY_COST : AVERAGE_YEARLY_COST;
  return (YEARLY_COSTS_BY_MAKE[getMakeKey(vehicle)] ?? defaultCost) / AVERAGE_YEARLY_COST;
}

export function readMaintenance({ vehicle }: SectionRequest): SectionResult<Maintenance> {
  if (classifyVehicle(vehicle) === 'other') {
    return {
      status: 'unavailable',
      reason: 'Our service schedules cover cars, SUVs, vans and pickups.',
    };
  }
  if (isExoticMake(vehicle)) {
    return {
      status: 'unavailable',
      reason: 'Exotic cars cost far more to service than our averages. Ask a dealer for prices.',
    };
  }

  const makeFactor = getMakeFactor(vehicle);
  // An assumption: a make's yearly cost reflects price and repair frequency equally.
  const priceFactor = Math.sqrt(makeFactor);
  const services = SERVICE_GROUPS.filter(group => group.appliesTo(vehicle))
    .flatMap(group => group.services)
    .map(service => ({
      intervalMonths: null,
      isMajor: false,
      ...service,
      estCost: Math.round((service.estCost * priceFactor) / COST_STEP) * COST_STEP,
    }))
    .sort((first, second) => second.estCost - first.estCost);
  const repairRates = REPAIR_RATES.map(({ fromMileage, dollarsPerMile }) => ({
    fromMileage,
    dollarsPerMile: Number((dollarsPerMile * makeFactor).toFixed(4)),
  }));

  return {
    status: 'available',
    ...MAINTENANCE_SOURCE,
    data: { services, repairRates },
  };
}

export const maintenanceSection = defineSection({
  name: 'maintenance',
  dataSchema: maintenanceSchema,
  createReader: () => readMaintenance,
});
