import { addMinutes } from 'date-fns/addMinutes';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { APPLICATION_ID } from '../../billing/products.ts';
import type { Clock } from '../../clock.ts';
import { ProblemError } from '../../http/problems.ts';
import type { AppleToken } from '../appleTokenStore.ts';
import type { AppleCredentials } from '../authSchemas.ts';
import { hashSecret } from '../secrets.ts';
import { createTokenVerifier, type IdentityClaims } from './createTokenVerifier.ts';
import { type AppleSettings, PROVIDER_TIMEOUT_MS } from './identitySettings.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';

/** The redirect URI of the web flow that Android uses. */
export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.jwt() });

export interface AppleProvider {
  /** Verifies the identity token, then redeems the single-use authorization code. */
  verifyCredentials(
    credentials: AppleCredentials,
    redirectUri: string,
  ): Promise<IdentityClaims & AppleToken>;
  revokeToken(token: AppleToken): Promise<void>;
}

export function createAppleProvider(settings: AppleSettings, clock: Clock): AppleProvider {
  const { baseUrl, teamId, keyId, privateKey, servicesId } = settings;
  const verifyToken = createTokenVerifier({
    jwksUrl: `${baseUrl}/auth/keys`,
    issuer: [APPLE_ISSUER],
    audience: servicesId ? [APPLICATION_ID, servicesId] : [APPLICATION_ID],
    clock,
  });

  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(clock())
      .setExpirationTime(addMinutes(clock(), 5))
      .sign(privateKey);
    return fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
  }

  /** Returns the refresh token, or null if `code` is expired, used or another user's. */
  async function redeemCode(
    code: string,
    { clientId, subject }: IdentityClaims,
    redirectUri: string,
  ): Promise<string | null> {
    const response = await postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
      ...(clientId === servicesId && { redirect_uri: redirectUri }),
    });
    if (!response.ok) {
      const errorBody = await response.text();
      if (errorBody.includes('"invalid_grant"')) return null;
      throw new Error(`/auth/token returned status ${response.status}: ${errorBody}`);
    }
    const grant = grantSchema.parse(await response.json());
    return decodeJwt(grant.id_token).sub === subject ? grant.refresh_token : null;
  }

  return {
    async verifyCredentials({ identityToken, authorizationCode, nonce }, redirectUri) {
      // The native library sends Apple the nonce's SHA-256 digest.
      const claims = await verifyToken(identityToken, hashSecret(nonce));
      const refreshToken = await redeemCode(authorizationCode, claims, redirectUri).catch(
        (cause: unknown) => {
          throw new ProblemError('providerUnavailable', { cause });
        },
      );
      if (refreshToken === null) {
        throw new ProblemError('identityRejected', { detail: 'authorizationCode is not valid' });
      }
      return { ...claims, refreshToken };
    },

    async revokeToken({ clientId, refreshToken }) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      const response = await postForm('/auth/revoke', clientId, fields);
      if (!response.ok) throw new Error(`/auth/revoke returned status ${response.status}`);
    },
  };
}
