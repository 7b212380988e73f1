import { runImportTransaction } from '../../imports/importTransaction.ts';
import {
  runSyncTasks,
  type SyncOptions,
  type SyncResult,
  type SyncTask,
} from '../../sync/syncSources.ts';
import { refitValuations } from '../valuation/refitValuations.ts';
import { listFeeds } from './feedRegistry.ts';
import { importFeed } from './importFeed.ts';
import type { FeedDependencies } from './writeSnapshot.ts';

/** Reads each registered feed again, then refits the values. One failure does not stop the others. */
export async function syncFeeds(
  dependencies: FeedDependencies,
  options: SyncOptions = {},
): Promise<SyncResult[]> {
  const { catalog, clock } = dependencies;
  const feedOptions = {
    ...options.downloadLimits,
    ...options.importOptions,
    isRefitDeferred: true,
  };
  const tasks = listFeeds(catalog).flatMap<SyncTask>(feed => {
    const { name, location, defaultDealerName, defaultZip } = feed;
    if (location === null) return [];

    const settings = { name, location, defaultDealerName, defaultZip };
    return {
      label: name,
      run: async () =>
        (await importFeed(dependencies, settings, feedOptions)) ? 'imported' : 'unchanged',
    };
  });
  if (tasks.length === 0) return [];

  const results = await runSyncTasks(tasks, options);
  // Also runs when no feed changed, because the previous sync may have stopped before its refit.
  await runImportTransaction(catalog, async () => refitValuations(catalog, clock()));
  return results;
}
