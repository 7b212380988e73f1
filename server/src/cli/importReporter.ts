import type { ImportOptions } from '../imports/importPaths.ts';
import type { ImportSummary } from '../imports/runImport.ts';

export type ImportReporter = Required<Pick<ImportOptions, 'onWait' | 'onProgress' | 'onSummary'>>;

const PROGRESS_INTERVAL_MS = 2000;

function printSummary(summary: ImportSummary): void {
  const { label, rowCount, durationMs, skippedRowCounts = {}, warningCounts = {} } = summary;
  const seconds = (durationMs / 1000).toFixed(1);
  console.log(`${label}: imported ${rowCount.toLocaleString('en-US')} rows in ${seconds} s`);
  for (const [reason, count] of Object.entries(skippedRowCounts)) {
    console.log(`  skipped ${count.toLocaleString('en-US')}: ${reason}`);
  }
  for (const [warning, count] of Object.entries(warningCounts)) {
    console.log(`  kept ${count.toLocaleString('en-US')}: ${warning}`);
  }
}

/** Returns import callbacks that print progress to stderr and summaries to stdout. */
export function createImportReporter(): ImportReporter {
  let lastProgressTime: number | undefined;
  return {
    onWait: () => console.error('Waiting for another import to finish'),
    onProgress({ fileName, byteCount }) {
      lastProgressTime ??= performance.now();
      if (performance.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
        lastProgressTime = performance.now();
        console.error(`${fileName}: read ${Math.round(byteCount / 1e6)} MB`);
      }
    },
    onSummary: printSummary,
  };
}
