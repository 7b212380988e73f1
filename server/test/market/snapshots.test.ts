import { beforeEach, expect, test } from 'vitest';
import { importFeedFile } from '../../src/market/feeds/importFeedFile.ts';
import { FEED_SETTINGS, FEED_START_TIME, formatFeed } from '../support/createFeedFixture.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';
import {
  createMarketFixture,
  MACON_ZIP,
  type MarketFixture,
  OTHER_MODEL_VARIANT,
  SEATTLE_ZIP,
} from './createMarketFixture.ts';

let fixture: MarketFixture;

beforeEach(() => {
  fixture = createMarketFixture();
});

/** Stores a snapshot at $20,000, then replaces the listings with ones at $25,000. */
async function storeOutdatedSnapshot(): Promise<void> {
  await fixture.importRecords(fixture.buildRecords(5));
  fixture.readMarket();
  await fixture.importRecords(fixture.buildRecords(5, { Price: 25_000 }));
}

test('serves the snapshot for less than 24 hours', async () => {
  await storeOutdatedSnapshot();
  fixture.advanceClock({ hours: 23, minutes: 59 });

  expect(fixture.readMarket().retailValue).toBe(20_000);
});

test('replaces the snapshot after 24 hours', async () => {
  await storeOutdatedSnapshot();
  fixture.advanceClock({ hours: 24 });
  fixture.readMarket();
  await fixture.importRecords(fixture.buildRecords(5, { Price: 30_000 }));

  expect(fixture.readMarket().retailValue).toBe(25_000);
});

test("applies each request's mileage to the snapshot", async () => {
  await storeOutdatedSnapshot();

  // 20,000 * exp(-0.045), the prior slope for 10,000 miles.
  expect(fixture.readMarket({ mileage: 60_000 }).retailValue).toBe(19_120);
});

test('does not serve the snapshot for another ZIP code', async () => {
  await storeOutdatedSnapshot();

  expect(fixture.readMarket({ zip: MACON_ZIP }).retailValue).toBe(25_000);
});

test('does not cache an unavailable result', async () => {
  await fixture.importRecords(fixture.buildRecords(1));
  fixture.readResult();
  await fixture.importRecords(fixture.buildRecords(5));

  expect(fixture.readResult().status).toBe('available');
});

test('does not cache a lack of local comparables', async () => {
  await fixture.importRecords(fixture.buildRecords(5, { Zip: SEATTLE_ZIP }));
  fixture.readMarket();
  await fixture.importRecords(fixture.buildRecords(5), { name: 'Second feed' });

  expect(fixture.readMarket().retailValue).toBe(20_000);
});

test('does not serve a snapshot of sample listings once a real feed is imported', async () => {
  const path = writeTemporaryFile('samples.csv', formatFeed(fixture.buildRecords(5)));
  await importFeedFile(
    fixture,
    path,
    { ...FEED_SETTINGS, name: 'Samples', location: null },
    { isSample: true },
  );
  expect(fixture.readResult()).toMatchObject({ source: 'Sample data' });

  await fixture.importRecords(fixture.buildRecords(5, { Price: 25_000 }));

  expect(fixture.readResult()).toMatchObject({
    source: 'Dealer listings',
    data: { retailValue: 25_000 },
  });
});

test('a snapshot expires when one of its comparables is unconfirmed for 14 days', async () => {
  await fixture.importRecords(fixture.buildRecords(4));
  fixture.advanceClock({ days: 13, hours: 23 });
  await fixture.importRecords(fixture.buildRecords(3), { name: 'Second feed' });
  expect(fixture.readMarket().compCount).toBe(7);

  fixture.advanceClock({ hours: 1 });

  expect(fixture.readMarket().compCount).toBe(3);
});

test('is unavailable once every listing is unconfirmed for 14 days', async () => {
  await fixture.importRecords(fixture.buildRecords(5));
  fixture.advanceClock({ days: 14 });

  expect(fixture.readResult().status).toBe('unavailable');
});

test('a feed of another model changes neither the value nor asOf', async () => {
  await fixture.importRecords(fixture.buildRecords(5));
  fixture.advanceClock({ days: 2 });
  await fixture.importRecords(
    fixture.buildRecords(5, { Price: 15_000 }, { variant: OTHER_MODEL_VARIANT }),
    { name: 'Second feed' },
  );

  expect(fixture.readResult()).toMatchObject({
    asOf: FEED_START_TIME,
    data: { retailValue: 20_000 },
  });
});
