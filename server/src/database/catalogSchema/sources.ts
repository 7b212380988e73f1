import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per imported source, written in the same transaction as the source's data. */
export const catalogSources = sqliteTable('catalog_sources', {
  key: text('key').primaryKey(),
  /** The source's name on screen. */
  label: text('label').notNull(),
  /** An ISO 8601 timestamp. */
  importedAt: text('imported_at').notNull(),
  /** The ISO 8601 date of the newest record. Null if the source's files have no dates. */
  dataDate: text('data_date'),
  rowCount: integer('row_count').notNull(),
  isSample: integer('is_sample', { mode: 'boolean' }).notNull(),
});
