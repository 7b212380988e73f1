import type { ReportDependencies } from '../dependencies.ts';
import { createSourceRegistry } from '../imports/sourceRegistry.ts';
import {
  defineSection,
  type SectionReader,
  type SectionRequest,
  type SectionResult,
} from '../reports/defineSection.ts';
import { LISTINGS_SOURCE } from './feeds/listingsSource.ts';
import { type Market, marketSchema } from './marketSchema.ts';
import { calculateValues } from './valuation/calculateValues.ts';
import { createSnapshotBuilder } from './valuation/createSnapshotBuilder.ts';
import { getTypicalMileage } from './valuation/getTypicalMileage.ts';
import type { MarketSnapshot } from './valuation/marketSnapshot.ts';
import { createMarketSnapshotStore } from './valuation/marketSnapshotStore.ts';

const EMPTY_SUMMARY = { medianAsk: null, priceMin: null, priceMax: null, avgMileage: null };

const TOO_FEW_LISTINGS_REASON = 'Too few vehicles like this one are for sale to estimate a value.';

function describeUnsupportedMileage(mileage: number, isMileageAssumed: boolean): string {
  return isMileageAssumed
    ? 'Too few vehicles like this one are for sale with typical mileage. Try entering its mileage.'
    : `Too few vehicles like this one are for sale with around ${mileage.toLocaleString('en-US')} miles to estimate a value.`;
}

export function createMarketReader(dependencies: ReportDependencies): SectionReader<Market> {
  const { catalog, clock } = dependencies;
  const sources = createSourceRegistry(catalog);
  const snapshots = createMarketSnapshotStore(dependencies);
  const buildSnapshot = createSnapshotBuilder(dependencies);

  function getSnapshot(
    { vehicle, location }: SectionRequest,
    isSample: boolean,
  ): MarketSnapshot | null {
    if (!location) return buildSnapshot(vehicle, null);

    const key = { vin: vehicle.vin, zip: location.zip, isSample };
    const cachedSnapshot = snapshots.findSnapshot(key);
    if (cachedSnapshot) return cachedSnapshot;

    const snapshot = buildSnapshot(vehicle, location);
    // A lack of data is not cached, so that the next feed to fill it takes effect at once.
    if (snapshot?.localMarket) snapshots.saveSnapshot(key, snapshot);
    return snapshot;
  }

  function readMarket(request: SectionRequest): SectionResult<Market> {
    const source = sources.getSource(LISTINGS_SOURCE.key);
    const snapshot = source && getSnapshot(request, source.isSample);
    if (!snapshot) return { status: 'unavailable', reason: TOO_FEW_LISTINGS_REASON };

    const { vehicle, location } = request;
    const isMileageAssumed = request.mileage === null;
    const mileage = request.mileage ?? getTypicalMileage(vehicle, clock());
    const values = calculateValues(snapshot, mileage);
    if (!values) {
      return {
        status: 'unavailable',
        reason: describeUnsupportedMileage(mileage, isMileageAssumed),
      };
    }

    return {
      status: 'available',
      source: source.label,
      asOf: snapshot.asOf,
      data: {
        ...values,
        ...(snapshot.localMarket?.summary ?? EMPTY_SUMMARY),
        spread: snapshot.valuation.spread,
        basis: snapshot.valuation.basis,
        mileage,
        isMileageAssumed,
        location: location && { zip: location.zip, city: location.city, state: location.state },
        radiusMi: snapshot.radiusMi,
        compCount: snapshot.compCount,
        comparables: snapshot.comparables,
      },
    };
  }

  // One read transaction, so that an import that commits midway cannot mix two fits.
  return catalog.$client.transaction(readMarket);
}

export const marketSection = defineSection({
  name: 'market',
  dataSchema: marketSchema,
  createReader: createMarketReader,
});
