import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey } from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';

/** Change it when a cached response no longer fits its type; older entries are fetched again. */
const CACHE_VERSION = '2';

/** The persister names an entry `<prefix>-<query key as JSON>`. The group captures the VIN. */
const REPORT_ENTRY_PATTERN = /^query-\["report","(\w+)"/;

type Persister = ReturnType<typeof experimental_createQueryPersister<string>>;

export function createPersister(
  storage: AccountStorage,
  refetchOnRestore: true | 'always' = true,
): Persister {
  return experimental_createQueryPersister({
    storage,
    prefix: 'query',
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore,
  });
}

/** Reads a query's stored data without a request and without loading it into the query cache. */
export function readStoredData<Data>(
  storage: AccountStorage,
  queryKey: string[],
): Promise<Data | undefined> {
  return createPersister(storage).retrieveQuery<Data>(hashKey(queryKey));
}

/** Removes the stored header and sections of each VIN for which `isRetained` returns false. */
export async function evictStoredReports(
  storage: AccountStorage,
  isRetained: (vin: string) => boolean,
): Promise<void> {
  for (const key of await storage.listKeys()) {
    const vin = REPORT_ENTRY_PATTERN.exec(key)?.[1];
    if (vin !== undefined && !isRetained(vin)) await storage.removeItem(key);
  }
}
