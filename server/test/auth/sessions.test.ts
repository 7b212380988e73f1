import { expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.ts';

test('returns 401 without a session, before validating the request', async () => {
  const { anonymousClient } = await startTestServer();

  const response = await anonymousClient.post('/search').send({});

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

test("revokes only the request's session on sign-out", async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  const otherToken = server.services.sessions.createSession(client.userId);

  await client.post('/auth/sign-out').expect(204);

  expect((await client.get('/profile')).status).toBe(401);
  await server.anonymousClient.get('/profile').auth(otherToken, { type: 'bearer' }).expect(200);
});

test('refuses a session older than a year', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient();

  server.advanceClock({ days: 366 });

  expect((await client.get('/profile')).status).toBe(401);
});
