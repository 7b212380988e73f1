import type { PaidTier } from '../../services/api/generated/schema';
import type { TierOffer } from '../../services/billing/Billing';

export const TIER_NAMES: Record<PaidTier, string> = { tier1: 'Monthly', tier2: 'Yearly' };

const TIER_PERIODS: Record<PaidTier, string> = { tier1: 'month', tier2: 'year' };

/** "$49.99 a year" */
export function formatRenewalPrice({ displayPrice, tierId }: TierOffer): string {
  return `${displayPrice} a ${TIER_PERIODS[tierId]}`;
}
