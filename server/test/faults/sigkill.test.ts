import { statSync } from 'node:fs';
import { join } from 'node:path';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { users } from '../../src/database/appSchema/accounts.ts';
import { searches } from '../../src/database/appSchema/searches.ts';
import { DATABASE_FILE_NAMES } from '../../src/operations/backups.ts';
import { checkIntegrity } from '../../src/operations/restoreBackup.ts';
import {
  buildCometVin,
  createDataDirectory,
  openDataDirectory,
} from '../support/createDataDirectory.ts';
import { formatFeed } from '../support/createFeedFixture.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';
import { readTables } from '../support/readTables.ts';
import {
  PROXY_HEADERS,
  startCli,
  startServerProcess,
  waitUntil,
} from '../support/startServerProcess.ts';

function checkDatabases(dataDirectory: string) {
  return DATABASE_FILE_NAMES.map(fileName => checkIntegrity(join(dataDirectory, fileName)));
}

/** The long URLs overflow SQLite's page cache, so that uncommitted pages reach the disk. */
function startFeedImport(dataDirectory: string, rowCount: number, price: number) {
  const records = Array.from({ length: rowCount }, (_, index) => ({
    VIN: buildCometVin(index),
    Price: price,
    URL: `https://dealer.test/${'a'.repeat(1500)}`,
  }));
  const path = writeTemporaryFile('feed.csv', formatFeed(records));
  const options = ['--feed', 'Test feed', '--zip', '30301'];
  return startCli({ DATA_DIRECTORY: dataDirectory }, 'import-listings', path, ...options);
}

test('SIGKILL during an import leaves the previous catalog intact', async () => {
  const { dataDirectory } = await createDataDirectory();
  const catalogPath = join(dataDirectory, 'catalog.sqlite');
  expect((await startFeedImport(dataDirectory, 50, 20_000).result).exitCode).toBe(0);
  const expectedTables = readTables(catalogPath);
  const importProcess = startFeedImport(dataDirectory, 30_000, 15_000);
  await waitUntil(() => expect(statSync(`${catalogPath}-wal`).size).toBeGreaterThan(1_000_000));

  const { signal } = await importProcess.sendSignal('SIGKILL');

  expect(signal).toBe('SIGKILL');
  expect(checkDatabases(dataDirectory)).toEqual(['ok', 'ok']);
  expect(readTables(catalogPath)).toEqual(expectedTables);
});

test('SIGKILL during a burst of searches loses no acknowledged search', async () => {
  const { dataDirectory, sessionToken } = await createDataDirectory();
  const server = await startServerProcess({ DATA_DIRECTORY: dataDirectory });
  const client = supertest
    .agent(server.url)
    .set(PROXY_HEADERS)
    .auth(sessionToken, { type: 'bearer' });
  const acknowledgedVins: string[] = [];
  let requestCount = 0;
  async function searchUntilFailure() {
    for (;;) {
      const vin = buildCometVin((requestCount += 1));
      await client.post('/search').send({ vin }).expect(200);
      acknowledgedVins.push(vin);
    }
  }
  const burst = Promise.allSettled(Array.from({ length: 20 }, searchUntilFailure));
  await waitUntil(() => expect(acknowledgedVins.length).toBeGreaterThan(200));

  await Promise.all([server.sendSignal('SIGKILL'), burst]);

  expect(checkDatabases(dataDirectory)).toEqual(['ok', 'ok']);
  const { appDatabase } = openDataDirectory(dataDirectory);
  const storedSearches = appDatabase.select().from(searches).all();
  expect(storedSearches.map(({ vin }) => vin)).toEqual(expect.arrayContaining(acknowledgedVins));
  expect(appDatabase.select().from(users).get()?.freeSearchesUsed).toBe(storedSearches.length);
});
