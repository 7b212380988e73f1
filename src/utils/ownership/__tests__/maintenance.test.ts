import { projectMaintenance } from '../maintenance';

const MAINTENANCE = {
  services: [
    { task: 'Tires', intervalMiles: 30_000, intervalMonths: null, estCost: 800, isMajor: true },
    { task: 'Oil', intervalMiles: 7500, intervalMonths: 12, estCost: 100, isMajor: false },
  ],
  repairRates: [
    { fromMileage: 0, dollarsPerMile: 0 },
    { fromMileage: 60_000, dollarsPerMile: 0.05 },
  ],
};

test('groups the services that fall due at the next interval', () => {
  const { visits } = projectMaintenance(MAINTENANCE, { mileage: 58_000, milesPerYear: 12_000 });

  expect(visits[0]).toMatchObject({ mileage: 60_000, monthsUntilDue: 2, cost: 900, isMajor: true });
});

test('applies the time limit to a vehicle that is rarely driven', () => {
  const { years } = projectMaintenance(MAINTENANCE, { mileage: 1000, milesPerYear: 1000 });

  expect(years.map(({ serviceCost }) => serviceCost)).toEqual([100, 100, 100, 100, 100]);
});

test('charges each mile at the repair rate of its odometer range', () => {
  const { years } = projectMaintenance(MAINTENANCE, { mileage: 40_000, milesPerYear: 12_000 });

  expect(years.map(({ repairCost }) => repairCost)).toEqual([0, 200, 600, 600, 600]);
});
