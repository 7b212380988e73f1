import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { priceModels } from '../../database/catalogSchema/valuation.ts';
import type { Database } from '../../database/openDatabase.ts';
import { cacheUntilImport } from '../../imports/catalogCache.ts';
import type { ModelName } from './refitValuations.ts';

const MAX_CACHED_MODELS = 1000;

type PriceModelRow = typeof priceModels.$inferSelect;

export function createPriceModelReader(
  catalog: Database,
): (modelName: ModelName) => PriceModelRow | undefined {
  const selectRow = catalog
    .select()
    .from(priceModels)
    .where(
      and(
        eq(priceModels.make, sql.placeholder('make')),
        eq(priceModels.model, sql.placeholder('model')),
      ),
    )
    .prepare();
  const getCache = cacheUntilImport(
    catalog,
    () => new LRUCache<string, PriceModelRow>({ max: MAX_CACHED_MODELS }),
  );

  return ({ make, model }) => {
    const cache = getCache();
    const key = `${make}|${model}`;
    const row = cache.get(key) ?? selectRow.get({ make, model });
    if (row) cache.set(key, row);
    return row;
  };
}
