import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';
import { OperationError } from './OperationError.ts';

export const DATABASE_FILE_NAMES = ['app.sqlite', 'catalog.sqlite'];

/** Deleted accounts must leave the backups within 30 days, even if one daily run is missed. */
const RETENTION_DAYS = 28;
const BACKUP_NAME_PATTERN = /^lotlight-(\d{8}T\d{6}\.\d{3}Z)(\.partial)?$/;

export interface Backup {
  path: string;
  createdAt: Date;
  isComplete: boolean;
}

/** Returns the oldest first, and ignores any entry that `createBackup` did not name. */
export function listBackups(backupDirectory: string): Backup[] {
  const names = existsSync(backupDirectory) ? readdirSync(backupDirectory).sort() : [];
  return names.flatMap(name => {
    const [, timestamp, partialSuffix] = BACKUP_NAME_PATTERN.exec(name) ?? [];
    if (!timestamp) return [];
    const path = join(backupDirectory, name);
    return { path, createdAt: parseISO(timestamp), isComplete: !partialSuffix };
  });
}

/** Returns the number deleted. An expired backup is deleted even if no newer one exists. */
export function deleteExpiredBackups(backupDirectory: string, now: Date): number {
  const cutoffTime = subHours(now, RETENTION_DAYS * 24);
  const backups = listBackups(backupDirectory).filter(backup => backup.createdAt <= cutoffTime);
  for (const { path } of backups) rmSync(path, { recursive: true, force: true });
  return backups.length;
}

/** `VACUUM INTO` reads one snapshot. SQLite's backup API restarts when another process writes. */
function copyDatabase(sourcePath: string, outputPath: string): void {
  const connection = new Sqlite(sourcePath, { readonly: true });
  try {
    connection.prepare('VACUUM INTO ?').run(outputPath);
  } finally {
    connection.close();
  }
}

/** Copies both databases, without blocking writers, and returns the new backup's directory. */
export function createBackup(dataDirectory: string, backupDirectory: string, now: Date): string {
  const path = join(backupDirectory, `lotlight-${now.toISOString().replace(/[-:]/g, '')}`);
  const partialPath = `${path}.partial`;
  try {
    mkdirSync(partialPath, { recursive: true, mode: 0o700 });
    for (const fileName of DATABASE_FILE_NAMES) {
      copyDatabase(join(dataDirectory, fileName), join(partialPath, fileName));
    }
    renameSync(partialPath, path);
    return path;
  } catch (error) {
    if (existsSync(partialPath)) rmSync(partialPath, { recursive: true });
    throw new OperationError(`the backup of ${dataDirectory} failed: ${error}`);
  }
}
