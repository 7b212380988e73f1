import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { profileSchema } from '../../src/accounts/profileSchema.ts';
import { entitlements } from '../../src/database/appSchema/entitlements.ts';
import type { StoreDependencies } from '../../src/dependencies.ts';
import { definePublicRoute, type Route } from '../../src/http/defineRoute.ts';
import { calculatePeriodEnd } from './sandboxPurchase.ts';

export function defineTierRoute({ appDatabase, clock }: StoreDependencies): Route {
  return definePublicRoute({
    method: 'put',
    path: '/dev/tier',
    operationId: 'setTier',
    summary: "Replaces a user's entitlements with one period of `tier` from the App Store.",
    request: { body: z.object({ userId: z.uuid(), tier: profileSchema.shape.tier }) },
    response: z.void(),
    handle: ({ body: { userId, tier } }) => {
      appDatabase.delete(entitlements).where(eq(entitlements.userId, userId)).run();
      if (tier === 'free') return;

      const expiresAt = calculatePeriodEnd(tier, clock());
      appDatabase
        .insert(entitlements)
        .values({ id: randomUUID(), userId, tier, expiresAt, source: 'appStore', willRenew: true })
        .run();
    },
  });
}
