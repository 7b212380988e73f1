import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import { priceModels } from '../../database/catalogSchema/valuation.ts';
import type { Database } from '../../database/openDatabase.ts';
import { MAX_UNCONFIRMED_DAYS } from '../listings/liveListings.ts';
import { fitPriceModel } from './fitPriceModel.ts';
import { MIN_LISTING_COUNT } from './priceModel.ts';
import { type PoolListing, readPool } from './readPool.ts';

/** A make and model as `listings` stores them. */
export interface ModelName {
  make: string;
  model: string;
}

/** A price this far from its value is taken for a down payment or a typo, and is no comparable. */
const MAX_COMPARABLE_RESIDUAL = Math.log(3);

const SELECT_MODEL_NAMES = 'SELECT DISTINCT make, model FROM listings WHERE make IS NOT NULL';

const INSERT_VALUED_LISTING = `
  INSERT INTO valued_listings
    (price_model_id, longitude, listing_id, latitude, year, vin, price, mileage, residual, expires_at_ms)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

function getExpirationMs(lastSeenAtMs: number): number {
  return lastSeenAtMs + MAX_UNCONFIRMED_DAYS * millisecondsInDay;
}

function insertValuedListings(
  catalog: Database,
  priceModelId: number,
  pool: PoolListing[],
  residuals: Float64Array,
): void {
  const insert = catalog.$client.prepare(INSERT_VALUED_LISTING);
  for (const [row, listing] of pool.entries()) {
    const residual = residuals[row] ?? 0;
    const { id, longitude, latitude, year, vin, price, mileage } = listing;
    if (latitude === null || Math.abs(residual) > MAX_COMPARABLE_RESIDUAL) continue;
    const expiresAtMs = getExpirationMs(listing.lastSeenAtMs);
    insert.run(
      priceModelId,
      longitude,
      id,
      latitude,
      year,
      vin,
      price,
      mileage,
      residual,
      expiresAtMs,
    );
  }
}

function refitModel(catalog: Database, { make, model }: ModelName, now: Date): void {
  catalog
    .delete(priceModels)
    .where(and(eq(priceModels.make, make), eq(priceModels.model, model)))
    .run();

  const pool = readPool(catalog, make, model, now);
  const timestamps = pool
    .map(listing => listing.lastSeenAtMs)
    .sort((first, second) => first - second);
  const newestTimestamp = timestamps.at(-1);
  const oldestRequiredTimestamp = timestamps.at(-MIN_LISTING_COUNT);
  if (!newestTimestamp || !oldestRequiredTimestamp) return;

  const { priceModel, residuals } = fitPriceModel(pool);
  const lastSeenAt = new Date(newestTimestamp).toISOString();
  const expiresAtMs = getExpirationMs(oldestRequiredTimestamp);
  const { id } = catalog
    .insert(priceModels)
    .values({ make, model, lastSeenAt, expiresAtMs, parameters: priceModel })
    .returning({ id: priceModels.id })
    .get();
  insertValuedListings(catalog, id, pool, residuals);
}

/**
 * Refits each of `modelNames` to its listings that are live at `now`; without `modelNames`, refits
 * every model. Call it inside the import transaction, after the last write to `listings`, with
 * every model that had a listing added, changed, confirmed, removed or deleted. It holds one
 * model's listings in memory at a time.
 */
export function refitValuations(
  catalog: Database,
  now: Date,
  modelNames?: readonly ModelName[],
): void {
  if (!modelNames) catalog.delete(priceModels).run();
  const names = modelNames ?? catalog.$client.prepare<[], ModelName>(SELECT_MODEL_NAMES).all();
  for (const modelName of names) refitModel(catalog, modelName, now);
}
