import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { buildSampleVin } from '../../dev/samples/listings/buildSampleVin.ts';
import { seedListings } from '../../dev/samples/listings/seedListings.ts';
import { SAMPLE_VINS } from '../../dev/samples/sampleVehicles.ts';
import { listFeeds } from '../../src/market/feeds/feedRegistry.ts';
import { listingsSection } from '../../src/market/listings/listingsSection.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';

async function createSeededFixture() {
  const fixture = createFeedFixture();
  await seedListings(fixture.catalog, fixture.clock());
  return fixture;
}

test('gives every sample VIN a live listing that is labeled as a sample', async () => {
  const fixture = await createSeededFixture();

  for (const vin of Object.values(SAMPLE_VINS)) {
    expect(fixture.readSection(listingsSection, vin)).toMatchObject({
      source: 'Sample data',
      data: { currentListing: { isLive: true, photoId: expect.any(String) } },
    });
  }
});

test('a later start keeps the samples live, with the same photo ids', async () => {
  const fixture = await createSeededFixture();
  const photoId = fixture.findStoredListing()?.photoId;

  await seedListings(fixture.catalog, addDays(fixture.clock(), 100));
  fixture.advanceClock({ days: 100 });

  expect(fixture.readListings().currentListing).toMatchObject({ photoId });
});

test('the first real feed deletes the samples for good', async () => {
  const fixture = await createSeededFixture();

  await fixture.importRecords([{}]);
  await seedListings(fixture.catalog, addDays(fixture.clock(), 2));

  expect(listFeeds(fixture.catalog)).toMatchObject([{ name: 'Test feed' }]);
  expect(fixture.findStoredListing(SAMPLE_VINS.camry)).toBeUndefined();
});

test('builds a VIN with a valid check digit', () => {
  const variation = { prefix: '1HGCM826', yearOffset: 0, serialNumber: 4352 };

  expect(buildSampleVin('1HGCM82603A000000', variation)).toBe('1HGCM82633A004352');
});
