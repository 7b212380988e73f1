import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Database } from '../database/openDatabase.ts';
import { runWithPragma } from '../database/runWithPragma.ts';
import { invalidateCatalogCaches } from './catalogCache.ts';

const LOCK_RETRY_INTERVAL_MS = 200;

/** Returns false at once if the write lock is taken: SQLite's own wait blocks the event loop. */
function tryBeginTransaction(connection: Sqlite.Database): boolean {
  if (connection.inTransaction) {
    return false;
  }
  try {
    runWithPragma(connection, 'busy_timeout', 0, () => connection.exec('BEGIN IMMEDIATE'));
    return true;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      return false;
    }
    throw error;
  }
}

/**
 * Runs `write` in one transaction, and rolls it back if `write` rejects. SQLite's write lock admits
 * one transaction at a time across processes; `onWait` is called once if this one has to wait.
 */
export async function runImportTransaction<T>(
  catalog: Database,
  write: () => Promise<T>,
  onWait?: () => void,
): Promise<T> {
  const connection = catalog.$client;
  for (let retryCount = 0; !tryBeginTransaction(connection); retryCount += 1) {
    if (retryCount === 0) {
      onWait?.();
    }
    await sleep(LOCK_RETRY_INTERVAL_MS);
  }

  try {
    const result = await write();
    connection.exec('COMMIT');
    return result;
  } finally {
    if (connection.inTransaction) {
      connection.exec('ROLLBACK');
    }
    invalidateCatalogCaches(catalog);
    // The write-ahead log has grown to the size of the import and would otherwise keep that size.
    connection.pragma('wal_checkpoint(TRUNCATE)');
  }
}
