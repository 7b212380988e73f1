import { expect, test, vi } from 'vitest';
import { createOpenApiDocument } from '../../src/http/createOpenApiDocument.ts';
import { ROUTES } from '../../src/routes.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';

vi.mock('../../src/reports/sections.ts', async () => {
  const { z } = await import('zod');
  const { defineSection } = await import('../../src/reports/defineSection.ts');
  const echoSection = defineSection({
    name: 'echo',
    dataSchema: z.object({ state: z.string().optional(), mileage: z.int().nullable() }),
    createReader:
      () =>
      ({ location, mileage }) => ({
        status: 'available',
        source: 'Test',
        asOf: '2026-01-01',
        data: { state: location?.state, mileage },
      }),
  });
  const failingSection = defineSection({
    name: 'failing',
    dataSchema: z.object({}),
    createReader: () => () => {
      throw new Error('source is corrupt');
    },
  });
  return { SECTIONS: [echoSection, failingSection] };
});

const ECHO_PATH = `/report/${ACCORD_VIN}/echo`;

async function startWithReport() {
  const server = await startTestServer();
  const client = server.createSignedInClient({ zip: '30301' });
  await client.post('/search').send({ vin: ACCORD_VIN });
  return { server, client };
}

test("defaults to the profile's ZIP and no mileage", async () => {
  const { client } = await startWithReport();

  const response = await client.get(ECHO_PATH);

  expect(response.body.data).toEqual({ state: 'GA', mileage: null });
});

test('passes the zip and mileage of the query to the section', async () => {
  const { client } = await startWithReport();

  const response = await client.get(`${ECHO_PATH}?zip=94103&mileage=42000`);

  expect(response.body.data).toEqual({ state: 'CA', mileage: 42_000 });
});

test.each([
  ['zip=00000', 'zipNotAssigned'],
  ['mileage=', 'invalidRequest'],
  ['mileage=-1', 'invalidRequest'],
])('refuses the query %s with %s', async (query, expectedCode) => {
  const { client } = await startWithReport();

  const response = await client.get(`${ECHO_PATH}?${query}`);

  expect(response.body.code).toBe(expectedCode);
});

test('returns 402 for a VIN that was not searched', async () => {
  const client = (await startTestServer()).createSignedInClient();

  expect((await client.get(ECHO_PATH)).status).toBe(402);
});

test('returns 503 only for the section that throws', async () => {
  const { client } = await startWithReport();

  const response = await client.get(`/report/${ACCORD_VIN}/failing`);

  expect(response.body).toMatchObject({ status: 503, code: 'sectionFailed' });
  expect((await client.get(ECHO_PATH)).status).toBe(200);
});

test('writes nothing while reading a section', async () => {
  const { server, client } = await startWithReport();

  server.appDatabase.$client.pragma('query_only = ON');

  expect((await client.get(ECHO_PATH)).status).toBe(200);
});

test('describes a section with its own OpenAPI path and component', () => {
  const { paths, components } = createOpenApiDocument(ROUTES);

  expect(paths?.['/report/{vin}/echo']?.get?.parameters).toMatchObject([
    { name: 'vin' },
    { name: 'zip', required: false },
    { name: 'mileage', required: false, schema: { type: 'integer' } },
  ]);
  expect(components?.schemas).toHaveProperty('EchoSection');
});
