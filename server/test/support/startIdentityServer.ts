import type { GenerateKeyPairResult, JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';
import { startLocalIssuer } from '../../dev/identity/startLocalIssuer.ts';
import { START_TIME, startTestServer } from './startTestServer.ts';

export const GMAIL_ADDRESS = 'dana@gmail.com';
export const SUBJECT = 'subject-of-dana';

export type Provider = 'google' | 'apple';
export type IdentityServer = Awaited<ReturnType<typeof startIdentityServer>>;

/** Starts a test server whose providers are a local issuer. */
export async function startIdentityServer(signingKeys?: GenerateKeyPairResult) {
  const issuer = await startLocalIssuer(() => new Date(START_TIME), signingKeys);
  onTestFinished(issuer.close);
  const server = await startTestServer({ identity: issuer.settings });

  function issueCredentials(provider: Provider, overrides: JWTPayload = {}) {
    const claims = { sub: SUBJECT, email: GMAIL_ADDRESS, ...overrides };
    return provider === 'google'
      ? issuer.issueGoogleCredentials(claims)
      : issuer.issueAppleCredentials(claims);
  }

  function postCredentials(provider: Provider, credentials: object) {
    return server.anonymousClient.post(`/auth/${provider}`).send(credentials);
  }

  async function signInWith(provider: Provider, overrides?: JWTPayload) {
    return postCredentials(provider, await issueCredentials(provider, overrides));
  }

  return { ...server, issuer, issueCredentials, postCredentials, signInWith };
}
