import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { seedGovernmentData } from '../../dev/samples/government/seedGovernmentData.ts';
import { SAMPLE_VINS } from '../../dev/samples/sampleVehicles.ts';
import { catalogSources } from '../../src/database/catalogSchema/sources.ts';
import { SECTIONS } from '../../src/reports/sections.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';
import { startTestServer } from '../support/startTestServer.ts';

test.each([
  ['fuelEconomy', ['fuelEconomy']],
  ['recalls', ['recalls']],
  ['complaints', ['complaints']],
  ['investigations', ['investigations']],
  ['safetyRatings', ['safetyRatings']],
  ['listings', ['market', 'listings']],
])('without the %s source, only %j is unavailable', async (sourceKey, expectedNames) => {
  const { catalog, importRecords } = createFeedFixture();
  await seedGovernmentData(catalog);
  const records = Object.values(SAMPLE_VINS).map(VIN => ({ VIN, Color: 'Red' }));
  if (sourceKey !== 'listings') await importRecords(records, { defaultZip: '30301' });
  catalog.delete(catalogSources).where(eq(catalogSources.key, sourceKey)).run();
  const client = (await startTestServer({ catalog })).createSignedInClient();
  await client.post('/search').send({ vin: ACCORD_VIN }).expect(200);

  const unavailableNames: string[] = [];
  for (const { name } of SECTIONS) {
    const { body } = await client.get(`/report/${ACCORD_VIN}/${name}?mileage=50000`).expect(200);
    if (body.status === 'unavailable') unavailableNames.push(name);
  }

  expect(unavailableNames).toEqual(expectedNames);
});
