import { expect, test } from 'vitest';
import { parseReportRow } from '../../src/cli/parseReportRow.ts';
import { createFeedRow } from '../../src/market/feeds/feedColumns.ts';

function parseFields(fields: Record<string, string>) {
  const columns = new Map(Object.keys(fields).map((field, index) => [field, [index]]));
  return parseReportRow(createFeedRow(columns, Object.values(fields)));
}

test.each([
  [{ mileage: '45,000 mi' }, { mileage: 45_000 }],
  [{ mileage: '0' }, { mileage: 0 }],
  [
    { mileage: ' ', zip: '' },
    { mileage: null, location: null },
  ],
  [{ zip: '2134' }, { location: { zip: '02134' } }],
  [{ zip: '30301-1234' }, { location: { zip: '30301' } }],
])('reads %j as %j', (fields, expectedFields) => {
  expect(parseFields(fields)).toMatchObject(expectedFields);
});

test.each([
  [{ mileage: 'low' }, 'invalid mileage "low"'],
  [{ mileage: '-1' }, 'invalid mileage "-1"'],
  [{ zip: 'Atlanta' }, 'invalid zip "Atlanta"'],
  [{ zip: '00000' }, 'invalid zip "00000"'],
])('refuses %j', (fields, error) => {
  expect(parseFields(fields)).toEqual({ error });
});
