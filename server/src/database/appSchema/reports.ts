import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ReportInputsPatch } from '../../reports/reportInputsSchema.ts';
import { ownerColumns } from './accounts.ts';

export const reportInputs = sqliteTable(
  'report_inputs',
  {
    ...ownerColumns,
    vin: text('vin').notNull(),
    document: text('document', { mode: 'json' }).$type<ReportInputsPatch>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.vin] })],
);
