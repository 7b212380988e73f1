import type { QueryClient } from '@tanstack/react-query';

export interface QueryDefinition<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  staleTime?: number;
}

/** Applies a change that the server has acknowledged to the cached data of `query`. */
export async function updateQueryData<Data>(
  queryClient: QueryClient,
  query: QueryDefinition<Data>,
  applyChange: (data: Data) => Data,
): Promise<void> {
  const loadedData = await queryClient.ensureQueryData(query);
  // A request that started before the change would bring the old value back.
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  queryClient.setQueryData<Data>(query.queryKey, data => applyChange(data ?? loadedData));
}
