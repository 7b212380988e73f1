import { catalogSources } from '../database/catalogSchema/sources.ts';
import type { Database } from '../database/openDatabase.ts';
import { cacheUntilImport } from './catalogCache.ts';

export type CatalogSource = typeof catalogSources.$inferSelect;

/** The part of a source's registry row that is known before its import runs. */
export type SourceDescriptor = Pick<CatalogSource, 'key' | 'label' | 'isSample'>;

export interface SourceRegistry {
  /** Returns null if the source `key` has never been imported. */
  getSource(key: string): CatalogSource | null;
  listSources(): CatalogSource[];
}

export const SAMPLE_LABEL = 'Sample data';

export function describeSampleSource(key: string): SourceDescriptor {
  return { key, label: SAMPLE_LABEL, isSample: true };
}

/** Returns a cached view of the sources that `catalog` holds. */
export function createSourceRegistry(catalog: Database): SourceRegistry {
  const listSources = cacheUntilImport(catalog, () =>
    catalog.select().from(catalogSources).orderBy(catalogSources.key).all(),
  );
  return {
    listSources,
    getSource: key => listSources().find(source => source.key === key) ?? null,
  };
}
