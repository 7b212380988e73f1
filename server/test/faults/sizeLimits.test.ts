import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';

test('refuses a gzip body that decompresses past 100 KB', async () => {
  const { anonymousClient } = await startTestServer();

  const response = await anonymousClient
    .post('/auth/magic')
    .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
    .serialize(body => body)
    .send(gzipSync(JSON.stringify({ email: 'a'.repeat(10_000_000) })));

  expect(response.body.code).toBe('payloadTooLarge');
});

test('refuses a form over 100 KB', async () => {
  const { anonymousClient } = await startTestServer();

  const response = await anonymousClient
    .post('/delete-account')
    .send(`email=${'a'.repeat(110_000)}`);

  expect(response.status).toBe(413);
});

test('refuses a URL over 16 KB', async () => {
  const { anonymousClient } = await startTestServer();

  expect((await anonymousClient.get(`/health?${'a'.repeat(17_000)}`)).status).toBe(431);
});

test('names a field that exceeds its maxLength', async () => {
  const client = (await startTestServer()).createSignedInClient();

  const response = await client
    .patch(`/report/${ACCORD_VIN}/inputs`)
    .send({ notes: 'a'.repeat(4001) });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('notes') });
});
