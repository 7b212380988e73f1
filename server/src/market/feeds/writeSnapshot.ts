import type { ReportDependencies } from '../../dependencies.ts';
import { ImportError } from '../../imports/ImportError.ts';
import type { ImportCounts } from '../../imports/runImport.ts';
import { createListingLocator } from './createListingLocator.ts';
import { createSnapshotWriter } from './createSnapshotWriter.ts';
import type { FeedRow } from './feedColumns.ts';
import type { Feed } from './feedRegistry.ts';
import type { FeedFile } from './inspectFeedFile.ts';
import { createDateParser } from './parseFeedDate.ts';
import {
  type FeedContext,
  type FeedListing,
  parseFeedListing,
  parseVin,
} from './parseFeedListing.ts';
import { readFeedRows } from './readFeedRows.ts';

export type FeedDependencies = Pick<ReportDependencies, 'catalog' | 'clock' | 'decoder'>;

function findWarning({ make, price, mileage, isNew, latitude }: FeedListing): string | undefined {
  if (make === null) return 'VIN does not decode, so left out of values';
  if (price === null) return 'no price or a teaser price, so left out of values';
  if (mileage === null && !isNew) return 'no mileage, so left out of values';
  if (latitude === null) return 'no location, so left out of local values (see --zip)';
  return undefined;
}

function incrementCount(counts: Record<string, number>, key: string): void {
  counts[key] = (counts[key] ?? 0) + 1;
}

/** Merges `file` into the listings of `feed`. Throws an ImportError if no row is usable. */
export async function writeSnapshot(
  { catalog, clock, decoder }: FeedDependencies,
  feed: Feed,
  file: FeedFile,
): Promise<ImportCounts> {
  const writer = createSnapshotWriter(catalog, feed);
  const context: FeedContext = {
    decodeVin: decoder.decodeVin,
    locateListing: createListingLocator(feed.defaultZip),
    parseDate: createDateParser(),
    defaultDealerName: feed.defaultDealerName,
    currentYear: clock().getFullYear(),
  };
  const counts: Required<ImportCounts> = {
    rowCount: 0,
    dataDate: null,
    skippedRowCounts: {},
    warningCounts: {},
  };

  function skipRow(row: FeedRow, reason: string): void {
    incrementCount(counts.skippedRowCounts, reason);
    const vin = parseVin(row);
    // An unreadable row is no evidence that its car was sold.
    if (vin && reason !== 'sold') writer.retainListing(vin);
  }

  function writeRow(row: FeedRow): void {
    const listing = parseFeedListing(row, context);
    if (typeof listing === 'string') {
      skipRow(row, listing);
    } else if (writer.writeListing(listing)) {
      counts.rowCount += 1;
      const warning = findWarning(listing);
      if (warning) incrementCount(counts.warningCounts, warning);
    } else {
      skipRow(row, 'duplicate VIN');
    }
  }

  await readFeedRows(file, {
    requiredFields: ['vin', 'price'],
    onRow: writeRow,
    onMalformedRow: row => skipRow(row, 'more fields than the header'),
  });
  if (counts.rowCount === 0) {
    const details = Object.entries(counts.skippedRowCounts).map(
      ([reason, count]) => `; skipped ${count}: ${reason}`,
    );
    throw new ImportError(`no usable rows${details.join('')}`, { fileName: file.name });
  }
  writer.removeMissingListings();
  return counts;
}
