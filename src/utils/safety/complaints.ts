import type { ComplaintGroup, Complaints } from '../../services/api/generated/schema';
import { formatCount, formatDate, joinDetails } from '../format';

/** Returns "9 crashes · 4 injuries", or an empty string when `group` reports no harm. */
export function describeHarm(group: ComplaintGroup): string {
  const { crashCount, fireCount, injuryCount, deathCount } = group;
  return joinDetails([
    crashCount > 0 && formatCount(crashCount, 'crash', 'crashes'),
    fireCount > 0 && formatCount(fireCount, 'fire'),
    injuryCount > 0 && formatCount(injuryCount, 'injury', 'injuries'),
    deathCount > 0 && formatCount(deathCount, 'death'),
  ]);
}

/** "Jan 2020 to Dec 2026" */
export function formatComplaintPeriod({ periodStart, periodEnd }: Complaints): string {
  return `${formatDate(periodStart, 'monthAndYear')} to ${formatDate(periodEnd, 'monthAndYear')}`;
}
