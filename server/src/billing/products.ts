import { type PaidTier, paidTierSchema } from '../accounts/profileSchema.ts';
import { ProblemError } from '../http/problems.ts';

/** The iOS bundle ID and the Android package name. */
export const APPLICATION_ID = 'com.lotlight.app';

/** Both stores use the same product IDs. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  tier1: 'com.lotlight.app.monthly',
  tier2: 'com.lotlight.app.yearly',
};

export function requireProductTier(productId: string | undefined): PaidTier {
  const tier = paidTierSchema.options.find(option => PRODUCT_IDS[option] === productId);
  if (!tier) {
    throw new ProblemError('receiptInvalid', { detail: `Unknown productId ${productId}.` });
  }
  return tier;
}
