import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.ts';

test('every user_id column cascades on user deletion', async () => {
  const { appDatabase } = await startTestServer();

  const userTables = appDatabase.all<{ name: string; onDelete: string | null }>(sql`
    SELECT tables.name, foreign_keys.on_delete AS onDelete
    FROM sqlite_schema AS tables
    JOIN pragma_table_info(tables.name) AS columns ON columns.name = 'user_id'
    LEFT JOIN pragma_foreign_key_list(tables.name) AS foreign_keys ON foreign_keys."from" = 'user_id'
    WHERE tables.type = 'table'
  `);

  expect(userTables).toContainEqual({ name: 'sessions', onDelete: 'CASCADE' });
  expect(userTables.filter(table => table.onDelete !== 'CASCADE')).toEqual([]);
});
