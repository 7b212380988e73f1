import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { showToast } from '../components/toast';
import { createSessionStore, type SessionState } from '../services/account/createSessionStore';
import type { Account } from '../services/account/openAccount';
import { useServices } from './ServicesContext';

const SessionContext = createContext<SessionState | null>(null);

interface SessionProviderProps {
  children: ReactNode;
}

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: SessionProviderProps): ReactElement | null {
  const services = useServices();
  const [store] = useState(() =>
    createSessionStore(services, message => showToast({ message, isError: true })),
  );
  const session = useStore(store);

  useEffect(() => {
    void store.getState().restoreSession();
    return () => store.getState().account?.close();
  }, [store]);

  return session.isRestoring ? null : <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}

export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('useAccount must be called while a user is signed in');
  return account;
}
