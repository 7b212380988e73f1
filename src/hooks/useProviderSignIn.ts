import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { ApiError } from '../services/api/ApiError';
import { createApiClient } from '../services/api/createApiClient';
import type { Session } from '../services/api/generated/schema';
import type { IdentityProvider } from '../services/identity/Identity';
import type { Services } from '../services/Services';

/** Resolves to null if the user cancels. */
async function requestSession(
  { apiUrl, identity }: Services,
  provider: IdentityProvider,
): Promise<Session | null> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');

  const api = createApiClient(apiUrl);
  if (provider === 'apple') {
    const body = await identity.requestAppleCredentials();
    return body && api.post('/auth/apple', { body });
  }
  const body = await identity.requestGoogleCredentials();
  return body && api.post('/auth/google', { body });
}

export function useProviderSignIn(): UseMutationResult<
  'signedIn' | 'canceled',
  Error,
  IdentityProvider
> {
  const services = useServices();
  const { startSession } = useSession();
  return useMutation({
    async mutationFn(provider) {
      const session = await requestSession(services, provider);
      if (!session) return 'canceled';
      await startSession(session);
      return 'signedIn';
    },
  });
}
