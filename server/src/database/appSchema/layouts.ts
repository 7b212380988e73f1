import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownerColumns } from './accounts.ts';

export const moduleLayouts = sqliteTable(
  'module_layouts',
  {
    ...ownerColumns,
    order: text('ordered_keys', { mode: 'json' }).$type<string[]>().notNull(),
    hidden: text('hidden_keys', { mode: 'json' }).$type<string[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId] })],
);
