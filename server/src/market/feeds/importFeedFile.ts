import { listingFeeds } from '../../database/catalogSchema/listings.ts';
import { openImportFile } from '../../imports/importFile.ts';
import type { ImportOptions } from '../../imports/importPaths.ts';
import { type ImportCounts, type ImportSummary, runImport } from '../../imports/runImport.ts';
import { type CatalogSource, describeSampleSource } from '../../imports/sourceRegistry.ts';
import { refitValuations } from '../valuation/refitValuations.ts';
import {
  type Feed,
  type FeedSettings,
  findFeed,
  listFeedModels,
  saveFeed,
} from './feedRegistry.ts';
import { inspectFeedFile } from './inspectFeedFile.ts';
import { LISTINGS_SOURCE } from './listingsSource.ts';
import { type FeedDependencies, writeSnapshot } from './writeSnapshot.ts';

export interface FeedImportOptions extends ImportOptions {
  /** Set when the caller refits the values itself, after several feeds. */
  isRefitDeferred?: boolean;
}

function hasSameSettings(feed: Feed, settings: FeedSettings): boolean {
  return (
    feed.location === settings.location &&
    feed.defaultDealerName === settings.defaultDealerName &&
    feed.defaultZip === settings.defaultZip
  );
}

/**
 * The timestamp identifies a snapshot, so it always increases. An unchanged file that is imported
 * again for new settings confirms nothing, and advances it by only 1 ms.
 */
function getConfirmedAt(previous: Feed | undefined, contentHash: string, now: Date): string {
  const minTimeMs = previous ? Date.parse(previous.confirmedAt) + 1 : 0;
  const isUnchanged = previous?.contentHash === contentHash;
  return new Date(isUnchanged ? minTimeMs : Math.max(minTimeMs, now.getTime())).toISOString();
}

/**
 * Imports the file at `path` as the latest snapshot of a feed, and refits the values, in one
 * transaction. Returns null if the file and `settings` are unchanged, or if the file is a sample
 * and the catalog has real listings. The first real feed deletes the samples.
 */
export async function importFeedFile(
  dependencies: FeedDependencies,
  path: string,
  settings: FeedSettings,
  options: FeedImportOptions = {},
): Promise<ImportSummary | null> {
  const { catalog, clock } = dependencies;
  const inspection = await inspectFeedFile(openImportFile(path, { maxBytes: options.maxBytes }));
  const { contentHash } = inspection;
  const registeredFeed = findFeed(catalog, settings.name);
  if (registeredFeed?.contentHash === contentHash && hasSameSettings(registeredFeed, settings)) {
    return null;
  }

  const now = options.importedAt ?? clock();
  async function writeRows(previousSource: CatalogSource | null): Promise<ImportCounts> {
    const replacesSamples = previousSource?.isSample && !options.isSample;
    if (replacesSamples) catalog.delete(listingFeeds).run();

    const confirmedAt = getConfirmedAt(findFeed(catalog, settings.name), contentHash, now);
    const feed = saveFeed(catalog, { ...settings, contentHash, confirmedAt });
    const file = { ...openImportFile(path, options), ...inspection };
    const counts = await writeSnapshot(dependencies, feed, file);
    if (replacesSamples) refitValuations(catalog, now);
    else if (!options.isRefitDeferred) refitValuations(catalog, now, listFeedModels(catalog, feed));
    return counts;
  }

  const summary = await runImport(catalog, {
    source: options.isSample ? describeSampleSource(LISTINGS_SOURCE.key) : LISTINGS_SOURCE,
    importedAt: now,
    onWait: options.onWait,
    writeRows,
  });
  if (summary) options.onSummary?.({ ...summary, label: settings.name });
  return summary;
}
