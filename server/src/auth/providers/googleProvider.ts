import type { Clock } from '../../clock.ts';
import {
  createTokenVerifier,
  type IdentityClaims,
  type TokenVerifier,
} from './createTokenVerifier.ts';
import type { GoogleSettings } from './identitySettings.ts';

export function createGoogleVerifier(settings: GoogleSettings, clock: Clock): TokenVerifier {
  return createTokenVerifier({
    jwksUrl: settings.jwksUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: settings.clientIds,
    clock,
  });
}

/** Google verifies an address that it does not host only once, and its owner can change later. */
export function isEmailHostedByGoogle({ verifiedEmail, hostedDomain }: IdentityClaims): boolean {
  return Boolean(hostedDomain || verifiedEmail?.endsWith('@gmail.com'));
}
