import type { Database } from '../database/openDatabase.ts';

// `PRAGMA data_version` changes only for other connections' commits, so each connection's own
// imports are counted here.
const localImportCounts = new WeakMap<Database, number>();

/** Drops every value that `cacheUntilImport` holds for this connection. */
export function invalidateCatalogCaches(catalog: Database): void {
  localImportCounts.set(catalog, (localImportCounts.get(catalog) ?? 0) + 1);
}

/**
 * Returns a getter for the result of `createValue`, which runs on first use and again after any
 * process commits an import. The value must be bounded in size, such as an `LRUCache`.
 */
export function cacheUntilImport<T>(catalog: Database, createValue: () => T): () => T {
  const selectDataVersion = catalog.$client.prepare<[], number>('PRAGMA data_version').pluck();
  let cached: { dataVersion?: number; localImportCount?: number; value: T } | undefined;

  return () => {
    const dataVersion = selectDataVersion.get();
    const localImportCount = localImportCounts.get(catalog);
    if (
      !cached ||
      cached.dataVersion !== dataVersion ||
      cached.localImportCount !== localImportCount
    ) {
      cached = { dataVersion, localImportCount, value: createValue() };
    }
    return cached.value;
  };
}
