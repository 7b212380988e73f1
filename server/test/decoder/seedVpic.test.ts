import { expect, test } from 'vitest';
import { SAMPLE_VEHICLES } from '../../dev/samples/sampleVehicles.ts';
import { seedVpic } from '../../dev/samples/seedVpic.ts';
import { createVinDecoder } from '../../src/decoder/createVinDecoder.ts';
import { vehicleSchema } from '../../src/decoder/vehicleSchema.ts';
import { createSourceRegistry } from '../../src/imports/sourceRegistry.ts';
import { openTestCatalog } from '../support/importFiles.ts';
import { importVpicDump } from '../support/vpicDump.ts';

test('decodes every sample vehicle to its name, with the values that the snapshot lacks', async () => {
  const catalog = openTestCatalog();

  await seedVpic(catalog);

  const { decodeVin } = createVinDecoder(catalog);
  for (const { vin, name } of SAMPLE_VEHICLES) {
    const vehicle = vehicleSchema.parse(decodeVin(vin));
    const { year, displayMake, displayModel, displayTrim } = vehicle;
    expect([year, displayMake, displayModel, displayTrim].join(' ').trim()).toBe(name);
    expect([
      vehicle.drivetrain,
      vehicle.transmission,
      vehicle.seatCount,
      vehicle.msrp,
    ]).not.toContain(null);
  }
});

test('leaves an imported vPIC in place', async () => {
  const catalog = openTestCatalog();
  await importVpicDump(catalog);

  await seedVpic(catalog);

  expect(createSourceRegistry(catalog).getSource('vpic')).toMatchObject({
    label: 'NHTSA vPIC',
    rowCount: 1,
  });
});
