import { beforeEach, expect, test } from 'vitest';
import { MAX_SAVED_REPORTS } from '../../src/saved/savedSchemas.ts';
import {
  type SignedInClient,
  START_TIME,
  startTestServer,
  type TestServer,
} from '../support/startTestServer.ts';
import { insertSavedReport } from '../support/userRows.ts';

const VIN = '1HGCM82633A004352';
const OTHER_VIN = '1HGCV1F39KA012345';

let server: TestServer;
let client: SignedInClient;

beforeEach(async () => {
  server = await startTestServer();
  client = server.createSignedInClient();
  await client.post('/search').send({ vin: VIN });
});

function saveReport(label?: string) {
  return client.post('/saved').send({ vin: VIN, label });
}

async function listSavedReports(listingClient = client) {
  return (await listingClient.get('/saved')).body.savedReports;
}

function insertSavedReports(count: number) {
  for (let index = 0; index < count; index++) {
    insertSavedReport(server, client.userId, String(index).padStart(17, '0'));
  }
}

test("labels a saved report with the vehicle's name by default", async () => {
  await saveReport();

  expect(await listSavedReports()).toEqual([
    { id: expect.any(String), vin: VIN, label: '2003 Honda Accord', createdAt: START_TIME },
  ]);
});

test('lists the newest report first', async () => {
  insertSavedReport(server, client.userId, OTHER_VIN);
  server.advanceClock({ minutes: 1 });
  await saveReport();

  expect(await listSavedReports()).toMatchObject([{ vin: VIN }, { vin: OTHER_VIN }]);
});

test('changes only the label of a report that is already saved', async () => {
  const { body: original } = await saveReport();
  server.advanceClock({ minutes: 1 });

  await saveReport('Blue one');

  expect(await listSavedReports()).toEqual([{ ...original, label: 'Blue one' }]);
});

test.each([
  [undefined, 'Blue one'],
  ['  ', '2003 Honda Accord'],
  [' Red\n one ', 'Red one'],
])('replaces the label "Blue one", given %j, with %j', async (label, expectedLabel) => {
  await saveReport('Blue one');

  expect((await saveReport(label)).body.label).toBe(expectedLabel);
});

test('returns 400 for a label over 60 characters', async () => {
  expect((await saveReport('x'.repeat(61))).status).toBe(400);
});

test('returns 402 for a VIN that the user has not searched', async () => {
  expect((await client.post('/saved').send({ vin: OTHER_VIN })).status).toBe(402);
});

test('returns savedLimitReached past MAX_SAVED_REPORTS', async () => {
  insertSavedReports(MAX_SAVED_REPORTS);

  expect((await saveReport()).body).toMatchObject({ status: 409, code: 'savedLimitReached' });
});

test('changes a label at MAX_SAVED_REPORTS', async () => {
  insertSavedReports(MAX_SAVED_REPORTS - 1);
  await saveReport();

  expect((await saveReport('Blue one')).status).toBe(200);
});

test('deletes a saved report', async () => {
  await saveReport();

  await client.delete(`/saved?vin=${VIN}`);

  expect(await listSavedReports()).toEqual([]);
});

test('returns 204 for the deletion of a VIN that is not saved', async () => {
  expect((await client.delete(`/saved?vin=${VIN}`)).status).toBe(204);
});

test("does not list another user's report", async () => {
  await saveReport();

  expect(await listSavedReports(server.createSignedInClient())).toEqual([]);
});

test("does not delete another user's report", async () => {
  await saveReport();

  await server.createSignedInClient().delete(`/saved?vin=${VIN}`);

  expect(await listSavedReports()).toHaveLength(1);
});
