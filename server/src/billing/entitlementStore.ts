import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Entitlement, PaidTier } from '../accounts/profileSchema.ts';
import { entitlements } from '../database/appSchema/entitlements.ts';
import type { StoreDependencies } from '../dependencies.ts';

export interface EntitlementStore {
  /** Returns the unexpired entitlement that lasts longest. A user without one is on the free tier. */
  findActiveEntitlement(userId: string): Entitlement | undefined;
  /** Replaces the user's support grant. An `expiresAt` of null never expires. */
  grantTier(userId: string, tier: PaidTier, expiresAt: Date | null): void;
  /** Removes the user's support grant, but no store subscription. Returns false without a grant. */
  revokeTier(userId: string): boolean;
}

export function createEntitlementStore({
  appDatabase,
  clock,
}: StoreDependencies): EntitlementStore {
  const { tier, expiresAt, source, willRenew } = entitlements;
  const selectActive = appDatabase
    .select({ tier, expiresAt, source, willRenew })
    .from(entitlements)
    .where(
      and(
        eq(entitlements.userId, sql.placeholder('userId')),
        or(isNull(expiresAt), gt(expiresAt, sql.placeholder('now'))),
      ),
    )
    .orderBy(desc(isNull(expiresAt)), desc(expiresAt))
    .prepare();

  function revokeTier(userId: string): boolean {
    const result = appDatabase
      .delete(entitlements)
      .where(and(eq(entitlements.userId, userId), eq(source, 'support')))
      .run();
    return result.changes > 0;
  }

  return {
    findActiveEntitlement(userId) {
      return selectActive.get({ userId, now: clock().toISOString() });
    },

    grantTier(userId, grantedTier, grantExpiresAt) {
      appDatabase.transaction(transaction => {
        revokeTier(userId);
        transaction
          .insert(entitlements)
          .values({
            id: randomUUID(),
            userId,
            tier: grantedTier,
            expiresAt: grantExpiresAt?.toISOString(),
            source: 'support',
          })
          .run();
      });
    },

    revokeTier,
  };
}
