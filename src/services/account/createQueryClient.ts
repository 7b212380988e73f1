import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { type DefaultOptions, QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';

/** Change it when a cached response no longer fits its type; older entries are fetched again. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 15 * 60_000;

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
  const persister = experimental_createQueryPersister({
    storage,
    prefix: 'query',
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      ...DEFAULT_OPTIONS,
      queries: { ...DEFAULT_OPTIONS.queries, persister: persister.persisterFn },
    },
  });

  // The persister stores fetched data only; `manual` marks data written by setQueryData.
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && event.action.manual) {
      void persister.persistQuery(event.query);
    }
  });
  return queryClient;
}
