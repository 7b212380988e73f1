import { expect, test } from 'vitest';
import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import type { CoverageLevel } from '../../src/ownership/insuranceSchema.ts';
import { readInsurance } from '../../src/ownership/insuranceSection.ts';
import { PUERTO_RICO_ZIP, readSectionData } from './readSectionData.ts';

function getPremium(level: CoverageLevel, vehicle: Partial<Vehicle> = {}) {
  return (
    readSectionData(readInsurance, vehicle).quotes.find(quote => quote.level === level)?.monthly ??
    NaN
  );
}

test("liability is the state's inflated average for any vehicle", () => {
  expect(getPremium('liability', { make: 'BMW', year: 2003 })).toBe(
    Math.round((1046 * 1.185) / 12),
  );
});

test('each level costs more than the one before', () => {
  expect(getPremium('standard')).toBeGreaterThan(getPremium('liability'));
  expect(getPremium('full')).toBeGreaterThan(getPremium('standard'));
});

test('physical damage costs less for an older vehicle', () => {
  expect(getPremium('standard', { year: 2010 })).toBeLessThan(getPremium('standard'));
});

test('physical damage costs more for a luxury make', () => {
  expect(getPremium('standard', { make: 'BMW' })).toBeGreaterThan(getPremium('standard'));
});

test('a territory gets no state name', () => {
  expect(readSectionData(readInsurance, { zip: PUERTO_RICO_ZIP }).stateName).toBeNull();
});

test('an exotic make gets no estimate from averages', () => {
  expect(() => readSectionData(readInsurance, { make: 'FERRARI' })).toThrow('unavailable');
});

test('a motorcycle gets no estimate from car premiums', () => {
  expect(() => readSectionData(readInsurance, { bodyType: 'motorcycle' })).toThrow('unavailable');
});

test('a heavy truck gets no estimate from car premiums', () => {
  const truck = { make: 'FORD', grossWeightClass: '16,001–19,500 lb' };

  expect(() => readSectionData(readInsurance, truck)).toThrow('unavailable');
});
