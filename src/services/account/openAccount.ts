import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import type { StoredSession } from '../secureStorage/SecureStorage';
import { type AccountStorage, createAccountStorage } from './accountStorage';
import { createPersistedQueryClient } from './createQueryClient';
import { openOutbox, type Outbox } from './openOutbox';
import { type InputEdit, sendInputEdit } from './sendInputEdit';

/** Everything on the device that belongs to the signed-in user. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  inputsOutbox: Outbox<InputEdit>;
  /** Stops background work and releases memory. Stored data is kept. */
  close: () => void;
}

interface AccountOptions {
  apiUrl: string;
  onUnauthenticated: () => void;
  onEditRejected: () => void;
}

export async function openAccount(
  { userId, sessionToken }: StoredSession,
  { apiUrl, onUnauthenticated, onEditRejected }: AccountOptions,
): Promise<Account> {
  const api = createApiClient(apiUrl, { sessionToken, onUnauthenticated });
  const storage = createAccountStorage(userId);
  const queryClient = createPersistedQueryClient(storage);
  const inputsOutbox = await openOutbox<InputEdit>({
    storage,
    storageKey: 'inputsOutbox',
    sendEdit: edit => sendInputEdit(api, queryClient, edit),
    onRejected: onEditRejected,
  });

  return {
    userId,
    api,
    queryClient,
    storage,
    inputsOutbox,
    close() {
      inputsOutbox.close();
      queryClient.clear();
    },
  };
}
