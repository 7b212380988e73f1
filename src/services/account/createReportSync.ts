import { type CacheDependencies, type DownloadOptions, downloadReport } from './downloadReport';
import { queryKeys } from './queryKeys';
import { evictStoredReports } from './queryStorage';

const CONCURRENT_DOWNLOAD_COUNT = 3;

export interface SyncOptions extends DownloadOptions {
  savedVins: string[];
  recentVins: string[];
}

export interface ReportSync {
  /**
   * Evicts the reports that are neither saved nor recent, and downloads the saved ones. Calls run
   * one after another. It never rejects: the next call resumes a download that failed.
   */
  syncReports: (options: SyncOptions) => Promise<void>;
  close: () => void;
}

export function createReportSync(dependencies: CacheDependencies): ReportSync {
  const { queryClient, storage } = dependencies;
  let lastRun = Promise.resolve();
  let isClosed = false;

  function evictReports({ savedVins, recentVins }: SyncOptions): Promise<void> {
    const listedVins = new Set([...savedVins, ...recentVins]);
    // A report in memory is open, or was searched after the lists were fetched.
    return evictStoredReports(
      storage,
      vin =>
        listedVins.has(vin) || queryClient.getQueryState(queryKeys.getHeaderKey(vin)) !== undefined,
    );
  }

  async function downloadQueuedReports(vinQueue: string[], options: SyncOptions): Promise<void> {
    for (let vin = vinQueue.shift(); vin !== undefined && !isClosed; vin = vinQueue.shift()) {
      await downloadReport(dependencies, vin, options);
    }
  }

  async function runSync(options: SyncOptions): Promise<void> {
    if (isClosed) return;
    const vinQueue = [...options.savedVins];
    const workers = Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () =>
      downloadQueuedReports(vinQueue, options),
    );
    await Promise.allSettled([evictReports(options), ...workers]);
  }

  return {
    syncReports(options) {
      lastRun = lastRun.then(() => runSync(options));
      return lastRun;
    },
    close() {
      isClosed = true;
    },
  };
}
