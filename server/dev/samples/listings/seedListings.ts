import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { listingFeeds } from '../../../src/database/catalogSchema/listings.ts';
import type { Database } from '../../../src/database/openDatabase.ts';
import { createVinDecoder } from '../../../src/decoder/createVinDecoder.ts';
import { createSourceRegistry, SAMPLE_LABEL } from '../../../src/imports/sourceRegistry.ts';
import { importFeedFile } from '../../../src/market/feeds/importFeedFile.ts';
import { LISTINGS_SOURCE } from '../../../src/market/feeds/listingsSource.ts';
import { runInTemporaryDirectory } from '../../../src/sync/runInTemporaryDirectory.ts';
import { formatSampleFeed, SNAPSHOT_AGES } from './formatSampleFeed.ts';
import { generateSampleListings } from './generateSampleListings.ts';

export const SAMPLE_REFRESH_HOURS = 12;

const SAMPLE_FEED = {
  name: SAMPLE_LABEL,
  location: null,
  defaultDealerName: null,
  defaultZip: null,
};

/**
 * Imports every snapshot of the sample feed on the first call. A later call imports only the current
 * one, which keeps the listings live. Does nothing once a real feed is imported.
 */
export async function seedListings(catalog: Database, now = new Date()): Promise<void> {
  const source = createSourceRegistry(catalog).getSource(LISTINGS_SOURCE.key);
  if (
    source &&
    (!source.isSample || differenceInHours(now, source.importedAt) < SAMPLE_REFRESH_HOURS)
  ) {
    return;
  }

  const listings = generateSampleListings();
  const liveCount = listings.filter(listing => listing.lastSeenDaysAgo === 0).length;
  const snapshotAges = source?.rowCount === liveCount ? [0] : SNAPSHOT_AGES;
  // An interrupted seed, or one of other samples, is started again.
  if (snapshotAges.length > 1) {
    catalog.delete(listingFeeds).where(eq(listingFeeds.name, SAMPLE_LABEL)).run();
  }

  const decoder = createVinDecoder(catalog);
  await runInTemporaryDirectory(async directory => {
    const path = join(directory, 'sample-listings.csv');
    for (const ageDays of snapshotAges) {
      const clock = (): Date => subDays(now, ageDays);
      await writeFile(path, formatSampleFeed(listings, ageDays, now));
      await importFeedFile({ catalog, clock, decoder }, path, SAMPLE_FEED, { isSample: true });
    }
  });
}
