import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import { priceModels } from '../../database/catalogSchema/valuation.ts';
import type { Database } from '../../database/openDatabase.ts';
import { getLiveCutoff, MAX_UNCONFIRMED_DAYS } from '../listings/liveListings.ts';
import { MAX_VALUED_MILEAGE } from './estimateValuation.ts';
import { fitPriceModel, type Observation, type PricedListing } from './fitPriceModel.ts';
import { MIN_LISTING_COUNT } from './priceModel.ts';

/** A make and model as `listings` stores them. */
export interface ModelName {
  make: string;
  model: string;
}

interface PoolListing extends PricedListing {
  id: number;
  latitude: number | null;
  longitude: number | null;
  lastSeenAt: string;
}

/** A price this far from its value is taken for a down payment or a typo, and is no comparable. */
const MAX_COMPARABLE_RESIDUAL = Math.log(3);

const SELECT_MODEL_NAMES = 'SELECT DISTINCT make, model FROM listings WHERE make IS NOT NULL';

const SELECT_POOL = `
  SELECT id, vin, year, series, trim, price, mileage, latitude, longitude, last_seen_at AS lastSeenAt
  FROM listings
  WHERE make = @make AND model = @model AND removed_at IS NULL AND last_seen_at > @liveCutoff
    AND NOT is_new AND price IS NOT NULL AND mileage <= ${MAX_VALUED_MILEAGE}
  ORDER BY latitude IS NOT NULL, last_seen_at`;

const INSERT_VALUED_LISTING = `
  INSERT INTO valued_listings
    (price_model_id, longitude, listing_id, latitude, year, vin, price, mileage, residual, expires_at_ms)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

function getExpirationMs(lastSeenAt: string): number {
  return Date.parse(lastSeenAt) + MAX_UNCONFIRMED_DAYS * millisecondsInDay;
}

/** Keeps one listing per VIN: the most recently seen, preferring those with a location. */
function readPool(catalog: Database, modelName: ModelName, now: Date): PoolListing[] {
  const rows = catalog.$client
    .prepare<object, PoolListing>(SELECT_POOL)
    .all({ ...modelName, liveCutoff: getLiveCutoff(now) });
  return [...new Map(rows.map(row => [row.vin, row])).values()];
}

function insertValuedListings(
  catalog: Database,
  priceModelId: number,
  observations: Observation<PoolListing>[],
): void {
  const insert = catalog.$client.prepare(INSERT_VALUED_LISTING);
  for (const { listing, residual } of observations) {
    const { id, longitude, latitude, year, vin, price, mileage } = listing;
    if (latitude === null || Math.abs(residual) > MAX_COMPARABLE_RESIDUAL) continue;
    const expiresAtMs = getExpirationMs(listing.lastSeenAt);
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

  const pool = readPool(catalog, { make, model }, now);
  const timestamps = pool.map(listing => listing.lastSeenAt).sort();
  const lastSeenAt = timestamps.at(-1);
  const oldestRequiredTimestamp = timestamps.at(-MIN_LISTING_COUNT);
  if (!lastSeenAt || !oldestRequiredTimestamp) return;

  const { priceModel, observations } = fitPriceModel(pool);
  const expiresAtMs = getExpirationMs(oldestRequiredTimestamp);
  const { id } = catalog
    .insert(priceModels)
    .values({ make, model, lastSeenAt, expiresAtMs, parameters: priceModel })
    .returning({ id: priceModels.id })
    .get();
  insertValuedListings(catalog, id, observations);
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
