import type { Maintenance } from '../../src/services/api/generated/schema';

export const STUB_MAINTENANCE: Maintenance = {
  services: [
    { task: 'New tires', intervalMiles: 45_000, intervalMonths: null, estCost: 700, isMajor: true },
    { task: 'Oil change', intervalMiles: 7500, intervalMonths: 12, estCost: 75, isMajor: false },
  ],
  repairRates: [
    { fromMileage: 0, dollarsPerMile: 0 },
    { fromMileage: 60_000, dollarsPerMile: 0.02 },
  ],
};
