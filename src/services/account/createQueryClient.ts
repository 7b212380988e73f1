import { type DefaultOptions, QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';
import { queryKeys } from './queryKeys';
import { createPersister } from './queryStorage';

export const STALE_TIME_MS = 15 * 60_000;

// With networkMode 'always', a request made offline fails at once with the code `offline` instead
// of pausing, and a query still restores from storage.
const DEFAULT_OPTIONS = {
  mutations: { networkMode: 'always' },
  queries: {
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    retryOnMount: false,
    staleTime: STALE_TIME_MS,
  },
} satisfies DefaultOptions;

export function createSignedOutQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
}

/** Returns a client that stores each query as its own entry and restores it on first use. */
export function createPersistedQueryClient(storage: AccountStorage): QueryClient {
  const persister = createPersister(storage, 'always');
  const queryClient = new QueryClient({
    defaultOptions: {
      ...DEFAULT_OPTIONS,
      queries: { ...DEFAULT_OPTIONS.queries, persister: persister.persisterFn },
    },
  });
  // A cold start can restore hundreds of report entries, so these are fetched only when stale.
  queryClient.setQueryDefaults(queryKeys.reports, {
    persister: createPersister(storage).persisterFn,
  });

  // The persister stores fetched data only; `manual` marks data written by setQueryData.
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && event.action.manual) {
      void persister.persistQuery(event.query);
    }
  });
  return queryClient;
}
