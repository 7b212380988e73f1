import type { EpaConfiguration } from '../../../services/api/generated/schema';
import { calculateFuelCost } from '../fuelCost';

const ENERGY_PRICES = {
  regular: { price: 3, area: 'US' },
  midgrade: { price: 3.5, area: 'US' },
  premium: { price: 4, area: 'US' },
  diesel: { price: 5, area: 'US' },
  electricity: { price: 0.2, area: 'US' },
};
const GASOLINE: EpaConfiguration = {
  id: 1,
  label: 'CVT',
  mpgCity: 28,
  mpgHighway: 34,
  mpgCombined: 30,
  unit: 'mpg',
  fuelGrade: 'regular',
  electric: null,
  co2GramsPerMile: null,
  greenhouseGasScore: null,
};
const ELECTRIC = {
  mpgeCity: 120,
  mpgeHighway: 105,
  mpgeCombined: 112,
  kwhPer100Miles: 30,
  rangeMiles: null,
  chargeHours: null,
  electricShare: 1,
};

function getYearlyCost(options: Partial<Parameters<typeof calculateFuelCost>[0]>) {
  return calculateFuelCost({
    powertrain: null,
    configuration: null,
    energyPrices: ENERGY_PRICES,
    inputs: {},
    ...options,
  }).yearly;
}

test('uses the price of the required grade', () => {
  expect(getYearlyCost({ configuration: { ...GASOLINE, fuelGrade: 'premium' } })?.total).toBe(1600);
});

test('costs an EV by kWh', () => {
  expect(
    getYearlyCost({ configuration: { ...GASOLINE, fuelGrade: 'electricity', electric: ELECTRIC } }),
  ).toEqual({ fuel: 0, electricity: 720, total: 720 });
});

test("splits a plug-in hybrid's miles by its electric share", () => {
  expect(
    getYearlyCost({
      configuration: { ...GASOLINE, electric: { ...ELECTRIC, electricShare: 0.75 } },
    }),
  ).toEqual({ fuel: 300, electricity: 540, total: 840 });
});

test('is unknown without an MPG', () => {
  expect(getYearlyCost({ powertrain: 'diesel' })).toBeNull();
});

test('costs an unrated diesel at the entered MPG', () => {
  expect(getYearlyCost({ powertrain: 'diesel', inputs: { mpg: 15 } })?.total).toBe(4000);
});

test('does not price hydrogen as gasoline', () => {
  expect(getYearlyCost({ configuration: { ...GASOLINE, fuelGrade: 'hydrogen' } })).toBeNull();
});
