import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../api/generated/schema';
import type { StoredSession } from '../secureStorage/SecureStorage';
import type { Services } from '../Services';
import { eraseAccountEntries } from './accountStorage';
import { type Account, isOutboxKey, openAccount } from './openAccount';
import { queryKeys } from './queryKeys';

export interface SessionState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  account: Account | null;
  restoreSession: () => Promise<void>;
  /** Does nothing if a session is open or opening, as when a link arrives while a code is sent. */
  startSession: (session: Session) => Promise<void>;
  /** Removes the token and the account's data from the device. It makes no request. */
  endSession: () => Promise<void>;
}

export function createSessionStore(
  { apiUrl, documents, secureStorage }: Services,
  showError: (message: string) => void,
): StoreApi<SessionState> {
  return createStore<SessionState>((setState, getState) => {
    let isStarting = false;

    async function closeAccount({ retainsOutboxes }: { retainsOutboxes: boolean }): Promise<void> {
      const { account } = getState();
      setState({ account: null });
      account?.close();
      account?.storage.disableWrites();
      // The next launch repeats a step that fails.
      await Promise.allSettled([
        secureStorage.deleteSession(),
        eraseAccountEntries(({ key }) => retainsOutboxes && isOutboxKey(key)),
        documents.deleteFiles(),
        Image.clearDiskCache(),
      ]);
    }

    async function openSessionAccount(storedSession: StoredSession): Promise<Account> {
      const account = await openAccount(storedSession, {
        apiUrl,
        onEditRejected: () => showError("We couldn't save one of your changes."),
        onWriteFailed: () => showError("We couldn't store this for offline use. Free up space."),
        onUnauthenticated() {
          // A late reply to an earlier session must not end the current one.
          if (getState().account !== account) return;
          showError('You were signed out. Please sign in again.');
          // The user had no chance to send these edits. Signing in again sends them.
          void closeAccount({ retainsOutboxes: account.hasUnsentEdits() });
        },
      });
      return account;
    }

    return {
      isRestoring: true,
      account: null,

      async restoreSession() {
        try {
          const storedSession = await secureStorage.readSession();
          if (storedSession) setState({ account: await openSessionAccount(storedSession) });
          // Completes a sign-out that was interrupted.
          else await closeAccount({ retainsOutboxes: true });
        } catch {
          showError("We couldn't restore your session. Please sign in again.");
        }
        setState({ isRestoring: false });
      },

      async startSession({ sessionToken, profile }) {
        if (isStarting || getState().account) return;
        isStarting = true;
        try {
          await eraseAccountEntries(({ userId }) => userId === profile.id);
          const storedSession = { sessionToken, userId: profile.id };
          // The link or code is spent, so a session that cannot be stored still lasts until exit.
          await secureStorage
            .writeSession(storedSession)
            .catch(() => showError("We couldn't save your sign-in, so we'll ask again next time."));
          const account = await openSessionAccount(storedSession);
          account.queryClient.setQueryData(queryKeys.profile, profile);
          setState({ account });
        } finally {
          isStarting = false;
        }
      },

      endSession: () => closeAccount({ retainsOutboxes: false }),
    };
  });
}
