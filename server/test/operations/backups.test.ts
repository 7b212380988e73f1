import { mkdirSync, readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { subDays } from 'date-fns/subDays';
import { expect, onTestFinished, test } from 'vitest';
import { users } from '../../src/database/appSchema/accounts.ts';
import { listingRevisions } from '../../src/database/catalogSchema/listings.ts';
import { createBackup, deleteExpiredBackups, listBackups } from '../../src/operations/backups.ts';
import { restoreBackup } from '../../src/operations/restoreBackup.ts';
import { createDataDirectory, openDataDirectory } from '../support/createDataDirectory.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { createUserData, readUserData } from '../support/createUserData.ts';
import { runCli } from '../support/runCli.ts';
import { startCli } from '../support/startServerProcess.ts';
import { startTestServer } from '../support/startTestServer.ts';

async function createAgedBackup(ageDays = 0) {
  const { dataDirectory } = await createDataDirectory();
  const backupDirectory = createTemporaryDirectory();
  const path = createBackup(dataDirectory, backupDirectory, subDays(new Date(), ageDays));
  return { backupDirectory, path };
}

function openRestoredBackup(backupPath: string) {
  const dataDirectory = createTemporaryDirectory();
  expect(runCli(dataDirectory, 'restore-backup', backupPath).stdout).toContain('restored');
  return openDataDirectory(dataDirectory);
}

test("a restored backup serves the same user's data", async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  await createUserData(client);
  const { stdout } = runCli(dirname(server.appDatabase.$client.name), 'create-backup');

  const { appDatabase, catalog } = openRestoredBackup(stdout.trim());

  const restoredClient = (await startTestServer({ appDatabase, catalog }))
    .createSignedInClient()
    .auth(client.sessionToken, { type: 'bearer' });
  expect(await readUserData(restoredClient)).toEqual(await readUserData(client));
});

test('a restored backup holds the listing history', async () => {
  const fixture = createFeedFixture();
  await fixture.importRecords([{ Price: 21_000 }]);
  await fixture.importRecords([{ Price: 19_000 }]);
  const dataDirectory = dirname(fixture.catalog.$client.name);
  const { clock } = openDataDirectory(dataDirectory);
  const backupPath = createBackup(dataDirectory, createTemporaryDirectory(), clock());

  const { catalog } = openRestoredBackup(backupPath);

  expect(catalog.select().from(listingRevisions).all()).toMatchObject([{ price: 21_000 }]);
});

test('create-backup completes while another process commits and imports', async () => {
  const { dataDirectory } = await createDataDirectory();
  const { appDatabase, catalog } = openDataDirectory(dataDirectory);
  appDatabase.$client.exec('CREATE TABLE padding AS SELECT zeroblob(20000000)');
  catalog.$client.exec('BEGIN IMMEDIATE; DELETE FROM catalog_sources');
  const interval = setInterval(() =>
    appDatabase.$client.exec('UPDATE users SET free_searches_used = free_searches_used + 1'),
  );
  onTestFinished(() => clearInterval(interval));

  const { output } = await startCli({ DATA_DIRECTORY: dataDirectory }, 'create-backup').result;

  const user = openRestoredBackup(output.trim()).appDatabase.select().from(users).get();
  expect(user?.freeSearchesUsed).toBeGreaterThan(0);
});

test.each([
  [27, 1],
  [29, 0],
])('of a backup that is %i days old, delete-expired keeps %i', async (ageDays, expectedCount) => {
  const { backupDirectory } = await createAgedBackup(ageDays);
  const settings = {
    DATA_DIRECTORY: createTemporaryDirectory(),
    BACKUP_DIRECTORY: backupDirectory,
  };

  await startCli(settings, 'delete-expired').result;

  expect(listBackups(backupDirectory)).toHaveLength(expectedCount);
});

test('a failed create-backup leaves neither an expired nor a partial backup', async () => {
  const { backupDirectory } = await createAgedBackup(29);
  const settings = {
    DATA_DIRECTORY: createTemporaryDirectory(),
    BACKUP_DIRECTORY: backupDirectory,
  };

  const { exitCode } = await startCli(settings, 'create-backup').result;

  expect(exitCode).toBe(1);
  expect(readdirSync(backupDirectory)).toEqual([]);
});

test('deletes no directory that is not a backup', () => {
  const backupDirectory = createTemporaryDirectory();
  mkdirSync(join(backupDirectory, '2020-01-01'));

  deleteExpiredBackups(backupDirectory, new Date());

  expect(readdirSync(backupDirectory)).toEqual(['2020-01-01']);
});

test.each(['app.sqlite', 'catalog.sqlite-wal'])('refuses to restore over %s', async fileName => {
  const { path } = await createAgedBackup();
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(join(dataDirectory, fileName), '');

  expect(() => restoreBackup(path, dataDirectory)).toThrow(`holds ${fileName}`);
});

test('restores nothing from a backup with a truncated file', async () => {
  const { path } = await createAgedBackup();
  truncateSync(join(path, 'catalog.sqlite'), 8192);
  const dataDirectory = createTemporaryDirectory();

  expect(() => restoreBackup(path, dataDirectory)).toThrow('catalog.sqlite fails integrity_check');
  expect(readdirSync(dataDirectory)).toEqual([]);
});
