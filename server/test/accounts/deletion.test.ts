import { spawnSync } from 'node:child_process';
import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseUser } from '../../src/accounts/eraseUser.ts';
import { requestMagicLink } from '../auth/magicLinkRequests.ts';
import { createUserData } from '../support/createUserData.ts';
import { GMAIL_ADDRESS, startIdentityServer, SUBJECT } from '../support/startIdentityServer.ts';
import type { TestServer } from '../support/startTestServer.ts';

/** Creates a user with a row in every table that has a `user_id` column. */
async function createFullAccount() {
  const server = await startIdentityServer();
  await requestMagicLink(server, GMAIL_ADDRESS);
  const client = server.createSignedInClient({ email: GMAIL_ADDRESS });
  await createUserData(client);
  await server.signInWith('apple');
  await server.services.deletionLinks.sendLinks(client.email);
  server.services.entitlements.grantTier(client.userId, 'tier1', null);
  return { server, client, identifiers: [client.userId, client.email, SUBJECT] };
}

function listTablesContaining({ appDatabase }: TestServer, identifiers: string[]) {
  return appDatabase
    .all<{ name: string }>(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .map(table => table.name)
    .filter(name => {
      const content = JSON.stringify(appDatabase.all(sql`SELECT * FROM ${sql.identifier(name)}`));
      return identifiers.some(identifier => content.includes(identifier));
    });
}

/** Reads in a child process, because closing the file here would release SQLite's POSIX locks. */
function findIdentifiersOnDisk({ appDatabase }: TestServer, identifiers: string[]) {
  const path = appDatabase.$client.name;
  const { stdout } = spawnSync('cat', [path, `${path}-wal`], { maxBuffer: Infinity });
  return identifiers.filter(identifier => stdout.includes(identifier));
}

test('leaves the id, email and subject in no table', async () => {
  const { server, client, identifiers } = await createFullAccount();
  const userTables = server.appDatabase.all<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND sql LIKE '%user_id%'`,
  );
  expect(listTablesContaining(server, identifiers)).toEqual(
    expect.arrayContaining(userTables.map(table => table.name)),
  );

  await client.post('/account/delete').expect(204);

  expect(listTablesContaining(server, identifiers)).toEqual([]);
});

test('leaves the id, email and subject in neither the database file nor its WAL', async () => {
  const { server, client, identifiers } = await createFullAccount();
  expect(findIdentifiersOnDisk(server, identifiers)).toEqual(identifiers);

  await client.post('/account/delete').expect(204);

  expect(findIdentifiersOnDisk(server, identifiers)).toEqual([]);
});

test('truncates the WAL later when a reader blocks the checkpoint', async () => {
  const { server, client, identifiers } = await createFullAccount();
  const reader = new Sqlite(server.appDatabase.$client.name).exec('BEGIN; SELECT * FROM users');
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  eraseUser(server.appDatabase, client.userId);
  reader.close();
  expect(findIdentifiersOnDisk(server, identifiers)).toEqual(identifiers);

  vi.runOnlyPendingTimers();

  expect(findIdentifiersOnDisk(server, identifiers)).toEqual([]);
});

test('ends the sessions on other devices', async () => {
  const { server, client } = await createFullAccount();
  const otherToken = server.services.sessions.createSession(client.userId);

  await client.post('/account/delete');

  const response = await server.anonymousClient
    .get('/profile')
    .auth(otherToken, { type: 'bearer' });
  expect(response.status).toBe(401);
});

test('gives the same person a new quota', async () => {
  const { server, client } = await createFullAccount();

  await client.post('/account/delete');

  expect((await server.signInWith('apple')).body.profile).toMatchObject({
    tier: 'free',
    freeSearchesUsed: 0,
  });
});

test("revokes Apple's refresh token", async () => {
  const { server, client } = await createFullAccount();
  expect(server.issuer.activeRefreshTokens.size).toBe(1);

  await client.post('/account/delete');

  expect(server.issuer.activeRefreshTokens.size).toBe(0);
});

test.each(['failing', 'hanging'] as const)('completes while revocation is %s', async fault => {
  const { server, client, identifiers } = await createFullAccount();
  server.issuer.faults.set('/auth/revoke', fault);

  await client.post('/account/delete').expect(204);

  expect(listTablesContaining(server, identifiers)).toEqual([]);
  expect(server.logLines.join()).toContain('Apple token revocation failed');
});
