import type { Identity, IdentityProvider } from '../src/services/identity/Identity';
import { devApi } from './devApi';
import { devSettings } from './devSettings';

async function requestCredentials<Credentials>(
  provider: IdentityProvider,
): Promise<Credentials | null> {
  const { identityOutcome, identityEmail: email } = devSettings.getState();
  if (identityOutcome === 'cancel') return null;
  if (identityOutcome === 'fail') throw new Error('identityOutcome is "fail"');
  return (await devApi.post<Credentials>('/identity', { provider, email })).data;
}

/** Gets signed tokens from the dev server's local issuer. */
export const fakeIdentity: Identity = {
  requestAppleCredentials: () => requestCredentials('apple'),
  requestGoogleCredentials: () => requestCredentials('google'),
};
