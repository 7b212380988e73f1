import { millisecondsInDay } from 'date-fns/constants';
import { min } from 'simple-statistics';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import type { ReportDependencies } from '../../dependencies.ts';
import type { ZipLocation } from '../../geography/locateZip.ts';
import { MAX_COMPARABLE_COUNT } from '../marketSchema.ts';
import { createComparableReader } from './createComparableReader.ts';
import { createNearbySearch } from './createNearbySearch.ts';
import { createPriceModelReader } from './createPriceModelReader.ts';
import { estimateValuation } from './estimateValuation.ts';
import { calculateLocalAdjustment, rankComparables, summarizeComparables } from './localMarket.ts';
import type { MarketSnapshot } from './marketSnapshot.ts';
import { MIN_LISTING_COUNT } from './priceModel.ts';

const SNAPSHOT_LIFETIME_MS = millisecondsInDay;

/** Returns null when too few live listings support a value for `vehicle`. */
type SnapshotBuilder = (vehicle: Vehicle, location: ZipLocation | null) => MarketSnapshot | null;

export function createSnapshotBuilder(dependencies: ReportDependencies): SnapshotBuilder {
  const { catalog, clock } = dependencies;
  const findPriceModel = createPriceModelReader(catalog);
  const searchNearby = createNearbySearch(catalog);
  const readComparables = createComparableReader(dependencies);

  return (vehicle, location) => {
    const now = clock();
    const priceModel = findPriceModel(vehicle);
    if (!priceModel || priceModel.expiresAtMs <= now.getTime()) return null;
    const valuation = estimateValuation(priceModel.parameters, vehicle);
    if (!valuation) return null;

    const { radiusMi, listings, comparables } = location
      ? searchNearby({ priceModelId: priceModel.id, vehicle, location, now })
      : { radiusMi: null, listings: [], comparables: [] };
    const localMarket =
      comparables.length < MIN_LISTING_COUNT
        ? null
        : {
            adjustment: calculateLocalAdjustment(vehicle, listings),
            summary: summarizeComparables(comparables),
          };
    const bestMatches = rankComparables(vehicle, comparables).slice(0, MAX_COMPARABLE_COUNT);

    return {
      asOf: priceModel.lastSeenAt,
      // A snapshot expires early rather than show a listing that is no longer live.
      expiresAtMs: min([
        now.getTime() + SNAPSHOT_LIFETIME_MS,
        ...comparables.map(({ expiresAtMs }) => expiresAtMs),
      ]),
      valuation,
      radiusMi,
      compCount: comparables.length,
      comparables: readComparables(bestMatches, localMarket?.adjustment ?? 0),
      localMarket,
    };
  };
}
