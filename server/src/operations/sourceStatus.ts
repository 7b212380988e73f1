import { differenceInHours } from 'date-fns/differenceInHours';
import { count, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { listings } from '../database/catalogSchema/listings.ts';
import type { ReportDependencies } from '../dependencies.ts';
import { cacheUntilImport } from '../imports/catalogCache.ts';
import { FILE_SOURCES } from '../imports/fileSources.ts';
import { createSourceRegistry } from '../imports/sourceRegistry.ts';
import { LISTINGS_SOURCE } from '../market/feeds/listingsSource.ts';

export const sourceStatusSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    rowCount: z.int().nullable(),
    importedAt: z.string().nullable(),
    ageHours: z.int().nullable(),
  })
  .meta({
    id: 'SourceStatus',
    description: 'The nullable fields are null until the first import.',
  });

export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export function createSourceStatusReader({
  catalog,
  clock,
}: Pick<ReportDependencies, 'catalog' | 'clock'>): () => SourceStatus[] {
  const registry = createSourceRegistry(catalog);
  // All feeds share one registry row, whose `rowCount` is that of the feed imported last.
  const countListings = cacheUntilImport(catalog, () => {
    const query = catalog.select({ rowCount: count() }).from(listings);
    return query.where(isNull(listings.removedAt)).get()?.rowCount ?? 0;
  });

  return () =>
    [...FILE_SOURCES, LISTINGS_SOURCE].map(({ key, label }) => {
      const source = registry.getSource(key);
      if (!source) return { key, label, rowCount: null, importedAt: null, ageHours: null };
      return {
        key,
        label: source.label,
        rowCount: key === LISTINGS_SOURCE.key ? countListings() : source.rowCount,
        importedAt: source.importedAt,
        ageHours: differenceInHours(clock(), source.importedAt),
      };
    });
}
