import type { TestServer } from '../support/startTestServer.ts';

export const EMAIL = 'dana@example.com';

/** Requests a sign-in email and returns what the SMTP server received. */
export async function requestMagicLink(server: TestServer, email = EMAIL) {
  await server.anonymousClient.post('/auth/magic').send({ email }).expect(204);
  const { link, code, html } = server.mailbox.findLatestEmail() ?? {};
  if (!link || !code) throw new Error(`No sign-in email was received for ${email}`);
  return { link, code, html, token: new URL(link).searchParams.get('token') ?? '' };
}

export function verifyCredentials(server: TestServer, credentials: object) {
  return server.anonymousClient.post('/auth/verify').send(credentials);
}
