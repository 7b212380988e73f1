import type { ComponentKey } from '../componentKeySchema.ts';
import type { ComplaintGroup } from './complaintsSchema.ts';

export type Counts = Omit<ComplaintGroup, 'key' | 'component'>;

export interface ComplaintCounts {
  total: Counts;
  byComponent: (Counts & { key: ComponentKey })[];
}

export function createComplaintCounts(): ComplaintCounts {
  return {
    total: { count: 0, crashCount: 0, fireCount: 0, injuryCount: 0, deathCount: 0 },
    byComponent: [],
  };
}

function addCounts(sum: Counts, addend: Counts): void {
  sum.count += addend.count;
  sum.crashCount += addend.crashCount;
  sum.fireCount += addend.fireCount;
  sum.injuryCount += addend.injuryCount;
  sum.deathCount += addend.deathCount;
}

/** Adds `addend` to `sum` in place. */
export function addComplaintCounts(sum: ComplaintCounts, addend: ComplaintCounts): void {
  addCounts(sum.total, addend.total);
  for (const group of addend.byComponent) {
    const sumGroup = sum.byComponent.find(({ key }) => key === group.key);
    if (sumGroup) {
      addCounts(sumGroup, group);
    } else {
      sum.byComponent.push({ ...group });
    }
  }
}
