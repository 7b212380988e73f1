import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { expect, test } from 'vitest';
import { generateToken, hashSecret } from '../../src/auth/secrets.ts';
import { openDataDirectory } from '../support/createDataDirectory.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { readUserData, SAVED_VIN } from '../support/createUserData.ts';
import { readTables } from '../support/readTables.ts';
import { START_TIME, startTestServer } from '../support/startTestServer.ts';

const SESSION_TOKEN = generateToken();
const EXPIRES_AT = '2026-07-01T12:00:00.000Z';
const INSERT_USER_DATA = `
  INSERT INTO users VALUES ('u', 'a@example.com', 'email', '30301', 1, 3, '${START_TIME}');
  INSERT INTO identities VALUES ('email', 'a@example.com', 'u');
  INSERT INTO magic_links VALUES (1, 't', 'c', 'a@example.com', 'u', 0, '${START_TIME}', '${EXPIRES_AT}');
  INSERT INTO sessions VALUES ('${hashSecret(SESSION_TOKEN)}', 'u', '${START_TIME}', '${EXPIRES_AT}');
  INSERT INTO entitlements VALUES ('e', 'u', 'tier2', '${EXPIRES_AT}', 'support');
  INSERT INTO report_inputs VALUES ('u', '${SAVED_VIN}', '{"mileage":58200}');
  INSERT INTO saved_reports VALUES ('r', 'u', '${SAVED_VIN}', 'First choice', '${START_TIME}');
  INSERT INTO searches VALUES ('s', 'u', '${SAVED_VIN}', 'Accord', '30301', 1, '${EXPIRES_AT}', 1, '${START_TIME}');`;

function createFirstVersionDatabase() {
  const migrationsDirectory = createTemporaryDirectory();
  cpSync(new URL('../../migrations/app', import.meta.url), migrationsDirectory, {
    recursive: true,
  });
  const journalPath = join(migrationsDirectory, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(journalPath, JSON.stringify({ entries: entries.slice(0, 1) }));

  const dataDirectory = createTemporaryDirectory();
  const path = join(dataDirectory, 'app.sqlite');
  const connection = new Sqlite(path);
  migrate(drizzle(connection), { migrationsFolder: migrationsDirectory });
  connection.exec(INSERT_USER_DATA).close();
  return { dataDirectory, path };
}

test('the later migrations keep every row of a database made by the first', () => {
  const { dataDirectory, path } = createFirstVersionDatabase();
  const expectedTables = readTables(path);

  openDataDirectory(dataDirectory);

  expect(readTables(path)).toMatchObject(expectedTables);
});

test("the API serves a user's data from a database made by the first migration", async () => {
  const { appDatabase } = openDataDirectory(createFirstVersionDatabase().dataDirectory);
  const server = await startTestServer({ appDatabase });
  const client = server.createSignedInClient().auth(SESSION_TOKEN, { type: 'bearer' });

  const { profile, report, saved, searches } = await readUserData(client);

  expect(profile).toMatchObject({ email: 'a@example.com', tier: 'tier2', freeSearchesUsed: 1 });
  expect(report.inputs.mileage).toBe(58_200);
  expect(JSON.stringify(saved)).toContain('First choice');
  expect(JSON.stringify(searches)).toContain(SAVED_VIN);
  await client.get('/layout').expect(200);
});
