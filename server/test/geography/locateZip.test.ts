import { expect, test } from 'vitest';
import { locateZip } from '../../src/geography/locateZip.ts';

test('locates a ZIP that the data lacks by its prefix', () => {
  expect(locateZip('85288')).toMatchObject({ zip: '85288', city: 'Tempe', state: 'AZ' });
});

test('does not put a ZIP without coordinates at latitude 0', () => {
  expect(locateZip('34001')?.latitude).toBeGreaterThan(0);
});

test('returns null for an unassigned prefix', () => {
  expect(locateZip('21301')).toBeNull();
});

test.each([
  ['30301', 'Atlanta'],
  ['75070', 'McKinney'],
  ['22101', 'McLean'],
  ['63366', "O'Fallon"],
])('writes the city of %s as %s', (zip, expectedCity) => {
  expect(locateZip(zip)?.city).toBe(expectedCity);
});
