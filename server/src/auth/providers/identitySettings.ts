import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { listSchema, parseSettings, privateKeyPathSchema } from '../../configuration.ts';

/** Per request. An Apple sign-in makes two in a row, within the app's 15 s timeout. */
export const PROVIDER_TIMEOUT_MS = 4000;

export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export interface GoogleSettings {
  jwksUrl: string;
  clientIds: string[];
}

export interface AppleSettings {
  baseUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The client ID of the web flow. Without it, Apple sign-in works on iOS only. */
  servicesId?: string;
}

/** An absent member disables its provider or its platform's app links. */
export interface IdentitySettings {
  google?: GoogleSettings;
  apple?: AppleSettings;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
}

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'expected 32 colon-separated hexadecimal bytes');

export const identitySettingsSchema = z
  .object({
    GOOGLE_CLIENT_IDS: listSchema.pipe(z.array(z.string().min(1))).optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_PATH: privateKeyPathSchema.optional(),
    APPLE_SERVICES_ID: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  })
  .refine(
    ({ APPLE_TEAM_ID, APPLE_SIGN_IN_KEY_ID, APPLE_SIGN_IN_KEY_PATH, APPLE_SERVICES_ID }) =>
      !(APPLE_SIGN_IN_KEY_ID || APPLE_SIGN_IN_KEY_PATH || APPLE_SERVICES_ID) ||
      (APPLE_TEAM_ID && APPLE_SIGN_IN_KEY_ID && APPLE_SIGN_IN_KEY_PATH),
    'Apple sign-in requires APPLE_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_KEY_PATH',
  );

function readAppleSettings(
  settings: z.infer<typeof identitySettingsSchema>,
): AppleSettings | undefined {
  const {
    APPLE_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_KEY_PATH: keyPath,
  } = settings;
  if (!teamId || !keyId || !keyPath) return undefined;
  return {
    baseUrl: 'https://appleid.apple.com',
    teamId,
    keyId,
    privateKey: createPrivateKey(readFileSync(keyPath)),
    servicesId: settings.APPLE_SERVICES_ID,
  };
}

/** Apart from `parseConfiguration`, because `delete-user` needs these settings and no others. */
export function readIdentitySettings(environment: NodeJS.ProcessEnv): IdentitySettings {
  const settings = parseSettings(identitySettingsSchema, environment);
  const clientIds = settings.GOOGLE_CLIENT_IDS;
  return {
    google: clientIds && { jwksUrl: GOOGLE_JWKS_URL, clientIds },
    apple: readAppleSettings(settings),
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}
