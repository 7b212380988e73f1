import type { Profile } from '../services/api/generated/schema';
import { joinDetails } from './format';

export function countFreeSearchesLeft({ freeSearchLimit, freeSearchesUsed }: Profile): number {
  return Math.max(0, freeSearchLimit - freeSearchesUsed);
}

/** "Atlanta, GA · 30301" */
export function formatLocation({ location, zip }: Profile): string {
  return joinDetails([location && `${location.city}, ${location.state}`, zip]);
}
