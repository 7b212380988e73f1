import { expect, test } from 'vitest';
import { parseReportRow } from '../../src/cli/parseReportRow.ts';

test.each([
  [{ mileage: '45,000 mi' }, { mileage: 45_000 }],
  [{ mileage: '0' }, { mileage: 0 }],
  [
    { mileage: ' ', zip: '' },
    { mileage: null, zip: null },
  ],
  [{ zip: '2134' }, { zip: '02134' }],
  [{ zip: '30301-1234' }, { zip: '30301' }],
])('reads %j as %j', (fields, expectedFields) => {
  expect(parseReportRow({ vin: '', ...fields })).toMatchObject(expectedFields);
});

test.each([
  [{ mileage: 'low' }, 'invalid mileage "low"'],
  [{ mileage: '-1' }, 'invalid mileage "-1"'],
  [{ zip: 'Atlanta' }, 'invalid zip "Atlanta"'],
])('refuses %j', (fields, expectedMessage) => {
  expect(() => parseReportRow({ vin: '', ...fields })).toThrow(expectedMessage);
});
