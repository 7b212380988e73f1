import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from './accountStorage';

/** Returns a map that is restored from `storageKey` and written back on each change. */
export async function openPersistedStore<Value>(
  storage: AccountStorage,
  storageKey: string,
): Promise<StoreApi<Record<string, Value>>> {
  const store = createStore(
    persist((): Record<string, Value> => ({}), {
      name: storageKey,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
