import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entitlement, PaidTier } from '../../accounts/profileSchema.ts';
import { ownerColumns } from './accounts.ts';

export const entitlements = sqliteTable(
  'entitlements',
  {
    /** The subscription's `id` when `source` is a store, so a subscription has one holder. */
    id: text('id').primaryKey(),
    ...ownerColumns,
    tier: text('tier').$type<PaidTier>().notNull(),
    /** Null when the entitlement never expires. */
    expiresAt: text('expires_at'),
    source: text('source').$type<Entitlement['source']>().notNull(),
    willRenew: integer('will_renew', { mode: 'boolean' }).notNull().default(false),
  },
  table => [index('entitlements_user').on(table.userId)],
);

/**
 * The newest known state of each store subscription. A row names no user and is kept after account
 * deletion, so that a new account cannot replay a receipt from before a refund.
 */
export const subscriptions = sqliteTable('subscriptions', {
  /** The SHA-256 hash of the store's identifier. */
  id: text('id').primaryKey(),
  tier: text('tier').$type<PaidTier>().notNull(),
  expiresAt: text('expires_at').notNull(),
  willRenew: integer('will_renew', { mode: 'boolean' }).notNull(),
  purchasedAt: text('purchased_at').notNull(),
  observedAt: text('observed_at').notNull(),
});
