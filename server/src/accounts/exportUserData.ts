import { sql } from 'drizzle-orm';
import type { Database } from '../database/openDatabase.ts';

type Row = Record<string, unknown>;

const CREDENTIAL_COLUMN = /_(hash|token)$/;

function omitCredentials(row: Row): Row {
  return Object.fromEntries(Object.entries(row).filter(([name]) => !CREDENTIAL_COLUMN.test(name)));
}

/** Returns the user's rows by table name. It reads the schema, so a new table is included. */
export function exportUserData(appDatabase: Database, userId: string): Record<string, Row[]> {
  const tables = appDatabase.all<{ name: string }>(sql`
    SELECT tables.name FROM sqlite_schema AS tables
    JOIN pragma_table_info(tables.name) AS columns ON columns.name = 'user_id'
    WHERE tables.type = 'table' ORDER BY tables.name
  `);
  const rowsByTable: Record<string, Row[]> = {
    users: appDatabase.all<Row>(sql`SELECT * FROM users WHERE id = ${userId}`),
  };
  for (const { name } of tables) {
    rowsByTable[name] = appDatabase
      .all<Row>(sql`SELECT * FROM ${sql.identifier(name)} WHERE user_id = ${userId}`)
      .map(omitCredentials);
  }
  return rowsByTable;
}
