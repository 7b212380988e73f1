import { describe, expect, test } from 'vitest';
import {
  GMAIL_ADDRESS,
  type IdentityServer,
  startIdentityServer,
} from '../support/startIdentityServer.ts';
import { EMAIL, requestMagicLink, verifyCredentials } from './magicLinkRequests.ts';

async function signInByEmail(server: IdentityServer, email: string) {
  const { token } = await requestMagicLink(server, email);
  return verifyCredentials(server, { token });
}

describe.each([
  ['a Gmail address', 'google', { email: 'Dana@Gmail.com' }],
  ['a Google Workspace address', 'google', { email: EMAIL, hd: 'example.com' }],
  ['an address that Apple verified', 'apple', { email: EMAIL }],
] as const)('%s', (_description, provider, claims) => {
  test('reaches the account that a magic link created', async () => {
    const server = await startIdentityServer();
    const { id } = (await signInByEmail(server, claims.email)).body.profile;

    const response = await server.signInWith(provider, claims);

    expect(response.body.profile).toMatchObject({ id, authProvider: provider });
  });

  test('creates an account that a magic link reaches', async () => {
    const server = await startIdentityServer();
    const { id } = (await server.signInWith(provider, claims)).body.profile;

    expect((await signInByEmail(server, claims.email)).body.profile.id).toBe(id);
  });
});

describe.each([
  ['an unverified Gmail address', 'google', { email: GMAIL_ADDRESS, email_verified: false }],
  ['an address that Google does not host', 'google', { email: EMAIL }],
  [
    'an Apple address with email_verified "false"',
    'apple',
    { email: EMAIL, email_verified: 'false' },
  ],
  ['an Apple address without email_verified', 'apple', { email: EMAIL, email_verified: undefined }],
] as const)('%s', (_description, provider, claims) => {
  test("does not reach the account of the address's owner", async () => {
    const server = await startIdentityServer();
    const { id } = (await signInByEmail(server, claims.email)).body.profile;

    expect((await server.signInWith(provider, claims)).body.profile.id).not.toBe(id);
  });

  test("does not capture the owner's later sign-in", async () => {
    const server = await startIdentityServer();
    const { id } = (await server.signInWith(provider, claims)).body.profile;

    expect((await signInByEmail(server, claims.email)).body.profile.id).not.toBe(id);
  });
});

test('Google and Apple reach one account through the same address', async () => {
  const server = await startIdentityServer();
  const { id } = (await server.signInWith('google')).body.profile;

  expect((await server.signInWith('apple')).body.profile.id).toBe(id);
});

test("a subject keeps its account when its address changes to another user's", async () => {
  const server = await startIdentityServer();
  const { email } = server.createSignedInClient();
  const { id } = (await server.signInWith('apple')).body.profile;

  expect((await server.signInWith('apple', { email })).body.profile.id).toBe(id);
});

test('creates an account for an Apple token without an address', async () => {
  const server = await startIdentityServer();

  expect((await server.signInWith('apple', { email: undefined })).body.profile.email).toBeNull();
});
