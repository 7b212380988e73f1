import type { DealerListing } from '../../services/api/generated/schema';
import { formatDate } from '../format';

export interface PriceChange {
  seenAt: string;
  price: number;
  /** The difference from the previous price. Null for the first price. */
  change: number | null;
}

/** Returns a listing's first price and each change of it, oldest first. */
export function listPriceChanges({ priceHistory }: DealerListing): PriceChange[] {
  const changes: PriceChange[] = [];
  for (const { seenAt, price } of priceHistory) {
    const previous = changes.at(-1);
    if (price !== null && price !== previous?.price) {
      changes.push({ seenAt, price, change: previous ? price - previous.price : null });
    }
  }
  return changes;
}

/** A removed listing is not called sold, because feeds do not say why a vehicle left. */
export function describeListingStatus({ isLive, removedAt, seenAt }: DealerListing): string {
  if (isLive) return 'For sale now';
  return removedAt === null
    ? `Last seen ${formatDate(seenAt)}`
    : `Removed ${formatDate(removedAt)}`;
}

/** "Example Motors · Jan 4, 2027" */
export function describeProvenance({
  source,
  seenAt,
}: Pick<DealerListing, 'source' | 'seenAt'>): string {
  return `${source} · ${formatDate(seenAt)}`;
}
