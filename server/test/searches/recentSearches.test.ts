import { expect, test } from 'vitest';
import type { RecentSearch } from '../../src/searches/recentSearchSchema.ts';
import { ACCORD_VIN, buildVin } from '../support/buildVehicle.ts';
import { type SignedInClient, START_TIME, startTestServer } from '../support/startTestServer.ts';
import { insertEntitlement } from '../support/userRows.ts';

async function searchVins(client: SignedInClient, vins: string[]) {
  for (const vin of vins) await client.post('/search').send({ vin }).expect(200);
}

async function listRecentVins(client: SignedInClient) {
  return (await client.get('/searches')).body.searches.map((search: RecentSearch) => search.vin);
}

test.each([
  { days: 29, isFreeToOpen: true },
  { days: 30, isFreeToOpen: false },
])(
  'lists a $days-day-old search with isFreeToOpen $isFreeToOpen',
  async ({ days, isFreeToOpen }) => {
    const server = await startTestServer();
    const client = server.createSignedInClient();
    await searchVins(client, [ACCORD_VIN]);
    server.advanceClock({ days });

    const response = await client.get('/searches');

    expect(response.body.searches).toEqual([
      { vin: ACCORD_VIN, label: '2003 Honda Accord', searchedAt: START_TIME, isFreeToOpen },
    ]);
  },
);

test('moves a reopened VIN to the top without repeating it', async () => {
  const client = (await startTestServer()).createSignedInClient();

  await searchVins(client, [buildVin(1), buildVin(2), buildVin(3), buildVin(2)]);

  expect(await listRecentVins(client)).toEqual([buildVin(2), buildVin(3), buildVin(1)]);
});

test('lists only the newest 20 VINs', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  insertEntitlement(server, client.userId);
  const vins = Array.from({ length: 21 }, (_, index) => buildVin(index));

  await searchVins(client, vins);

  expect(await listRecentVins(client)).toEqual(vins.slice(1).reverse());
});

test("hides a VIN from this user's list only", async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  const otherClient = server.createSignedInClient();
  await searchVins(client, [ACCORD_VIN]);
  await searchVins(otherClient, [ACCORD_VIN]);

  await client.delete(`/searches?vin=${ACCORD_VIN}`).expect(204);

  expect(await listRecentVins(client)).toEqual([]);
  expect(await listRecentVins(otherClient)).toEqual([ACCORD_VIN]);
});

test('keeps the charge and the access of a hidden VIN', async () => {
  const client = (await startTestServer()).createSignedInClient();
  await searchVins(client, [ACCORD_VIN]);

  await client.delete(`/searches?vin=${ACCORD_VIN}`);

  expect((await client.get('/profile')).body.freeSearchesUsed).toBe(1);
  expect((await client.get(`/report/${ACCORD_VIN}`)).status).toBe(200);
});
