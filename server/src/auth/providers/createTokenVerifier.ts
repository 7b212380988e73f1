import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import { ProblemError } from '../../http/problems.ts';
import { emailSchema } from '../authSchemas.ts';
import { PROVIDER_TIMEOUT_MS } from './identitySettings.ts';

const claimsSchema = z
  .object({
    sub: z.string().min(1),
    aud: z.string(),
    nonce: z.string().optional(),
    email: emailSchema.nullable().catch(null),
    // Apple sends either a boolean or its string form.
    email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
    hd: z.string().optional(),
  })
  .transform(claims => ({
    subject: claims.sub,
    clientId: claims.aud,
    nonce: claims.nonce,
    verifiedEmail: claims.email_verified ? claims.email : null,
    hostedDomain: claims.hd,
  }));

export type IdentityClaims = z.infer<typeof claimsSchema>;

/** Throws `identityRejected` for an invalid token and `providerUnavailable` for a JWKS failure. */
export type TokenVerifier = (
  identityToken: string,
  expectedNonce: string | undefined,
) => Promise<IdentityClaims>;

interface VerifierOptions {
  jwksUrl: string;
  issuer: string[];
  audience: string[];
  clock: Clock;
}

function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const getKey = createRemoteJWKSet(new URL(jwksUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });
  return (header, token) =>
    getKey(header, token).catch((cause: unknown) => {
      const isTokenInvalid =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenInvalid ? cause : new ProblemError('providerUnavailable', { cause });
    });
}

export function createTokenVerifier({
  jwksUrl,
  issuer,
  audience,
  clock,
}: VerifierOptions): TokenVerifier {
  const getKey = createKeyResolver(jwksUrl);
  return async (identityToken, expectedNonce) => {
    const { payload } = await jwtVerify(identityToken, getKey, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
      currentDate: clock(),
    }).catch((cause: unknown) => {
      throw cause instanceof errors.JOSEError
        ? new ProblemError('identityRejected', { detail: cause.message })
        : cause;
    });

    const claims = claimsSchema.safeParse(payload).data;
    if (!claims || claims.nonce !== expectedNonce) {
      throw new ProblemError('identityRejected', { detail: 'unexpected sub, aud or nonce claim' });
    }
    return claims;
  };
}
