import type { Database } from '../../database/openDatabase.ts';
import { getLiveCutoff } from '../listings/liveListings.ts';
import { MAX_VALUED_MILEAGE } from './estimateValuation.ts';
import type { PricedListing } from './fitPriceModel.ts';

export interface PoolListing extends PricedListing {
  id: number;
  latitude: number | null;
  longitude: number | null;
  lastSeenAtMs: number;
}

const SELECT_POOL = `
  SELECT id, vin, year, series, trim, price, mileage, latitude, longitude,
    round(unixepoch(last_seen_at, 'subsec') * 1000) AS lastSeenAtMs
  FROM listings
  WHERE make = ? AND model = ? AND removed_at IS NULL AND last_seen_at > ?
    AND NOT is_new AND price IS NOT NULL AND mileage <= ${MAX_VALUED_MILEAGE}
  ORDER BY latitude IS NOT NULL, lastSeenAtMs`;

/**
 * Returns the live used listings of a model, one per VIN: the most recently seen, preferring those
 * with a location.
 */
export function readPool(catalog: Database, make: string, model: string, now: Date): PoolListing[] {
  const rows = catalog.$client
    .prepare<string[], PoolListing>(SELECT_POOL)
    .all(make, model, getLiveCutoff(now));
  return [...new Map(rows.map(row => [row.vin, row])).values()];
}
