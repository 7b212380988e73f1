import { expect, test } from 'vitest';
import { safetyRatingsSchema } from '../../src/government/safetyRatings/safetyRatingsSchema.ts';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

const DRIVE_VARIANTS = [
  { DRIVE_TRAIN: 'fWD', OVERALL_STARS: 4, OVERALL_SIDE_STARS: 5 },
  { DRIVE_TRAIN: '4x4', OVERALL_STARS: 5, OVERALL_SIDE_STARS: 5, ROLLOVER_POSSIBILITY: 0.174 },
];

test("selects the variant with the vehicle's drivetrain", async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings(DRIVE_VARIANTS);

  expect(readData('safetyRatings', safetyRatingsSchema, { drivetrain: 'AWD' })).toMatchObject({
    overall: 5,
    rolloverRiskPct: 17.4,
    variants: [],
  });
});

test('keeps only the agreed stars when the VIN fits variants that differ', async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings(DRIVE_VARIANTS);

  expect(readData('safetyRatings', safetyRatingsSchema)).toMatchObject({
    overall: null,
    side: 5,
    variants: [{ label: 'Accord, 4-door, FWD', overall: 4 }, { overall: 5 }],
  });
});

test("selects the variant with the vehicle's cab", async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings([
    { BODY_STYLE: 'PU/RC', OVERALL_STARS: 3 },
    { BODY_STYLE: 'PU/CC', OVERALL_STARS: 5 },
  ]);

  expect(
    readData('safetyRatings', safetyRatingsSchema, {
      bodyType: 'pickup',
      bodyStyle: 'Crew cab pickup',
    })?.overall,
  ).toBe(5);
});

test("does not give a convertible the closed car's stars", async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings([{ BODY_STYLE: '2 DR', OVERALL_STARS: 5 }]);

  expect(readData('safetyRatings', safetyRatingsSchema, { bodyType: 'convertible' })).toBeNull();
});

test('returns nulls for a vehicle that is listed and not rated', async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings([{ ROLLOVER_POSSIBILITY: 0 }]);

  expect(readData('safetyRatings', safetyRatingsSchema)).toMatchObject({
    overall: null,
    rolloverRiskPct: null,
    crashTests: [],
  });
});

test('marks the tests of model year 2010 as not comparable', async () => {
  const { importRatings, readData } = await createGovernmentCatalog();
  await importRatings([{ MODEL_YR: 2010, FRNT_DRIV_STARS: 5 }]);

  expect(readData('safetyRatings', safetyRatingsSchema, { year: 2010 })).toMatchObject({
    isPre2011: true,
    crashTests: [{ key: 'frontalDriver', stars: 5 }],
  });
});
