import { focusManager } from '@tanstack/react-query';
import {
  type CacheDependencies,
  type DownloadOptions,
  downloadReport,
  refreshTrackedSections,
} from './downloadReport';
import type { UpdateTracker } from './openUpdateTracker';
import { queryKeys } from './queryKeys';
import { evictStoredReports } from './queryStorage';

const CONCURRENT_DOWNLOAD_COUNT = 3;

/** At two requests a report, checks use about 300 of the 1,200 requests allowed a minute. */
const CHECK_INTERVAL_PER_REPORT_MS = 400;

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
  /** Makes the next sync fetch recalls and listings, unless the last check was too recent. */
  requestUpdateCheck: () => void;
  close: () => void;
}

export function createReportSync(
  dependencies: CacheDependencies,
  updateTracker: UpdateTracker,
): ReportSync {
  const { queryClient, storage } = dependencies;
  let lastRun = Promise.resolve();
  let isClosed = false;
  let checkTime = Date.now();
  let savedCount = 0;

  function requestUpdateCheck(): void {
    if (Date.now() - checkTime >= savedCount * CHECK_INTERVAL_PER_REPORT_MS) checkTime = Date.now();
  }

  function evictReports({ savedVins, recentVins }: SyncOptions): Promise<void> {
    const listedVins = new Set([...savedVins, ...recentVins]);
    // A report in memory is open, or was searched after the lists were fetched.
    const isRetained = (vin: string): boolean =>
      listedVins.has(vin) || queryClient.getQueryState(queryKeys.getHeaderKey(vin)) !== undefined;
    updateTracker.evictSnapshots(isRetained);
    return evictStoredReports(storage, isRetained);
  }

  async function downloadQueuedReports(vinQueue: string[], options: SyncOptions): Promise<void> {
    for (let vin = vinQueue.shift(); vin !== undefined && !isClosed; vin = vinQueue.shift()) {
      await downloadReport(dependencies, vin, options);
      await refreshTrackedSections(dependencies, vin, checkTime);
    }
  }

  async function runSync(options: SyncOptions): Promise<void> {
    if (isClosed) return;
    savedCount = options.savedVins.length;
    const vinQueue = [...options.savedVins];
    const workers = Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () =>
      downloadQueuedReports(vinQueue, options),
    );
    await Promise.allSettled([evictReports(options), ...workers]);
  }

  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (isFocused) requestUpdateCheck();
  });

  return {
    requestUpdateCheck,
    syncReports(options) {
      lastRun = lastRun.then(() => runSync(options));
      return lastRun;
    },
    close() {
      isClosed = true;
      unsubscribeFromFocus();
    },
  };
}
