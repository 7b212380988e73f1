import { expect, test } from 'vitest';
import { createGovernmentCatalog } from './createGovernmentCatalog.ts';

test('fills the drivetrain and transmission on which all rows agree', async () => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([{}, { displ: 2 }]);

  expect(findVehicle({ drivetrain: '2WD' })).toMatchObject({
    drivetrain: 'FWD',
    transmission: '10-speed automatic',
  });
});

test('leaves the drivetrain and transmission open when rows differ', async () => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([{}, { drive: 'All-Wheel Drive', trany: 'Manual 6-spd' }]);

  expect(findVehicle()).toMatchObject({ drivetrain: null, transmission: null });
});

test("keeps vPIC's drivetrain and transmission when EPA contradicts them", async () => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([{}]);
  const decoded = { drivetrain: 'RWD', transmission: 'Manual' } as const;

  expect(findVehicle(decoded)).toMatchObject(decoded);
});

test.each([
  ['Accord AWD', 'AWD'],
  ['Accord', '4WD'],
])("gives a 4WD vehicle with EPA's all-wheel row %j the drivetrain %s", async (model, expected) => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([{ model, drive: 'All-Wheel Drive' }]);

  expect(findVehicle({ drivetrain: '4WD' }).drivetrain).toBe(expected);
});

test.each([
  [null, 6],
  [4, 6],
  [6, 4],
])('gives 3.5 liters 6 cylinders when vPIC has %j and EPA %j', async (cylinderCount, cylinders) => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([{ displ: 3.5, cylinders }]);

  expect(findVehicle({ displacementLiters: 3.5, cylinderCount }).cylinderCount).toBe(6);
});

test('gives a fuel cell vehicle no CVT', async () => {
  const { importEpaRows, findVehicle } = await createGovernmentCatalog();
  await importEpaRows([
    { atvType: 'FCV', fuelType1: 'Hydrogen', trany: 'Automatic (variable gear ratios)' },
  ]);

  expect(findVehicle({ powertrain: 'fuelCell' })).toMatchObject({
    drivetrain: 'FWD',
    transmission: null,
  });
});

test('displays as a CC the CC that vPIC decodes as a Passat', async () => {
  const { findVehicle } = await createGovernmentCatalog('Volkswagen', ['Passat', 'CC']);

  expect(findVehicle({ year: 2010, model: 'Passat', trim: 'Sport' }).displayModel).toBe('CC');
});

test("removes a corrected model's words from the displayed trim", async () => {
  const { findVehicle } = await createGovernmentCatalog('GMC', ['Yukon', 'Yukon XL']);

  expect(findVehicle({ model: 'Yukon', trim: 'XL Denali' })).toMatchObject({
    displayModel: 'Yukon XL',
    displayTrim: 'Denali',
  });
});

test("reads an F-150's crew cab from its VIN", async () => {
  const { findVehicle } = await createGovernmentCatalog('Ford', ['F-150']);
  const truck = { vin: '1FTFW5L80RFA00001', model: 'F-150', bodyStyle: 'Extended cab pickup' };

  expect(findVehicle(truck).bodyStyle).toBe('Crew cab pickup');
});
