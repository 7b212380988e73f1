import { expect, test } from 'vitest';
import {
  getTypicalMileage,
  getTypicalMilesPerYear,
} from '../../src/market/valuation/getTypicalMileage.ts';

const JULY_2026 = new Date(2026, 6, 15);

test('adds 12,000 miles a year from January of the model year', () => {
  expect(getTypicalMileage({ year: 2021, bodyType: 'sedan' }, JULY_2026)).toBe(66_000);
});

test('is positive for a model year that has not begun', () => {
  expect(getTypicalMileage({ year: 2027, bodyType: 'sedan' }, JULY_2026)).toBe(1000);
});

test('adds 6,000 miles a year after the tenth year', () => {
  expect(getTypicalMileage({ year: 2014, bodyType: 'sedan' }, JULY_2026)).toBe(135_000);
});

test('stops at 180,000 miles', () => {
  expect(getTypicalMileage({ year: 1985, bodyType: 'sedan' }, JULY_2026)).toBe(180_000);
});

test("averages the miles a year over the vehicle's age", () => {
  expect(getTypicalMilesPerYear({ year: 2014, bodyType: 'sedan' }, JULY_2026)).toBe(10_800);
});

test("is a quarter of a car's for a motorcycle", () => {
  expect(getTypicalMileage({ year: 2021, bodyType: 'motorcycle' }, JULY_2026)).toBe(16_500);
});
