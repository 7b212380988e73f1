import { expect, test } from 'vitest';
import { fuelEconomySchema } from '../../src/government/fuelEconomy/fuelEconomySchema.ts';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

test('selects by displacement and drivetrain', async () => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([{}, { displ: 2, comb08: 26 }, { displ: 2, drive: 'All-Wheel Drive' }]);

  expect(
    readData('fuelEconomy', fuelEconomySchema, { displacementLiters: 1.996, drivetrain: '2WD' }),
  ).toMatchObject({ mpgCombined: 26, configurations: [{ id: 2 }] });
});

test('is unavailable when no row has the engine', async () => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([{}]);

  expect(readData('fuelEconomy', fuelEconomySchema, { displacementLiters: 3.5 })).toBeNull();
});

test.each([
  ['Sport', [2]],
  ['LX, Sport', [1, 2]],
  [null, [1, 2]],
])('keeps for the trim %j the rows %j', async (trim, expectedIds) => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([{}, { model: 'Accord Sport/Touring' }]);

  expect(
    readData('fuelEconomy', fuelEconomySchema, { trim })?.configurations.map(({ id }) => id),
  ).toEqual(expectedIds);
});

test('labels configurations by their differences and defaults to the lower of two', async () => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([{ trany: 'Manual 6-spd', comb08: 28 }, {}]);

  expect(readData('fuelEconomy', fuelEconomySchema)).toMatchObject({
    mpgCombined: 28,
    defaultConfigurationId: 1,
    configurations: [{ label: 'Accord, 10-speed automatic' }, { label: 'Accord, 6-speed manual' }],
  });
});

test('gives an EV MPGe, range, charge time and no tailpipe CO2', async () => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([
    {},
    {
      atvType: 'EV',
      fuelType1: 'Electricity',
      comb08: 120,
      combE: 28.04,
      range: 300,
      charge240: 9.5,
    },
  ]);

  expect(
    readData('fuelEconomy', fuelEconomySchema, { powertrain: 'electric' })?.configurations,
  ).toMatchObject([
    {
      unit: 'mpge',
      co2GramsPerMile: 0,
      electric: {
        mpgeCombined: 120,
        kwhPer100Miles: 28,
        rangeMiles: 300,
        chargeHours: 9.5,
        electricShare: 1,
      },
    },
  ]);
});

test('gives a plug-in hybrid its gasoline MPG and its electric figures', async () => {
  const { importEpaRows, readData } = await createGovernmentCatalog();
  await importEpaRows([
    {
      atvType: 'Plug-in Hybrid',
      cityA08: 100,
      highwayA08: 80,
      combA08: 90,
      range: 600,
      rangeA: 40,
      combinedUF: 0.65,
    },
  ]);

  expect(
    readData('fuelEconomy', fuelEconomySchema, { powertrain: 'plugInHybrid' })?.configurations,
  ).toMatchObject([
    {
      unit: 'mpg',
      mpgCombined: 30,
      electric: { mpgeCombined: 90, rangeMiles: 40, electricShare: 0.65 },
    },
  ]);
});
