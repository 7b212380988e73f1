import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownerColumns, users } from './accounts.ts';

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ...ownerColumns,
    createdAt: text('created_at').notNull(),
    expiresAt: text('expires_at').notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

/** A row outlives `expiresAt`, because the limit on code guesses sums a day of rows. */
export const magicLinks = sqliteTable(
  'magic_links',
  {
    id: integer('id').primaryKey(),
    tokenHash: text('token_hash').notNull().unique(),
    codeHash: text('code_hash').notNull(),
    email: text('email').notNull(),
    /** Null when the address has no account yet. */
    userId: text('user_id').references(() => users.id, { onDelete: 'cascade' }),
    failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
    createdAt: text('created_at').notNull(),
    expiresAt: text('expires_at').notNull(),
  },
  table => [
    index('magic_links_email').on(table.email),
    index('magic_links_user').on(table.userId),
    index('magic_links_created_at').on(table.createdAt),
  ],
);

/** Kept only to be revoked when the account is deleted, as Apple requires. */
export const appleTokens = sqliteTable(
  'apple_tokens',
  {
    ...ownerColumns,
    subject: text('subject').notNull(),
    clientId: text('client_id').notNull(),
    refreshToken: text('refresh_token').notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.subject, table.clientId] })],
);

export const deletionLinks = sqliteTable(
  'deletion_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    ...ownerColumns,
    expiresAt: text('expires_at').notNull(),
  },
  table => [index('deletion_links_user').on(table.userId)],
);
