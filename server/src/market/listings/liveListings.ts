import { subHours } from 'date-fns/subHours';

export const MAX_UNCONFIRMED_DAYS = 14;

/** A listing is live if `removedAt` is null and `lastSeenAt` is later than this timestamp. */
export function getLiveCutoff(now: Date): string {
  return subHours(now, MAX_UNCONFIRMED_DAYS * 24).toISOString();
}
