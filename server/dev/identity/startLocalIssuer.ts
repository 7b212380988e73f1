import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { getUnixTime } from 'date-fns/getUnixTime';
import express from 'express';
import { exportJWK, type JWTPayload, SignJWT } from 'jose';
import { APPLICATION_ID } from '../../src/billing/products.ts';
import type { AppleCredentials, GoogleCredentials } from '../../src/auth/authSchemas.ts';
import type { IdentitySettings } from '../../src/auth/providers/identitySettings.ts';
import type { Clock } from '../../src/clock.ts';
import { DEFAULT_SIGNING_KEYS } from '../signingKeys.ts';
import {
  APPLE_ISSUER,
  APPLE_SERVICES_ID,
  APPLE_TEAM_ID,
  type AppleEndpoints,
  createAppleEndpoints,
} from './createAppleEndpoints.ts';

const GOOGLE_CLIENT_ID = 'sample.apps.googleusercontent.com';
const KEY_ID = 'local';
const TOKEN_LIFETIME_SECONDS = 600;

export interface LocalIssuer extends Pick<AppleEndpoints, 'activeRefreshTokens'> {
  /** Points the production verifiers at this issuer. */
  settings: IdentitySettings;
  /** Faults by request path. */
  faults: Map<string, 'failing' | 'hanging'>;
  /** `claims` are added to, and override, those of a valid token. */
  issueGoogleCredentials(claims: JWTPayload): Promise<GoogleCredentials>;
  issueAppleCredentials(claims: JWTPayload): Promise<AppleCredentials>;
  close(): void;
}

/** Starts a stand-in for Google and Apple on an ephemeral loopback port. */
export async function startLocalIssuer(
  clock: Clock,
  signingKeys = DEFAULT_SIGNING_KEYS,
): Promise<LocalIssuer> {
  const keySet = { keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: KEY_ID }] };
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apple = createAppleEndpoints(clientKeys.publicKey, clock);
  const faults: LocalIssuer['faults'] = new Map();

  const server = express()
    .use((request, response, next) => {
      const fault = faults.get(request.path);
      if (fault === 'failing') response.sendStatus(500);
      else if (fault !== 'hanging') next();
    })
    .get('/auth/keys', (_request, response) => response.json(keySet))
    .use(apple.router)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function signToken(claims: JWTPayload): Promise<string> {
    const issuedAt = getUnixTime(clock());
    return new SignJWT({ iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signingKeys.privateKey);
  }

  return {
    settings: {
      google: { jwksUrl: `${baseUrl}/auth/keys`, clientIds: [GOOGLE_CLIENT_ID] },
      apple: {
        baseUrl,
        teamId: APPLE_TEAM_ID,
        keyId: KEY_ID,
        privateKey: clientKeys.privateKey,
        servicesId: APPLE_SERVICES_ID,
      },
    },
    faults,
    activeRefreshTokens: apple.activeRefreshTokens,

    async issueGoogleCredentials(claims) {
      const identityToken = await signToken({
        iss: 'https://accounts.google.com',
        aud: GOOGLE_CLIENT_ID,
        email_verified: true,
        ...claims,
      });
      return { identityToken };
    },

    async issueAppleCredentials(claims) {
      const nonce = randomUUID();
      const identityToken = await signToken({
        iss: APPLE_ISSUER,
        aud: APPLICATION_ID,
        email_verified: 'true',
        nonce: hash('sha256', nonce),
        ...claims,
      });
      return {
        identityToken,
        nonce,
        authorizationCode: apple.createAuthorizationCode(identityToken),
      };
    },

    close: () => server.close().closeAllConnections(),
  };
}
