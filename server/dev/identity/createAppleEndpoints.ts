import { type KeyObject, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { decodeJwt, jwtVerify } from 'jose';
import type { Clock } from '../../src/clock.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_TEAM_ID = 'SAMPLETEAM';
export const APPLE_SERVICES_ID = 'com.lotlight.web';

export interface AppleEndpoints {
  router: Router;
  /** The client ID of each refresh token that has not been revoked. */
  activeRefreshTokens: Map<string, string>;
  createAuthorizationCode(identityToken: string): string;
}

/** A stand-in for Apple's token and revocation endpoints. `clientKey` verifies client secrets. */
export function createAppleEndpoints(clientKey: KeyObject, clock: Clock): AppleEndpoints {
  const identityTokensByCode = new Map<string, string>();
  const activeRefreshTokens = new Map<string, string>();
  const router = Router();

  router.use(urlencoded(), ({ body }, response, next) => {
    jwtVerify(body.client_secret, clientKey, {
      algorithms: ['ES256'],
      issuer: APPLE_TEAM_ID,
      audience: APPLE_ISSUER,
      subject: body.client_id,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock(),
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
  });

  router.post('/auth/token', ({ body }, response) => {
    const identityToken = identityTokensByCode.get(body.code);
    identityTokensByCode.delete(body.code);
    const isRedirectValid = Boolean(body.redirect_uri) === (body.client_id === APPLE_SERVICES_ID);
    if (!identityToken || decodeJwt(identityToken).aud !== body.client_id || !isRedirectValid) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    activeRefreshTokens.set(refreshToken, body.client_id);
    response.json({ refresh_token: refreshToken, id_token: identityToken });
  });

  router.post('/auth/revoke', ({ body }, response) => {
    if (activeRefreshTokens.get(body.token) === body.client_id) {
      activeRefreshTokens.delete(body.token);
    }
    response.end();
  });

  return {
    router,
    activeRefreshTokens,
    createAuthorizationCode(identityToken) {
      const code = randomUUID();
      identityTokensByCode.set(code, identityToken);
      return code;
    },
  };
}
