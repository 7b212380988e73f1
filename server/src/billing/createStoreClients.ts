import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { GOOGLE_JWKS_URL } from '../auth/providers/identitySettings.ts';
import { getSystemTime } from '../clock.ts';
import type { Configuration } from '../configuration.ts';
import { createAppStoreClient } from './appStoreClient.ts';
import { createGooglePlayClient } from './googlePlayClient.ts';
import type { StoreClient, StoreClients } from './storeClient.ts';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

type StoreConfiguration = Pick<Configuration, 'PUBLIC_URL'> & Partial<Configuration>;

function configureAppStore({
  APP_STORE_APP_ID: appAppleId,
  APP_STORE_ROOT_CERTIFICATE_PATHS: certificatePaths,
}: StoreConfiguration): StoreClient | undefined {
  if (!appAppleId || !certificatePaths) return undefined;
  const rootCertificates = certificatePaths.map(path => readFileSync(path));
  return createAppStoreClient({ appAppleId, rootCertificates, enableOnlineChecks: true });
}

function configureGooglePlay({
  GOOGLE_PLAY_KEY_PATH: keyPath,
  GOOGLE_PLAY_PUSH_ACCOUNT: serviceAccountEmail,
  PUBLIC_URL: publicUrl,
}: StoreConfiguration): StoreClient | undefined {
  if (!keyPath || !serviceAccountEmail) return undefined;
  // Unlike GoogleAuth, JWT uses only the given key and never looks for default credentials.
  const serviceAccount = new JWT({ scopes: PLAY_API_SCOPE });
  serviceAccount.fromJSON(JSON.parse(readFileSync(keyPath, 'utf8')));

  async function getAccessToken(): Promise<string> {
    const { token } = await serviceAccount.getAccessToken();
    if (!token) throw new Error('Google issued no access token for GOOGLE_PLAY_KEY_PATH');
    return token;
  }

  const push = {
    audience: `${publicUrl}/notifications/google-play`,
    serviceAccountEmail,
    jwksUrl: GOOGLE_JWKS_URL,
  };
  return createGooglePlayClient({ apiUrl: PLAY_API_URL, getAccessToken, push }, getSystemTime);
}

/** Reads the key and certificate files at once, so that a wrong path stops start-up. */
export function createStoreClients(configuration: StoreConfiguration): StoreClients {
  return {
    appStore: configureAppStore(configuration),
    googlePlay: configureGooglePlay(configuration),
  };
}
