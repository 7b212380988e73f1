import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ownerColumns } from './accounts.ts';

export const savedReports = sqliteTable(
  'saved_reports',
  {
    id: text('id').primaryKey(),
    ...ownerColumns,
    vin: text('vin').notNull(),
    label: text('label').notNull(),
    createdAt: text('created_at').notNull(),
  },
  table => [uniqueIndex('saved_reports_user_vin').on(table.userId, table.vin)],
);
