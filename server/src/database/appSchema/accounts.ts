import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AuthProvider } from '../../accounts/profileSchema.ts';

// Every timestamp in app.sqlite is ISO 8601 text in UTC, which sorts chronologically.

export const users = sqliteTable(
  'users',
  {
    id: text('id').primaryKey(),
    /** For display and support. Only an `email` identity proves that the user owns an address. */
    email: text('email'),
    authProvider: text('auth_provider').$type<AuthProvider>().notNull(),
    zip: text('zip'),
    freeSearchesUsed: integer('free_searches_used').notNull().default(0),
    freeSearchLimit: integer('free_search_limit').notNull().default(3),
    createdAt: text('created_at').notNull(),
  },
  table => [index('users_email').on(table.email)],
);

/** Spread into every table that holds a user's data, so that its rows are deleted with the user. */
export const ownerColumns = {
  userId: text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const identities = sqliteTable(
  'identities',
  {
    provider: text('provider').$type<AuthProvider>().notNull(),
    /** The provider's `sub` claim, or the lowercase address for the `email` provider. */
    subject: text('subject').notNull(),
    ...ownerColumns,
  },
  table => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);
