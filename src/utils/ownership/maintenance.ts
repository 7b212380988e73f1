import type { Maintenance, MaintenanceService } from '../../services/api/generated/schema';
import { sumValues } from '../math';
import { mapYears, PROJECTION_YEAR_COUNT } from './projection';

/** The services that fall due at one odometer reading. */
export interface ServiceVisit {
  mileage: number;
  /** Rounded up, so at least 1. */
  monthsUntilDue: number;
  services: MaintenanceService[];
  cost: number;
  isMajor: boolean;
}

export interface MaintenanceYear {
  serviceCost: number;
  repairCost: number;
  total: number;
}

export interface MaintenanceProjection {
  /** The visits of the next five years, in order. */
  visits: ServiceVisit[];
  years: MaintenanceYear[];
  total: number;
}

interface Usage {
  mileage: number;
  milesPerYear: number;
}

function listDueMileages(service: MaintenanceService, { mileage, milesPerYear }: Usage): number[] {
  const timeLimitMiles = Math.round(((service.intervalMonths ?? Infinity) * milesPerYear) / 12);
  const interval = Math.min(service.intervalMiles, timeLimitMiles);
  // The service history is unknown, so a time limit counts from today.
  const firstMileage =
    interval < service.intervalMiles
      ? mileage + interval
      : (Math.floor(mileage / interval) + 1) * interval;
  const lastMileage = mileage + milesPerYear * PROJECTION_YEAR_COUNT;

  const dueMileages: number[] = [];
  for (let dueMileage = firstMileage; dueMileage <= lastMileage; dueMileage += interval) {
    dueMileages.push(dueMileage);
  }
  return dueMileages;
}

function listVisits({ services }: Maintenance, usage: Usage): ServiceVisit[] {
  const servicesByMileage = new Map<number, MaintenanceService[]>();
  for (const service of services) {
    for (const mileage of listDueMileages(service, usage)) {
      servicesByMileage.set(mileage, [...(servicesByMileage.get(mileage) ?? []), service]);
    }
  }
  return [...servicesByMileage]
    .map(([mileage, dueServices]) => ({
      mileage,
      monthsUntilDue: Math.ceil(((mileage - usage.mileage) * 12) / usage.milesPerYear),
      services: dueServices,
      cost: sumValues(dueServices.map(({ estCost }) => estCost)),
      isMajor: dueServices.some(({ isMajor }) => isMajor),
    }))
    .sort((first, second) => first.mileage - second.mileage);
}

function calculateRepairCost(
  { repairRates }: Maintenance,
  startMileage: number,
  endMileage: number,
): number {
  const costs = repairRates.map(({ fromMileage, dollarsPerMile }, index) => {
    const toMileage = repairRates[index + 1]?.fromMileage ?? Infinity;
    const miles = Math.min(endMileage, toMileage) - Math.max(startMileage, fromMileage);
    return Math.max(0, miles) * dollarsPerMile;
  });
  return Math.round(sumValues(costs));
}

export function projectMaintenance(maintenance: Maintenance, usage: Usage): MaintenanceProjection {
  const visits = listVisits(maintenance, usage);
  const years = mapYears(yearIndex => {
    const startMileage = usage.mileage + usage.milesPerYear * yearIndex;
    const endMileage = startMileage + usage.milesPerYear;
    const yearVisits = visits.filter(
      ({ mileage }) => mileage > startMileage && mileage <= endMileage,
    );
    const serviceCost = sumValues(yearVisits.map(({ cost }) => cost));
    const repairCost = calculateRepairCost(maintenance, startMileage, endMileage);
    return { serviceCost, repairCost, total: serviceCost + repairCost };
  });
  return { visits, years, total: sumValues(years.map(({ total }) => total)) };
}
