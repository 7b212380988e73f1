import {
  notifyManager,
  type QueryCacheNotifyEvent,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import {
  applySnapshot,
  markSnapshotViewed,
  type ReportSnapshot,
  type SnapshotPair,
} from '../../utils/reportUpdates';
import type { SectionName } from '../api/sectionTypes';
import type { AccountStorage } from './accountStorage';
import { openPersistedStore } from './openPersistedStore';
import { queryKeys } from './queryKeys';
import { type CachedSection, getSectionData } from './sectionQuery';

export const TRACKED_SECTIONS: SectionName[] = ['recalls', 'listings'];

/** Keeps what the user last viewed of each report beside what was last downloaded. */
export interface UpdateTracker {
  /** Keyed by VIN. */
  store: StoreApi<Record<string, SnapshotPair>>;
  markViewed: (vin: string) => void;
  evictSnapshots: (isRetained: (vin: string) => boolean) => void;
  close: () => void;
}

function extractSnapshot(cached: CachedSection): ReportSnapshot {
  if (cached.name === 'listings') {
    return { listingPrice: getSectionData(cached, 'listings')?.currentListing?.price ?? undefined };
  }
  const recalls = getSectionData(cached, 'recalls')?.recalls;
  if (!recalls) return {};
  return {
    recalls: recalls.map(({ campaignNumber, component }) => ({ campaignNumber, component })),
  };
}

export async function openUpdateTracker(
  storage: AccountStorage,
  queryClient: QueryClient,
): Promise<UpdateTracker> {
  const store = await openPersistedStore<SnapshotPair>(storage, 'reportSnapshots');

  function setPair(vin: string, pair: SnapshotPair): void {
    const previousPair = store.getState()[vin];
    // Most checks change nothing, and each `setState` writes the whole store.
    const nextPair = replaceEqualDeep(previousPair, pair);
    if (nextPair !== previousPair) store.setState({ [vin]: nextPair });
  }

  function trackSection(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [, vin, name] = event.query.queryKey;
    if (!TRACKED_SECTIONS.includes(name)) return;
    const cached = queryClient.getQueryData<CachedSection>(queryKeys.getSectionKey(vin, name));
    if (cached) setPair(vin, applySnapshot(store.getState()[vin], extractSnapshot(cached)));
  }

  // Batched, so that a badge renders together with the data that it announces.
  const unsubscribe = queryClient.getQueryCache().subscribe(notifyManager.batchCalls(trackSection));

  return {
    store,
    markViewed(vin) {
      const pair = store.getState()[vin];
      if (pair) setPair(vin, markSnapshotViewed(pair));
    },
    evictSnapshots(isRetained) {
      const retainedPairs = Object.entries(store.getState()).filter(([vin]) => isRetained(vin));
      store.setState(Object.fromEntries(retainedPairs), true);
    },
    close: unsubscribe,
  };
}
