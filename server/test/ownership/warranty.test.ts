import { expect, test } from 'vitest';
import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import { findWarrantyCoverages } from '../../src/ownership/findWarrantyCoverages.ts';
import { WARRANTY_TERMS_BY_MAKE } from '../../src/ownership/tables/warrantyTerms.ts';
import { warrantySection } from '../../src/ownership/warrantySection.ts';
import { buildVehicle } from '../support/buildVehicle.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';

function findCoverage(kind: string, vehicle: Partial<Vehicle>) {
  return findWarrantyCoverages(buildVehicle({ year: 2022, ...vehicle })).find(
    coverage => coverage.kind === kind,
  );
}

test('at least 35 makes have all four coverages', () => {
  const makes = Object.keys(WARRANTY_TERMS_BY_MAKE).filter(
    make => findWarrantyCoverages(buildVehicle({ make, powertrain: 'electric' })).length === 4,
  );

  expect(makes.length).toBeGreaterThanOrEqual(35);
});

test.each([
  ['BUICK', 2012, 60, 100_000],
  ['BUICK', 2013, 72, 70_000],
  ['BUICK', 2020, 60, 60_000],
  ['CADILLAC', 2013, 72, 70_000],
  ['VOLKSWAGEN', 2019, 72, 72_000],
])('the powertrain term of a %s of %i is %i months and %i miles', (make, year, months, miles) => {
  expect(findCoverage('powertrain', { make, year })?.term).toEqual({ months, miles });
});

test.each(['HYUNDAI', 'KIA', 'GENESIS', 'MITSUBISHI'])('%s has a later-owner term', make => {
  expect(findCoverage('powertrain', { make })).toMatchObject({
    term: { months: 120, miles: 100_000 },
    laterOwnerTerm: { months: 60, miles: 60_000 },
  });
});

test('a gasoline vehicle has no battery coverage', () => {
  expect(findCoverage('battery', { make: 'TOYOTA' })).toBeUndefined();
});

test.each([
  [2011, true],
  [2012, false],
  [2027, false],
  [2028, true],
])('the terms of model year %i have isAssumed %s', (year, isAssumed) => {
  expect(findCoverage('basic', { year })?.isAssumed).toBe(isAssumed);
});

test("a Honda motorcycle does not get Honda's car terms", () => {
  expect(findWarrantyCoverages(buildVehicle({ bodyType: 'motorcycle' }))).toEqual([]);
});

test.each([
  ['3/15/2003', '2003-03-15'],
  ['1/1/2000', null],
])(
  'the feed date %s of a 2003 vehicle gives the in-service date %s',
  async (text, inServiceDate) => {
    const fixture = createFeedFixture();

    await fixture.importRecords([{ 'In Service Date': text }]);

    expect(fixture.readSection(warrantySection)).toMatchObject({ data: { inServiceDate } });
  },
);
