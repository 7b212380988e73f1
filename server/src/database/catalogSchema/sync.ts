import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Validators } from '../../sync/downloadFile.ts';

/** The HTTP validators of the files from which `sync` last imported each source. */
export const syncValidators = sqliteTable('sync_validators', {
  sourceKey: text('source_key').primaryKey(),
  /** The `importedAt` of that import. After any other import of the source, the row is stale. */
  importedAt: text('imported_at').notNull(),
  validatorsByUrl: text('validators_by_url', { mode: 'json' })
    .$type<Record<string, Validators>>()
    .notNull(),
});
