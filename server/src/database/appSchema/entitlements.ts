import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PaidTier } from '../../accounts/profileSchema.ts';
import { ownerColumns } from './accounts.ts';

export const entitlements = sqliteTable(
  'entitlements',
  {
    id: text('id').primaryKey(),
    ...ownerColumns,
    tier: text('tier').$type<PaidTier>().notNull(),
    /** Null when the entitlement never expires. */
    expiresAt: text('expires_at'),
    source: text('source').notNull(),
  },
  table => [index('entitlements_user').on(table.userId)],
);
