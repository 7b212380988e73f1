import {
  runSyncTasks,
  type SyncOptions,
  type SyncResult,
  type SyncTask,
} from '../../sync/syncSources.ts';
import { listFeeds } from './feedRegistry.ts';
import { importFeed } from './importFeed.ts';
import type { FeedDependencies } from './writeSnapshot.ts';

/** Reads each registered feed again. One failure does not stop the others. */
export function syncFeeds(
  dependencies: FeedDependencies,
  options: SyncOptions = {},
): Promise<SyncResult[]> {
  const feedOptions = { ...options.downloadLimits, ...options.importOptions };
  const tasks = listFeeds(dependencies.catalog).flatMap<SyncTask>(feed => {
    const { name, location, defaultDealerName, defaultZip } = feed;
    if (location === null) return [];

    const settings = { name, location, defaultDealerName, defaultZip };
    return {
      label: name,
      run: async () =>
        (await importFeed(dependencies, settings, feedOptions)) ? 'imported' : 'unchanged',
    };
  });
  return runSyncTasks(tasks, options);
}
