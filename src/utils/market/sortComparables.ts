import type { Comparable } from '../../services/api/generated/schema';

interface SortOrder {
  label: string;
  getSortKey: (comparable: Comparable) => number;
}

/** `bestMatch` keeps the server's order. */
export const SORT_ORDERS = {
  bestMatch: { label: 'Best match', getSortKey: () => 0 },
  bestDeal: { label: 'Best deal', getSortKey: comparable => comparable.priceDifference },
  distance: { label: 'Closest', getSortKey: comparable => comparable.distanceMi },
  price: { label: 'Lowest price', getSortKey: comparable => comparable.price },
  mileage: { label: 'Fewest miles', getSortKey: comparable => comparable.mileage },
} satisfies Record<string, SortOrder>;

export type SortOrderName = keyof typeof SORT_ORDERS;

export function sortComparables(comparables: Comparable[], orderName: SortOrderName): Comparable[] {
  const { getSortKey } = SORT_ORDERS[orderName];
  return [...comparables].sort((first, second) => getSortKey(first) - getSortKey(second));
}
