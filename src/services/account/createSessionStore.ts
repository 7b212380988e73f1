import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../api/generated/schema';
import type { StoredSession } from '../secureStorage/SecureStorage';
import type { Services } from '../Services';
import { type Account, openAccount } from './openAccount';
import { queryKeys } from './queryKeys';

export interface SessionState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  account: Account | null;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Removes the token and the account's data from the device. It makes no request. */
  endSession: () => Promise<void>;
}

export function createSessionStore(
  { apiUrl, documents, secureStorage }: Services,
  showError: (message: string) => void,
): StoreApi<SessionState> {
  return createStore<SessionState>((setState, getState) => {
    async function openSessionAccount(storedSession: StoredSession): Promise<Account> {
      const account = await openAccount(storedSession, {
        apiUrl,
        onEditRejected: () => showError("We couldn't save one of your changes."),
        onWriteFailed: () => showError("We couldn't store this for offline use. Free up space."),
        onUnauthenticated() {
          // A late reply to an earlier session must not end the current one.
          if (getState().account !== account) return;
          showError('You were signed out. Please sign in again.');
          void getState().endSession();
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
          setState({ account: storedSession && (await openSessionAccount(storedSession)) });
        } catch {
          showError("We couldn't restore your session. Please sign in again.");
        }
        setState({ isRestoring: false });
      },

      async startSession({ sessionToken, profile }) {
        const storedSession = { sessionToken, userId: profile.id };
        await secureStorage.writeSession(storedSession);
        const account = await openSessionAccount(storedSession);
        account.queryClient.setQueryData(queryKeys.profile, profile);
        setState({ account });
      },

      async endSession() {
        const { account } = getState();
        setState({ account: null });
        account?.close();
        await Promise.all([
          secureStorage.deleteSession(),
          account?.storage.eraseAll(),
          documents.deleteFiles(),
          Image.clearDiskCache(),
        ]);
      },
    };
  });
}
