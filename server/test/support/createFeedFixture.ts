import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import Papa from 'papaparse';
import type { FeedSettings } from '../../src/market/feeds/feedRegistry.ts';
import { importFeed } from '../../src/market/feeds/importFeed.ts';
import { listingsSchema } from '../../src/market/listings/listingsSchema.ts';
import { listingsSection } from '../../src/market/listings/listingsSection.ts';
import { createListingStore } from '../../src/market/listings/listingStore.ts';
import { paintSchema } from '../../src/market/paint/paintSchema.ts';
import { paintSection } from '../../src/market/paint/paintSection.ts';
import type { Section } from '../../src/reports/defineSection.ts';
import { ACCORD_VIN, buildVehicle } from './buildVehicle.ts';
import { openTestCatalog, writeTemporaryFile } from './importFiles.ts';

export const FEED_START_TIME = '2026-06-01T12:00:00.000Z';
export const FEED_SETTINGS = { name: 'Test feed', defaultDealerName: null, defaultZip: null };

export type FeedRecord = Record<string, string | number>;

/** Returns a CSV file whose rows default to one used Accord. */
export function formatFeed(records: FeedRecord[]): string {
  const rows = records.map(record => ({
    VIN: ACCORD_VIN,
    Price: 20_000,
    Mileage: 50_000,
    ...record,
  }));
  return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });
}

/** Returns an empty catalog with a stopped clock, in which every VIN is a 2003 Honda Accord. */
export function createFeedFixture(decodeVin = (vin: string) => buildVehicle({ vin })) {
  let currentTimeMs = Date.parse(FEED_START_TIME);
  const catalog = openTestCatalog();
  const dependencies = { catalog, clock: () => new Date(currentTimeMs), decoder: { decodeVin } };
  const store = createListingStore(catalog);

  const importLocation = (location: string, settings: Partial<FeedSettings> = {}) =>
    importFeed(dependencies, { ...FEED_SETTINGS, ...settings, location });
  const importText = (contents: string | Buffer, settings?: Partial<FeedSettings>) =>
    importLocation(writeTemporaryFile('feed.csv', contents), settings);

  function readSection(section: Section, vin = ACCORD_VIN) {
    const readResult = section.createReader({ ...dependencies, appDatabase: catalog });
    return readResult({ vehicle: decodeVin(vin), location: null, mileage: null });
  }

  function readData(section: Section, vin?: string) {
    const result = readSection(section, vin);
    return result.status === 'available' ? result.data : result;
  }

  return {
    ...dependencies,
    importLocation,
    importText,
    importRecords: (records: FeedRecord[], settings?: Partial<FeedSettings>) =>
      importText(formatFeed(records), settings),
    readSection,
    readListings: (vin?: string) => listingsSchema.parse(readData(listingsSection, vin)),
    readPaint: (vin?: string) => paintSchema.parse(readData(paintSection, vin)),
    findStoredListing(vin = ACCORD_VIN) {
      const [listing] = store.listListings(vin);
      return (
        listing && { ...listing, photoUrls: store.listPhotos(listing.id).map(({ url }) => url) }
      );
    },
    advanceClock(duration: Duration) {
      currentTimeMs += milliseconds(duration);
    },
  };
}
