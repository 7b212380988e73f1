import { expect, test } from 'vitest';
import { ACCORD_VIN, buildVin } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { insertEntitlement, insertSavedReport } from '../support/userRows.ts';

const REPORT_PATH = `/report/${ACCORD_VIN}`;
const ACCESS_DENIED = { status: 402, code: 'reportAccessDenied' };

test('refuses a VIN that only another user has searched and saved', async () => {
  const server = await startTestServer();
  const otherClient = server.createSignedInClient();
  await otherClient.post('/search').send({ vin: ACCORD_VIN });
  insertSavedReport(server, otherClient.userId, ACCORD_VIN);

  const response = await server.createSignedInClient().get(REPORT_PATH);

  expect(response.body).toMatchObject(ACCESS_DENIED);
});

test('refuses inputs for a VIN that was not searched', async () => {
  const client = (await startTestServer()).createSignedInClient();

  const response = await client.patch(`${REPORT_PATH}/inputs`).send({ mileage: 1 });

  expect(response.body).toMatchObject(ACCESS_DENIED);
});

test('refuses a VIN 30 days after its search', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  await client.post('/search').send({ vin: ACCORD_VIN });

  server.advanceClock({ days: 30 });

  expect((await client.get(REPORT_PATH)).body).toMatchObject(ACCESS_DENIED);
});

test('opens a saved report, with its label, after 30 days', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  insertSavedReport(server, client.userId, ACCORD_VIN, 'Blue coupe');

  server.advanceClock({ days: 90 });

  expect((await client.get(REPORT_PATH)).body.savedLabel).toBe('Blue coupe');
});

test('opens any VIN for a subscriber', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();

  insertEntitlement(server, client.userId);

  expect((await client.get(REPORT_PATH)).status).toBe(200);
});

test('keeps only the searched VINs open after a subscription expires', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  insertEntitlement(server, client.userId, { expiresAt: '2026-06-02T12:00:00.000Z' });
  await client.post('/search').send({ vin: ACCORD_VIN });

  server.advanceClock({ days: 2 });

  expect((await client.get(REPORT_PATH)).status).toBe(200);
  expect((await client.get(`/report/${buildVin(1)}`)).body).toMatchObject(ACCESS_DENIED);
});
