import { expect, test } from 'vitest';
import { getTypicalMileage } from '../../src/market/valuation/getTypicalMileage.ts';

const JULY_2026 = new Date(2026, 6, 15);

test('adds 12,000 miles a year from January of the model year', () => {
  expect(getTypicalMileage(2021, JULY_2026)).toBe(66_000);
});

test('is positive for a model year that has not begun', () => {
  expect(getTypicalMileage(2027, JULY_2026)).toBe(1000);
});
