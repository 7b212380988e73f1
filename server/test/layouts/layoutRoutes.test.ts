import { beforeEach, expect, test } from 'vitest';
import {
  type SignedInClient,
  startTestServer,
  type TestServer,
} from '../support/startTestServer.ts';

const LAYOUT = { order: ['safety', 'recalls'], hidden: ['recalls'] };

let server: TestServer;
let client: SignedInClient;

beforeEach(async () => {
  server = await startTestServer();
  client = server.createSignedInClient();
  await client.put('/layout').send(LAYOUT);
});

test('returns empty lists to a user who has stored no layout', async () => {
  const response = await server.createSignedInClient().get('/layout');

  expect(response.body).toEqual({ order: [], hidden: [] });
});

test('returns the layout that was stored last', async () => {
  const newLayout = { order: ['recalls', 'safety'], hidden: [] };

  await client.put('/layout').send(newLayout);

  expect((await client.get('/layout')).body).toEqual(newLayout);
});

test.each([
  ['a duplicate key', ['safety', 'safety']],
  ['a key with punctuation', ['<b>']],
  ['101 keys', Array.from({ length: 101 }, (_, index) => `module${index}`)],
])('returns 400 and keeps the stored layout, given %s', async (_, order) => {
  const response = await client.put('/layout').send({ order, hidden: [] });

  expect(response.status).toBe(400);
  expect((await client.get('/layout')).body).toEqual(LAYOUT);
});
