import { setTimeout as sleep } from 'node:timers/promises';
import { getTableName, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { buildStaleLinkFilter } from '../auth/magicLinkStore.ts';
import { deletionLinks, magicLinks, sessions } from '../database/appSchema/auth.ts';
import { marketSnapshots } from '../database/appSchema/marketSnapshots.ts';
import { searches } from '../database/appSchema/searches.ts';
import type { Database } from '../database/openDatabase.ts';
import type { StoreDependencies } from '../dependencies.ts';
import { buildStaleSearchFilter } from '../searches/searchStore.ts';

// The server's event loop blocks while it waits for the write lock, so the lock is released often.
const BATCH_SIZE = 500;
const BATCH_INTERVAL_MS = 25;

async function deleteRows(database: Database, table: SQLiteTable, filter: SQL): Promise<number> {
  const rowId = sql<number>`rowid`;
  const rows = database.select({ rowId }).from(table).where(filter).all();
  let deletedCount = 0;
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const rowIds = rows.slice(startIndex, startIndex + BATCH_SIZE).map(row => row.rowId);
    // `filter` applies again, because the server can renew a row after it is selected.
    const batchFilter = sql`${inArray(rowId, rowIds)} AND (${filter})`;
    deletedCount += database.delete(table).where(batchFilter).run().changes;
    await sleep(BATCH_INTERVAL_MS);
  }
  return deletedCount;
}

/** Deletes the rows that no request reads any more, and returns their counts by table name. */
export async function deleteExpiredRows({
  appDatabase,
  clock,
}: StoreDependencies): Promise<Record<string, number>> {
  const now = clock();
  const filters: [SQLiteTable, SQL][] = [
    [sessions, lte(sessions.expiresAt, now.toISOString())],
    [magicLinks, buildStaleLinkFilter(now)],
    [deletionLinks, lte(deletionLinks.expiresAt, now.toISOString())],
    [marketSnapshots, lte(marketSnapshots.expiresAt, now)],
    [searches, buildStaleSearchFilter(now)],
  ];

  const deletedCounts: Record<string, number> = {};
  for (const [table, filter] of filters) {
    deletedCounts[getTableName(table)] = await deleteRows(appDatabase, table, filter);
  }
  return deletedCounts;
}
