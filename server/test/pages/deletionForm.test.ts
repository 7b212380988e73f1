import { expect, test, vi } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.ts';
import { requestMagicLink } from '../auth/magicLinkRequests.ts';
import { startTestServer, type TestServer } from '../support/startTestServer.ts';

function submitEmail(server: TestServer, email: string) {
  return server.anonymousClient.post('/delete-account').type('form').send({ email });
}

function confirmDeletion(server: TestServer, token: string | null) {
  return server.anonymousClient.post('/delete-account/confirm').type('form').send({ token });
}

async function requestDeletion() {
  const server = await startTestServer();
  const client = server.createSignedInClient();
  await submitEmail(server, ` ${client.email.toUpperCase()} `).expect(200);
  const link = await vi.waitUntil(() => server.mailbox.findLatestEmail(client.email)?.link, 10_000);
  return { server, client, token: new URL(link).searchParams.get('token') };
}

test('deletes the account when the emailed link is confirmed', async () => {
  const { server, client, token } = await requestDeletion();

  await confirmDeletion(server, token).expect(200);

  expect(server.services.users.findUserById(client.userId)).toBeUndefined();
});

test('deletes nothing when the link is only opened', async () => {
  const { server, client, token } = await requestDeletion();

  await server.anonymousClient.get('/delete-account/confirm').query({ token }).expect(200);

  expect((await client.get('/profile')).status).toBe(200);
});

test('refuses a link older than 15 minutes', async () => {
  const { server, token } = await requestDeletion();

  server.advanceClock({ minutes: 16 });

  expect((await confirmDeletion(server, token)).status).toBe(400);
});

test('refuses a sign-in token', async () => {
  const server = await startTestServer();
  const { token } = await requestMagicLink(server, server.createSignedInClient().email);

  expect((await confirmDeletion(server, token)).status).toBe(400);
});

test('replies identically whether or not the account exists', async () => {
  const server = await startTestServer({ mailer: { sendEmail: vi.fn() } });
  const { text } = await submitEmail(server, 'dana@example.com');

  server.createSignedInClient({ email: 'dana@example.com' });

  expect((await submitEmail(server, 'dana@example.com')).text).toBe(text);
});

test('sends at most emailsPerAddress links', async () => {
  const sendEmail = vi.fn();
  const rateLimits = { ...DEFAULT_RATE_LIMITS, emailsPerAddress: 1 };
  const server = await startTestServer({ mailer: { sendEmail }, rateLimits });
  const { email } = server.createSignedInClient();

  await submitEmail(server, email);
  await submitEmail(server, email);

  expect(sendEmail).toHaveBeenCalledOnce();
});

test('returns an invalid address to the form as text', async () => {
  const { text } = await submitEmail(await startTestServer(), '"><b>').expect(400);

  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});
