import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/operations/deleteExpiredRows.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { buildCometVin } from '../support/createDataDirectory.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { insertEntitlement } from '../support/userRows.ts';

const SNAPSHOT_COUNT = 1200;

async function startServerWithExpiringRows() {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  await server.anonymousClient.post('/auth/magic').send({ email: client.email });
  await server.services.deletionLinks.sendLinks(client.email);
  await client.post('/search').send({ vin: ACCORD_VIN });
  await client.delete(`/searches?vin=${ACCORD_VIN}`);
  const insertSnapshot = server.appDatabase.$client.prepare(`
    INSERT INTO market_snapshots (vin, zip, is_sample, expires_at, document)
    VALUES (?, '30301', 0, ?, '{}')`);
  for (let index = 0; index < SNAPSHOT_COUNT; index += 1) {
    insertSnapshot.run(buildCometVin(index), server.clock().getTime() + 24 * 3_600_000);
  }
  return server;
}

test.each([
  { tableName: 'sessions', lifetime: { days: 365 }, expectedCount: 1 },
  { tableName: 'magic_links', lifetime: { hours: 24 }, expectedCount: 1 },
  { tableName: 'deletion_links', lifetime: { minutes: 15 }, expectedCount: 1 },
  { tableName: 'market_snapshots', lifetime: { hours: 24 }, expectedCount: SNAPSHOT_COUNT },
  { tableName: 'searches', lifetime: { days: 30 }, expectedCount: 1 },
])(
  'deletes from $tableName only after $lifetime',
  async ({ tableName, lifetime, expectedCount }) => {
    const server = await startServerWithExpiringRows();

    server.advanceClock({ ...lifetime, seconds: -1 });
    expect(await deleteExpiredRows(server)).toHaveProperty(tableName, 0);

    server.advanceClock({ seconds: 1 });
    expect(await deleteExpiredRows(server)).toHaveProperty(tableName, expectedCount);
  },
);

test("deletes the searches beyond each user's recent list", async () => {
  const server = await startTestServer();
  await server.createSignedInClient().post('/search').send({ vin: ACCORD_VIN });
  const client = server.createSignedInClient();
  insertEntitlement(server, client.userId);
  for (let index = 0; index < 23; index += 1) {
    server.advanceClock({ minutes: 1 });
    await client.post('/search').send({ vin: buildCometVin(index) });
  }
  server.advanceClock({ days: 31 });
  const expectedList = (await client.get('/searches')).body;

  expect(await deleteExpiredRows(server)).toHaveProperty('searches', 3);
  expect((await client.get('/searches')).body).toEqual(expectedList);
});
