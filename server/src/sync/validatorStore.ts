import { and, eq } from 'drizzle-orm';
import { catalogSources } from '../database/catalogSchema/sources.ts';
import { syncValidators } from '../database/catalogSchema/sync.ts';
import type { Database } from '../database/openDatabase.ts';
import { runImportTransaction } from '../imports/importTransaction.ts';
import type { Validators } from './downloadFile.ts';

/** Returns validators by URL, or none unless `sync` imported the source's current data. */
export function readValidators(catalog: Database, sourceKey: string): Record<string, Validators> {
  const row = catalog
    .select({ validatorsByUrl: syncValidators.validatorsByUrl })
    .from(syncValidators)
    .innerJoin(catalogSources, eq(catalogSources.key, syncValidators.sourceKey))
    .where(
      and(
        eq(syncValidators.sourceKey, sourceKey),
        eq(syncValidators.importedAt, catalogSources.importedAt),
      ),
    )
    .get();
  return row?.validatorsByUrl ?? {};
}

/** Waits for the catalog's write lock, which another import may have taken. */
export function writeValidators(
  catalog: Database,
  row: typeof syncValidators.$inferInsert,
): Promise<void> {
  return runImportTransaction(catalog, async () => {
    catalog
      .insert(syncValidators)
      .values(row)
      .onConflictDoUpdate({ target: syncValidators.sourceKey, set: row })
      .run();
  });
}
