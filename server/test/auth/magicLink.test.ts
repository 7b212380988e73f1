import { expect, test } from 'vitest';
import { magicLinks, sessions } from '../../src/database/appSchema/auth.ts';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { EMAIL, requestMagicLink, verifyCredentials } from './magicLinkRequests.ts';

test('emails an HTTPS link and a code in both the text and the HTML part', async () => {
  const { link, token, code, html } = await requestMagicLink(await startTestServer());

  expect(link).toBe(`https://lotlight.test/auth/open?token=${token}`);
  expect(html).toContain(`href="${link}"`);
  expect(html).toContain(code);
});

test('exchanges the token for a session of a new free account', async () => {
  const server = await startTestServer();
  const { token } = await requestMagicLink(server);

  const { body } = await verifyCredentials(server, { token });

  expect(body.profile).toMatchObject({ email: EMAIL, zip: null, tier: 'free', freeSearchLimit: 3 });
  await server.anonymousClient
    .get('/profile')
    .auth(body.sessionToken, { type: 'bearer' })
    .expect(200, body.profile);
});

test('reaches the existing account whatever the case and padding of the address', async () => {
  const server = await startTestServer();
  const { userId } = server.createSignedInClient({ email: EMAIL });
  const { token } = await requestMagicLink(server, ' Dana@Example.COM ');

  const response = await verifyCredentials(server, { token });

  expect(response.body.profile.id).toBe(userId);
});

test('refuses the token and the code once either was used', async () => {
  const server = await startTestServer();
  const { token, code } = await requestMagicLink(server);

  await verifyCredentials(server, { token }).expect(200);

  expect((await verifyCredentials(server, { token })).body.code).toBe('linkExpired');
  expect((await verifyCredentials(server, { email: EMAIL, code })).body.code).toBe('linkExpired');
});

test('refuses the token and the code after 15 minutes', async () => {
  const server = await startTestServer();
  const { token, code } = await requestMagicLink(server);

  server.advanceClock({ minutes: 15 });

  expect((await verifyCredentials(server, { token })).body.code).toBe('linkExpired');
  expect((await verifyCredentials(server, { email: EMAIL, code })).body.code).toBe('linkExpired');
});

test('serves a page that opens the app without consuming the token', async () => {
  const server = await startTestServer();
  const { token } = await requestMagicLink(server);

  const page = await server.anonymousClient.get('/auth/open').query({ token });

  expect(page.text).toContain(`href="lotlight://auth/open?token=${token}"`);
  expect((await verifyCredentials(server, { token })).status).toBe(200);
});

test('stores no token in plain text', async () => {
  const server = await startTestServer();
  const { sessionToken } = server.createSignedInClient();
  const { token } = await requestMagicLink(server);

  expect(JSON.stringify(server.appDatabase.select().from(magicLinks).get())).not.toContain(token);
  expect(JSON.stringify(server.appDatabase.select().from(sessions).get())).not.toContain(
    sessionToken,
  );
});

test('limits the emails to one address without affecting another', async () => {
  const server = await startTestServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, emailsPerAddress: 1 },
  });
  await requestMagicLink(server);

  const response = await server.anonymousClient.post('/auth/magic').send({ email: EMAIL });

  expect(response.body).toMatchObject({ status: 429, code: 'rateLimited' });
  await expect(requestMagicLink(server, 'lee@example.com')).resolves.toHaveProperty('token');
});

test('refuses a list of recipients', async () => {
  const server = await startTestServer();

  const response = await server.anonymousClient
    .post('/auth/magic')
    .send({ email: `${EMAIL}, lee@example.com` });

  expect(response.status).toBe(400);
});

test('returns 503 when the email cannot be sent', async () => {
  const server = await startTestServer({
    mailer: { sendEmail: () => Promise.reject(new Error('ECONNREFUSED')) },
  });

  const response = await server.anonymousClient.post('/auth/magic').send({ email: EMAIL });

  expect(response.body).toMatchObject({ status: 503, code: 'mailUnavailable' });
});
