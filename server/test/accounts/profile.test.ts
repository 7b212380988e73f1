import { expect, test } from 'vitest';
import { START_TIME, startTestServer } from '../support/startTestServer.ts';
import { insertEntitlement } from '../support/userRows.ts';

test('stores the ZIP and returns its city and state', async () => {
  const client = (await startTestServer()).createSignedInClient();

  const response = await client.patch('/profile').send({ zip: '02108' });

  expect(response.body).toMatchObject({ zip: '02108', location: { city: 'Boston', state: 'MA' } });
  expect((await client.get('/profile')).body).toEqual(response.body);
});

test.each([
  { zip: '00000', status: 422, code: 'zipNotAssigned' },
  { zip: '3030', status: 400, code: 'invalidRequest' },
])('refuses the ZIP $zip with $code', async ({ zip, status, code }) => {
  const client = (await startTestServer()).createSignedInClient({ zip: '30301' });

  const response = await client.patch('/profile').send({ zip });

  expect(response.body).toMatchObject({ status, code });
  expect((await client.get('/profile')).body.zip).toBe('30301');
});

test('returns the free tier once the entitlement has expired', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();

  insertEntitlement(server, client.userId, { expiresAt: START_TIME });

  expect((await client.get('/profile')).body).toMatchObject({ tier: 'free', entitlement: null });
});

test('takes the tier from the entitlement that lasts longest', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  insertEntitlement(server, client.userId, {
    tier: 'tier1',
    expiresAt: '2026-07-01T00:00:00.000Z',
  });
  insertEntitlement(server, client.userId, { tier: 'tier2', expiresAt: null });

  const response = await client.get('/profile');

  expect(response.body).toMatchObject({ tier: 'tier2', entitlement: { expiresAt: null } });
});
