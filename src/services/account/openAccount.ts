import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import type { ModuleLayout } from '../api/generated/schema';
import type { StoredSession } from '../secureStorage/SecureStorage';
import { type AccountStorage, createAccountStorage } from './accountStorage';
import { createPersistedQueryClient } from './createQueryClient';
import { createReportSync, type ReportSync } from './createReportSync';
import { type Deletion, type InputEdit, sendDeletion, sendInputEdit, sendLayout } from './edits';
import { openOutbox, type Outbox } from './openOutbox';
import { openUpdateTracker, type UpdateTracker } from './openUpdateTracker';

/** Everything on the device that belongs to the signed-in user. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  inputsOutbox: Outbox<InputEdit>;
  layoutOutbox: Outbox<ModuleLayout>;
  deletionsOutbox: Outbox<Deletion>;
  /** Sends the edits of every outbox now. Those that fail stay queued. */
  sendAllEdits: () => Promise<unknown>;
  hasUnsentEdits: () => boolean;
  syncReports: ReportSync['syncReports'];
  requestUpdateCheck: ReportSync['requestUpdateCheck'];
  updateTracker: UpdateTracker;
  /** Stops background work and releases memory. Stored data is kept. */
  close: () => void;
}

interface AccountOptions {
  apiUrl: string;
  onUnauthenticated: () => void;
  onEditRejected: () => void;
  onWriteFailed: () => void;
}

export function isOutboxKey(storageKey: string): boolean {
  return storageKey.endsWith('Outbox');
}

export async function openAccount(
  { userId, sessionToken }: StoredSession,
  { apiUrl, onUnauthenticated, onEditRejected, onWriteFailed }: AccountOptions,
): Promise<Account> {
  const api = createApiClient(apiUrl, { sessionToken, onUnauthenticated });
  const storage = createAccountStorage(userId, onWriteFailed);
  const queryClient = createPersistedQueryClient(storage);
  const updateTracker = await openUpdateTracker(storage, queryClient);
  const reportSync = createReportSync({ api, queryClient, storage }, updateTracker);

  function openAccountOutbox<Edit>(
    storageKey: `${string}Outbox`,
    sendEdit: (apiClient: ApiClient, client: QueryClient, edit: Edit) => Promise<void>,
  ): Promise<Outbox<Edit>> {
    return openOutbox<Edit>({
      storage,
      storageKey,
      sendEdit: edit => sendEdit(api, queryClient, edit),
      onRejected: onEditRejected,
    });
  }

  const outboxes = {
    inputsOutbox: await openAccountOutbox('inputsOutbox', sendInputEdit),
    layoutOutbox: await openAccountOutbox('layoutOutbox', sendLayout),
    deletionsOutbox: await openAccountOutbox('deletionsOutbox', sendDeletion),
  };

  return {
    userId,
    api,
    queryClient,
    storage,
    ...outboxes,
    sendAllEdits: () => Promise.all(Object.values(outboxes).map(outbox => outbox.sendEdits())),
    hasUnsentEdits: () =>
      Object.values(outboxes).some(outbox => Object.keys(outbox.store.getState()).length > 0),
    syncReports: reportSync.syncReports,
    requestUpdateCheck: reportSync.requestUpdateCheck,
    updateTracker,
    close() {
      for (const outbox of Object.values(outboxes)) outbox.close();
      reportSync.close();
      updateTracker.close();
      queryClient.clear();
    },
  };
}
