import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { APPLE_SERVICES_ID } from '../../dev/identity/createAppleEndpoints.ts';
import {
  GMAIL_ADDRESS,
  type Provider,
  startIdentityServer,
} from '../support/startIdentityServer.ts';
import { START_TIME, startTestServer } from '../support/startTestServer.ts';

const REJECTED = { status: 400, code: 'identityRejected' };
const UNAVAILABLE = { status: 503, code: 'providerUnavailable' };

describe.each<Provider>(['google', 'apple'])('%s', provider => {
  test('exchanges a valid token for a session', async () => {
    const server = await startIdentityServer();

    const { sessionToken } = (await server.signInWith(provider)).body;

    const response = await server.anonymousClient
      .get('/profile')
      .auth(sessionToken, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: GMAIL_ADDRESS, authProvider: provider });
  });

  test.each([
    ['another audience', { aud: 'com.example.other' }],
    ['no audience', { aud: undefined }],
    ['another issuer', { iss: 'https://issuer.test' }],
    ['another nonce', { nonce: 'other' }],
    ['a past expiry', { exp: Date.parse(START_TIME) / 1000 - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const server = await startIdentityServer();

    expect((await server.signInWith(provider, claims)).body).toMatchObject(REJECTED);
  });

  test('refuses a token signed with another key', async () => {
    const server = await startIdentityServer();
    const otherServer = await startIdentityServer(await generateKeyPair('RS256'));

    const response = await server.postCredentials(
      provider,
      await otherServer.issueCredentials(provider),
    );

    expect(response.body).toMatchObject({ ...REJECTED, detail: 'signature verification failed' });
  });

  test.each([
    ['an unsigned', (token: string) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['a truncated', (token: string) => token.slice(0, 40)],
  ])('refuses %s token', async (_description, alterToken) => {
    const server = await startIdentityServer();
    const credentials = await server.issueCredentials(provider);
    const identityToken = alterToken(credentials.identityToken);

    const response = await server.postCredentials(provider, { ...credentials, identityToken });

    expect(response.body).toMatchObject(REJECTED);
  });

  test("refuses a token that lacks the request's nonce", async () => {
    const server = await startIdentityServer();
    const credentials = await server.issueCredentials(provider, { nonce: undefined });

    const response = await server.postCredentials(provider, { ...credentials, nonce: 'expected' });

    expect(response.body).toMatchObject(REJECTED);
  });

  test.each(['failing', 'hanging'] as const)('returns 503 while the JWKS is %s', async fault => {
    const server = await startIdentityServer();
    server.issuer.faults.set('/auth/keys', fault);

    expect((await server.signInWith(provider)).body).toMatchObject(UNAVAILABLE);
  });

  test('refuses a valid token when the provider is not configured', async () => {
    const credentials = await (await startIdentityServer()).issueCredentials(provider);
    const { anonymousClient } = await startTestServer({ identity: {} });

    const response = await anonymousClient.post(`/auth/${provider}`).send(credentials);

    expect(response.body).toMatchObject({ status: 503, code: 'providerDisabled' });
  });
});

describe("Apple's authorization code", () => {
  test("is redeemed with a redirect URI for the web flow's Services ID", async () => {
    const server = await startIdentityServer();

    expect((await server.signInWith('apple', { aud: APPLE_SERVICES_ID })).status).toBe(200);
  });

  test('is refused the second time', async () => {
    const server = await startIdentityServer();
    const credentials = await server.issueCredentials('apple');
    await server.postCredentials('apple', credentials).expect(200);

    expect((await server.postCredentials('apple', credentials)).body).toMatchObject(REJECTED);
  });

  test('is refused when it belongs to another subject', async () => {
    const server = await startIdentityServer();
    const credentials = await server.issueCredentials('apple');
    const { authorizationCode } = await server.issuer.issueAppleCredentials({ sub: 'other' });

    const response = await server.postCredentials('apple', { ...credentials, authorizationCode });

    expect(response.body).toMatchObject(REJECTED);
  });

  test.each(['failing', 'hanging'] as const)(
    'gets a 503 while the token endpoint is %s',
    async fault => {
      const server = await startIdentityServer();
      server.issuer.faults.set('/auth/token', fault);

      expect((await server.signInWith('apple')).body).toMatchObject(UNAVAILABLE);
    },
  );
});
