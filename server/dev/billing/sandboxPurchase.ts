import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import type { PaidTier } from '../../src/accounts/profileSchema.ts';

const PERIOD_MONTHS: Record<PaidTier, number> = { tier1: 1, tier2: 12 };

export const sandboxPurchaseSchema = z.object({
  id: z.string(),
  productId: z.string(),
  userId: z.string().optional(),
  purchasedAt: z.iso.datetime(),
});

export interface SandboxPurchase extends z.infer<typeof sandboxPurchaseSchema> {
  expiresAt: string;
}

export function calculatePeriodEnd(tier: PaidTier, periodStart: Date | string): string {
  return addMonths(periodStart, PERIOD_MONTHS[tier]).toISOString();
}
