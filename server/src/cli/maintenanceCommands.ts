import { join } from 'node:path';
import { Command } from 'commander';
import { getSystemTime } from '../clock.ts';
import { openDatabase } from '../database/openDatabase.ts';
import { listFeeds } from '../market/feeds/feedRegistry.ts';
import { createBackup, deleteExpiredBackups, listBackups } from '../operations/backups.ts';
import { deleteExpiredRows } from '../operations/deleteExpiredRows.ts';
import { restoreBackup } from '../operations/restoreBackup.ts';
import { createSourceStatusReader, type SourceStatus } from '../operations/sourceStatus.ts';
import { requireDataDirectory, requireExistingDataDirectory } from './requireDataDirectory.ts';
import { resolveArgumentPath } from './resolveArgumentPath.ts';

function getBackupDirectory(): string {
  return process.env.BACKUP_DIRECTORY || join(requireDataDirectory(), 'backups');
}

function formatSourceStatus({ key, label, rowCount, ageHours }: SourceStatus): string {
  if (rowCount === null) return `${key}: not imported`;
  return `${key}: ${rowCount.toLocaleString('en-US')} rows, ${ageHours} h old (${label})`;
}

function printStatus(): void {
  const catalog = openDatabase(requireExistingDataDirectory(), 'catalog');
  const listSourceStatuses = createSourceStatusReader({ catalog, clock: getSystemTime });
  for (const status of listSourceStatuses()) console.log(formatSourceStatus(status));
  for (const { name, location, confirmedAt } of listFeeds(catalog)) {
    if (location !== null) console.log(`feed "${name}": last changed ${confirmedAt}`);
  }
  const newestBackup = listBackups(getBackupDirectory()).findLast(backup => backup.isComplete);
  console.log(`newest backup: ${newestBackup?.path ?? 'none'}`);
}

function rotateBackups(): void {
  // Deleting first enforces the retention period even when the new backup fails.
  deleteExpiredBackups(getBackupDirectory(), getSystemTime());
  console.log(createBackup(requireExistingDataDirectory(), getBackupDirectory(), getSystemTime()));
}

async function deleteExpiredData(): Promise<void> {
  console.log(`backups: deleted ${deleteExpiredBackups(getBackupDirectory(), getSystemTime())}`);
  const appDatabase = openDatabase(requireExistingDataDirectory(), 'app');
  const deletedCounts = await deleteExpiredRows({ appDatabase, clock: getSystemTime });
  for (const [tableName, deletedCount] of Object.entries(deletedCounts)) {
    console.log(`${tableName}: deleted ${deletedCount}`);
  }
}

export function createMaintenanceCommands(): Command[] {
  return [
    new Command('show-status')
      .description("print each source's row count and age, the feeds and the newest backup")
      .action(printStatus),

    new Command('create-backup')
      .description('copy both databases to BACKUP_DIRECTORY, and delete expired backups')
      .action(rotateBackups),

    new Command('restore-backup')
      .description('verify a backup and copy it into a DATA_DIRECTORY that holds no database')
      .argument('<directory>', 'one backup, as create-backup prints it', resolveArgumentPath)
      .action((backupPath: string) => {
        restoreBackup(backupPath, requireDataDirectory());
        console.log(`${backupPath}: restored`);
      }),

    new Command('delete-expired')
      .description('delete expired backups, sessions, links, market snapshots and searches')
      .action(deleteExpiredData),
  ];
}
