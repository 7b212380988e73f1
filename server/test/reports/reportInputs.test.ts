import { expect, test } from 'vitest';
import { reportInputs } from '../../src/database/appSchema/reports.ts';
import { EMPTY_REPORT_INPUTS } from '../../src/reports/reportInputsSchema.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import {
  type SignedInClient,
  startTestServer,
  type TestServer,
} from '../support/startTestServer.ts';

const INPUTS_PATH = `/report/${ACCORD_VIN}/inputs`;

async function createClientWithReport(server: TestServer) {
  const client = server.createSignedInClient();
  await client.post('/search').send({ vin: ACCORD_VIN });
  return client;
}

async function getInputs(client: SignedInClient) {
  return (await client.get(`/report/${ACCORD_VIN}`)).body.inputs;
}

test('keeps the keys that a patch omits', async () => {
  const client = await createClientWithReport(await startTestServer());
  await client.patch(INPUTS_PATH).send({ mileage: 84_000 });

  const response = await client.patch(INPUTS_PATH).send({ askingPrice: 6500 });

  expect(response.body).toEqual({ ...EMPTY_REPORT_INPUTS, mileage: 84_000, askingPrice: 6500 });
});

test('clears a key that is patched to null', async () => {
  const client = await createClientWithReport(await startTestServer());
  await client.patch(INPUTS_PATH).send({ mileage: 84_000, notes: 'New tires' });

  await client.patch(INPUTS_PATH).send({ mileage: null });

  expect(await getInputs(client)).toMatchObject({ mileage: null, notes: 'New tires' });
});

test('reads keys that a stored document lacks as null', async () => {
  const server = await startTestServer();
  const client = await createClientWithReport(server);

  server.appDatabase
    .insert(reportInputs)
    .values({ userId: client.userId, vin: ACCORD_VIN, document: { mileage: 5 } })
    .run();

  expect(await getInputs(client)).toMatchObject({ mileage: 5, notes: null });
});

test("does not show one user's inputs to another", async () => {
  const server = await startTestServer();
  const client = await createClientWithReport(server);
  const otherClient = await createClientWithReport(server);

  await client.patch(INPUTS_PATH).send({ notes: 'Offer 6,000' }).expect(200);

  expect(await getInputs(otherClient)).toEqual(EMPTY_REPORT_INPUTS);
});

test.each([
  ['mileage', -1],
  ['mileage', 1_000_000],
  ['askingPrice', 0.5],
  ['inServiceDate', '2020-02-30'],
  ['paint', { code: null, name: null, hex: 'red' }],
  ['notes', 'x'.repeat(4001)],
  ['unknownKey', 1],
])('refuses the whole patch when %s is invalid (%#)', async (key, value) => {
  const client = await createClientWithReport(await startTestServer());

  const response = await client.patch(INPUTS_PATH).send({ epaConfigurationId: 1, [key]: value });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(key) });
  expect(await getInputs(client)).toEqual(EMPTY_REPORT_INPUTS);
});
