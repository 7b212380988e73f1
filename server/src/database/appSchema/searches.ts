import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownerColumns } from './accounts.ts';

export const searches = sqliteTable(
  'searches',
  {
    id: text('id').primaryKey(),
    ...ownerColumns,
    vin: text('vin').notNull(),
    label: text('label').notNull(),
    zip: text('zip'),
    chargedQuota: integer('charged_quota', { mode: 'boolean' }).notNull(),
    /** Null for a free reopen, which grants no further access. */
    accessExpiresAt: text('access_expires_at'),
    /** True for the user's latest search of this VIN, until the user hides it. */
    isListed: integer('is_listed', { mode: 'boolean' }).notNull().default(true),
    createdAt: text('created_at').notNull(),
  },
  table => [
    index('searches_access').on(table.userId, table.vin, table.accessExpiresAt),
    index('searches_recent').on(table.userId, table.isListed, table.createdAt),
  ],
);
