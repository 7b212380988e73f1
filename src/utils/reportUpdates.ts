import type { Recall } from '../services/api/generated/schema';

export type RecallSummary = Pick<Recall, 'campaignNumber' | 'component'>;

/** The parts of a report that are checked for updates. A missing field is unknown. */
export interface ReportSnapshot {
  recalls?: RecallSummary[];
  /** The price of the live listing, in dollars. */
  listingPrice?: number;
}

export interface SnapshotPair {
  viewed: ReportSnapshot;
  latest: ReportSnapshot;
}

export interface ReportUpdates {
  newRecalls: RecallSummary[];
  priceDrop: { amount: number; price: number } | null;
}

/** Applies `change` to `latest`. The first known value of a field is its baseline in `viewed`. */
export function applySnapshot(
  pair: SnapshotPair | undefined,
  change: ReportSnapshot,
): SnapshotPair {
  const latest = { ...pair?.latest, ...change };
  const { recalls = latest.recalls, listingPrice = latest.listingPrice } = pair?.viewed ?? {};
  return { viewed: { recalls, listingPrice }, latest };
}

/** Makes `latest` the baseline. An unknown price keeps the one that was viewed before. */
export function markSnapshotViewed({ viewed, latest }: SnapshotPair): SnapshotPair {
  return {
    viewed: { ...latest, listingPrice: latest.listingPrice ?? viewed.listingPrice },
    latest,
  };
}

function findPriceDrop({ viewed, latest }: SnapshotPair): ReportUpdates['priceDrop'] {
  if (viewed.listingPrice === undefined || latest.listingPrice === undefined) return null;
  const amount = viewed.listingPrice - latest.listingPrice;
  return amount > 0 ? { amount, price: latest.listingPrice } : null;
}

function listNewRecalls({ viewed, latest }: SnapshotPair): RecallSummary[] {
  if (!viewed.recalls || !latest.recalls) return [];
  const viewedNumbers = new Set(viewed.recalls.map(recall => recall.campaignNumber));
  return latest.recalls.filter(recall => !viewedNumbers.has(recall.campaignNumber));
}

/** Returns null when there is neither a new recall nor a lower price. */
export function findUpdates(pair: SnapshotPair | undefined): ReportUpdates | null {
  if (!pair) return null;
  const newRecalls = listNewRecalls(pair);
  const priceDrop = findPriceDrop(pair);
  return newRecalls.length > 0 || priceDrop ? { newRecalls, priceDrop } : null;
}
