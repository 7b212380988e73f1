import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { listings } from '../../database/catalogSchema/listings.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { getOrCreate } from '../../government/collections.ts';
import { cacheUntilImport } from '../../imports/catalogCache.ts';
import type { PaintColor } from './paintSchema.ts';
import { type ListedPaint, normalizePaintName, resolvePaint } from './resolvePaint.ts';

const MAX_PALETTE_SIZE = 24;
const MAX_SPELLING_COUNT = 200;
const MAX_CACHED_PALETTES = 2000;

/** Merges the spellings of each color. The first spelling with a code wins, or else the first. */
function buildPalette(make: string, listedPaints: ListedPaint[]): PaintColor[] {
  const colorsByName = new Map<string, PaintColor>();
  for (const listedPaint of listedPaints) {
    const { paintName: name, paintCode: code, paintHex: hex } = resolvePaint(make, listedPaint);
    if (name === null) continue;

    const nameKey = normalizePaintName(name);
    const existingColor = colorsByName.get(nameKey);
    if (!existingColor || (code !== null && existingColor.code === null)) {
      colorsByName.set(nameKey, { code, name, hex });
    }
  }
  return [...colorsByName.values()].slice(0, MAX_PALETTE_SIZE);
}

/** Returns a reader of the colors in which dealers have listed a make, model and year. */
export function createPaletteReader(catalog: Database): (vehicle: Vehicle) => PaintColor[] {
  const { paintName, paintCode, paintHex } = listings;
  const selectPaints = catalog
    .select({ paintName, paintCode, paintHex })
    .from(listings)
    .where(
      and(
        eq(listings.make, sql.placeholder('make')),
        eq(listings.model, sql.placeholder('model')),
        eq(listings.year, sql.placeholder('year')),
        isNotNull(paintName),
      ),
    )
    .groupBy(paintName, paintCode, paintHex)
    .orderBy(desc(count()), paintName)
    .limit(MAX_SPELLING_COUNT)
    .prepare();
  const getCache = cacheUntilImport(
    catalog,
    () => new LRUCache<string, PaintColor[]>({ max: MAX_CACHED_PALETTES }),
  );

  return ({ make, model, year }) =>
    getOrCreate(getCache(), `${make}|${model}|${year}`, () =>
      buildPalette(make, selectPaints.all({ make, model, year })),
    );
}
