import type { Entitlement, Profile } from '../services/api/generated/schema';
import { formatDate, joinDetails } from './format';

export function countFreeSearchesLeft({ freeSearchLimit, freeSearchesUsed }: Profile): number {
  return Math.max(0, freeSearchLimit - freeSearchesUsed);
}

/** "Atlanta, GA · 30301" */
export function formatLocation({ location, zip }: Profile): string {
  return joinDetails([location && `${location.city}, ${location.state}`, zip]);
}

export function formatRenewal({ expiresAt, willRenew }: Entitlement): string {
  if (expiresAt === null) return 'No end date';
  return `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAt)}`;
}
