import { expect, test, vi } from 'vitest';
import { runImport } from '../../src/imports/runImport.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';

const LONG_TEXT = vi.hoisted(() => 'Café '.repeat(500));

vi.mock('../../src/reports/sections.ts', async () => {
  const { z } = await import('zod');
  const { defineSection } = await import('../../src/reports/defineSection.ts');
  const counterSection = defineSection({
    name: 'counter',
    dataSchema: z.object({ readCount: z.int(), text: z.string() }),
    createReader() {
      let readCount = 0;
      return () => {
        readCount += 1;
        const data = { readCount, text: LONG_TEXT };
        return { status: 'available', source: 'Test', asOf: '2026-01-01', data };
      };
    },
  });
  return { SECTIONS: [counterSection] };
});

const OTHER_VIN = '1HGCV1F39KA012345';
const SECTION_PATH = `/report/${ACCORD_VIN}/counter`;

async function startWithCachedSection() {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  await client.post('/search').send({ vin: ACCORD_VIN });
  await client.post('/search').send({ vin: OTHER_VIN });
  await client.get(SECTION_PATH);
  return { server, client };
}

test('serves a repeated request from the cache', async () => {
  const { client } = await startWithCachedSection();

  expect((await client.get(SECTION_PATH)).body.data.readCount).toBe(1);
});

test.each([
  ['VIN', `/report/${OTHER_VIN}/counter`],
  ['ZIP code', `${SECTION_PATH}?zip=10001`],
  ['mileage', `${SECTION_PATH}?mileage=0`],
])('reads the section again for another %s', async (_parameter, path) => {
  const { client } = await startWithCachedSection();

  expect((await client.get(path)).body.data.readCount).toBe(2);
});

test('reads the section again after a minute', async () => {
  const { server, client } = await startWithCachedSection();

  server.advanceClock({ seconds: 61 });

  expect((await client.get(SECTION_PATH)).body.data.readCount).toBe(2);
});

test('reads the section again after an import', async () => {
  const { server, client } = await startWithCachedSection();

  await runImport(server.catalog, {
    source: { key: 'recalls', label: 'Recalls', isSample: false },
    writeRows: () => ({ rowCount: 1 }),
  });

  expect((await client.get(SECTION_PATH)).body.data.readCount).toBe(2);
});

test('returns 402 for a cached section to a user without access', async () => {
  const { server } = await startWithCachedSection();

  expect((await server.createSignedInClient().get(SECTION_PATH)).status).toBe(402);
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding "%s" with Content-Encoding %s', async (accepted, expected) => {
  const { client } = await startWithCachedSection();

  const response = await client.get(SECTION_PATH).set('Accept-Encoding', accepted);

  expect(response.headers['content-encoding']).toBe(expected);
  expect(response.body.data.text).toBe(LONG_TEXT);
});
