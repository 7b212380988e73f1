import type { QueryClient, Updater } from '@tanstack/react-query';

export interface QueryDefinition<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  staleTime?: number;
}

/** Like `setQueryData`, but cancels a request in flight, which would bring the old value back. */
export async function replaceQueryData<Data>(
  queryClient: QueryClient,
  queryKey: string[],
  updater: Updater<Data | undefined, Data>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, updater);
}

/** Applies a change that the server has acknowledged to the cached data of `query`. */
export async function updateQueryData<Data>(
  queryClient: QueryClient,
  query: QueryDefinition<Data>,
  applyChange: (data: Data) => Data,
): Promise<void> {
  const loadedData = await queryClient.ensureQueryData(query);
  await replaceQueryData<Data>(queryClient, query.queryKey, data =>
    applyChange(data ?? loadedData),
  );
}

/**
 * Runs `queryFn` and caches its result, unless newer data was cached while it ran. `fetchQuery`
 * would return the stored data without a request.
 */
export async function downloadQueryData<Data>(
  queryClient: QueryClient,
  { queryKey, queryFn }: QueryDefinition<Data>,
): Promise<Data> {
  const startTime = Date.now();
  const data = await queryFn();
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined && state.dataUpdatedAt > startTime) return state.data;
  queryClient.setQueryData<Data>(queryKey, data);
  return data;
}
