import { eq } from 'drizzle-orm';
import { catalogSources } from '../database/catalogSchema/sources.ts';
import type { Database } from '../database/openDatabase.ts';
import { ImportError } from './ImportError.ts';
import { runImportTransaction } from './importTransaction.ts';
import type { CatalogSource, SourceDescriptor } from './sourceRegistry.ts';

export interface ImportCounts {
  rowCount: number;
  dataDate?: CatalogSource['dataDate'];
  /** The number of rows left out, by reason. */
  skippedRowCounts?: Record<string, number>;
  /** The number of rows imported with a limitation, by limitation. */
  warningCounts?: Record<string, number>;
}

export interface ImportSummary extends Omit<ImportCounts, 'dataDate'>, CatalogSource {
  durationMs: number;
}

export interface ImportJob {
  source: SourceDescriptor;
  /** Replaces the source's rows. `previousSource` is its registry row before this import. */
  writeRows(previousSource: CatalogSource | null): Promise<ImportCounts> | ImportCounts;
  /** Defaults to the time at which the transaction begins. */
  importedAt?: Date;
  /** Called once if another import is running. */
  onWait?: () => void;
}

/**
 * Runs `writeRows` and registers `source` in one transaction. Any failure, including a `rowCount`
 * of 0, leaves the previous data. Returns null, and writes nothing, if `source` is a sample and the
 * catalog holds real data under its key.
 */
export function runImport(catalog: Database, job: ImportJob): Promise<ImportSummary | null> {
  const { key, label, isSample } = job.source;

  async function replaceSource(): Promise<ImportSummary | null> {
    const previous = catalog.select().from(catalogSources).where(eq(catalogSources.key, key)).get();
    if (isSample && previous && !previous.isSample) {
      return null;
    }

    const startTime = performance.now();
    const importedAt = (job.importedAt ?? new Date()).toISOString();
    const counts = await job.writeRows(previous ?? null);
    if (counts.rowCount === 0) {
      throw new ImportError(`source "${key}" has no usable rows`);
    }

    const { rowCount, dataDate = null } = counts;
    const row = { key, label, isSample, importedAt, dataDate, rowCount };
    catalog
      .insert(catalogSources)
      .values(row)
      .onConflictDoUpdate({ target: catalogSources.key, set: row })
      .run();
    return { ...counts, ...row, durationMs: performance.now() - startTime };
  }

  return runImportTransaction(catalog, replaceSource, job.onWait);
}
