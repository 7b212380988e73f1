import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_NAMES } from './backups.ts';
import { OperationError } from './OperationError.ts';

/** Returns "ok", or the first defect of the database file at `path`. */
export function checkIntegrity(path: string): unknown {
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(path, { readonly: true });
    return connection.pragma('integrity_check', { simple: true });
  } catch (error) {
    return String(error);
  } finally {
    connection?.close();
  }
}

/** Copies the backup at `backupPath` into `dataDirectory`, which must hold no database. */
export function restoreBackup(backupPath: string, dataDirectory: string): void {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  // SQLite would apply a remaining write-ahead log to the restored file, and corrupt it.
  const existingNames = readdirSync(dataDirectory).filter(name =>
    DATABASE_FILE_NAMES.includes(name.replace(/-(wal|shm)$/, '')),
  );
  if (existingNames.length > 0) {
    throw new OperationError(
      `${dataDirectory} holds ${existingNames.join(', ')}; stop the server and move them first`,
    );
  }

  for (const path of DATABASE_FILE_NAMES.map(fileName => join(backupPath, fileName))) {
    const result = checkIntegrity(path);
    if (result !== 'ok') throw new OperationError(`${path} fails integrity_check: ${result}`);
  }
  for (const fileName of DATABASE_FILE_NAMES) {
    copyFileSync(join(backupPath, fileName), join(dataDirectory, fileName));
  }
}
