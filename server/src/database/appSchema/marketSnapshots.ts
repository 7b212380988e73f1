import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MarketSnapshot } from '../../market/valuation/marketSnapshot.ts';

/** A cache shared by all users. A change to `MarketSnapshot` needs a migration that empties it. */
export const marketSnapshots = sqliteTable(
  'market_snapshots',
  {
    vin: text('vin').notNull(),
    zip: text('zip').notNull(),
    isSample: integer('is_sample', { mode: 'boolean' }).notNull(),
    expiresAt: integer('expires_at', { mode: 'timestamp_ms' }).notNull(),
    document: text('document', { mode: 'json' }).$type<MarketSnapshot>().notNull(),
  },
  table => [primaryKey({ columns: [table.vin, table.zip] })],
);
