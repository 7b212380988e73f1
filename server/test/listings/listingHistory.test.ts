import { expect, test } from 'vitest';
import { removeFeed } from '../../src/market/feeds/removeFeed.ts';
import { listingsSection } from '../../src/market/listings/listingsSection.ts';
import { buildVin } from '../support/buildVehicle.ts';
import {
  createFeedFixture,
  FEED_SETTINGS,
  FEED_START_TIME,
  type FeedRecord,
} from '../support/createFeedFixture.ts';
import { COMET_VIN, importVpicDump } from '../support/vpicDump.ts';

const OTHER_CAR = { VIN: buildVin(1) };

/** Imports one single-row snapshot per record, `intervalDays` apart. */
async function importSnapshots(records: FeedRecord[], intervalDays = 5) {
  const fixture = createFeedFixture();
  for (const [index, record] of records.entries()) {
    fixture.advanceClock({ days: index === 0 ? 0 : intervalDays });
    await fixture.importRecords([record]);
  }
  return fixture;
}

test('is unavailable for a VIN that no feed has listed', async () => {
  const fixture = await importSnapshots([OTHER_CAR]);

  expect(fixture.readSection(listingsSection).status).toBe('unavailable');
});

test('names the feed and the import date', async () => {
  const fixture = await importSnapshots([{}]);

  expect(fixture.readSection(listingsSection)).toMatchObject({
    source: 'Test feed',
    asOf: FEED_START_TIME,
  });
});

test('summarizes price changes', async () => {
  const prices = [20_000, 19_000, 19_500, 18_500];
  const fixture = await importSnapshots(prices.map(Price => ({ Price })));

  expect(fixture.readListings().currentListing).toMatchObject({
    price: 18_500,
    daysListed: 15,
    priceCutCount: 2,
    totalPriceCut: 1500,
    priceHistory: prices.map(price => ({ price })),
  });
});

test("counts days listed from the dealer's in-stock date", async () => {
  const fixture = await importSnapshots([{ DateInStock: '5/2/2026' }]);

  expect(fixture.readListings().currentListing?.daysListed).toBe(30);
});

test('records the removal of a VIN that a snapshot lacks', async () => {
  const fixture = await importSnapshots([{}, OTHER_CAR]);

  expect(fixture.readListings()).toMatchObject({
    currentListing: null,
    dealerListings: [
      { isLive: false, seenAt: FEED_START_TIME, removedAt: '2026-06-06T12:00:00.000Z' },
    ],
  });
});

test("does not remove another feed's listings", async () => {
  const fixture = await importSnapshots([{}]);

  await fixture.importRecords([OTHER_CAR], { name: 'Other feed' });

  expect(fixture.findStoredListing()?.removedAt).toBeNull();
});

test('neither removes nor confirms a listing whose row is unreadable', async () => {
  const fixture = await importSnapshots([{}]);

  await fixture.importRecords([{ Price: '2O,000' }, OTHER_CAR]);

  expect(fixture.findStoredListing()).toMatchObject({
    removedAt: null,
    lastSeenAt: FEED_START_TIME,
  });
});

test.each([
  [5, 1],
  [20, 2],
])(
  'records a VIN that misses a snapshot, at %i-day intervals, as %i listings',
  async (intervalDays, expectedCount) => {
    const fixture = await importSnapshots([{}, OTHER_CAR, {}], intervalDays);

    expect(fixture.readListings().dealerListings).toHaveLength(expectedCount);
  },
);

test('starts a new listing when the VIN moves to another dealer', async () => {
  const fixture = await importSnapshots([{ Dealer: 'First' }, { Dealer: 'Second' }]);

  expect(fixture.readListings().dealerListings).toMatchObject([
    { source: 'Second', isLive: true },
    { source: 'First', isLive: false },
  ]);
});

test.each([
  [13, true],
  [15, false],
])('after %i days with an unchanged file, isLive is %s', async (intervalDays, expected) => {
  const fixture = await importSnapshots([{}, {}], intervalDays);

  expect(fixture.readListings().dealerListings[0]?.isLive).toBe(expected);
});

test('a changed file confirms its unchanged listings', async () => {
  const fixture = await importSnapshots([{}, { Notes: 'Washed' }], 20);

  expect(fixture.readListings().currentListing?.priceHistory).toHaveLength(1);
});

test('applies a new default ZIP code to an unchanged file', async () => {
  const fixture = await importSnapshots([{}]);

  await fixture.importRecords([{}], { defaultZip: '30301' });

  expect(fixture.readListings().dealerListings).toMatchObject([{ city: 'Atlanta' }]);
});

test('records a change of mileage at an unchanged price', async () => {
  const fixture = await importSnapshots([{ Mileage: 90_000 }, { Mileage: 60_000 }]);

  expect(fixture.readListings().dealerListings).toMatchObject([
    { priceHistory: [{ mileage: 90_000 }, { mileage: 60_000 }] },
  ]);
});

test("keeps a photo's id when the photos are reordered", async () => {
  const fixture = await importSnapshots([
    { Photos: 'https://example.com/a|https://example.com/b' },
  ]);
  const readPhotoIds = () => fixture.readListings().photos.map(photo => photo.photoId);
  const expectedIds = readPhotoIds().toReversed();

  await fixture.importRecords([{ Photos: 'https://example.com/b|https://example.com/a' }]);

  expect(readPhotoIds()).toEqual(expectedIds);
});

test.each([
  ['https://www.carfax.com/report', 'CARFAX'],
  ['https://carfax.com.example.com/report', 'carfax.com.example.com'],
])('names the provider of %s as %s', async (url, provider) => {
  const fixture = await importSnapshots([{ vehicle_history_report_link: url }]);

  expect(fixture.readListings().historyReports).toMatchObject([{ url, provider }]);
});

test('keeps the history of a removed feed', async () => {
  const fixture = await importSnapshots([{}]);

  await removeFeed(fixture, FEED_SETTINGS.name);

  expect(fixture.readListings().dealerListings).toMatchObject([{ isLive: false, price: 20_000 }]);
});

test('decodes listings again when vPIC is imported', async () => {
  const fixture = await importSnapshots([{ VIN: COMET_VIN }]);

  await importVpicDump(fixture.catalog);

  expect(fixture.findStoredListing(COMET_VIN)).toMatchObject({ model: 'Comet', year: 2019 });
});
