import { and, desc, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { entitlements } from '../database/appSchema/entitlements.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { Entitlement } from './profileSchema.ts';

export interface EntitlementStore {
  /** Returns the unexpired entitlement that lasts longest. A user without one is on the free tier. */
  findActiveEntitlement(userId: string): Entitlement | undefined;
}

export function createEntitlementStore({
  appDatabase,
  clock,
}: StoreDependencies): EntitlementStore {
  const { tier, expiresAt, source } = entitlements;
  const selectActive = appDatabase
    .select({ tier, expiresAt, source })
    .from(entitlements)
    .where(
      and(
        eq(entitlements.userId, sql.placeholder('userId')),
        or(isNull(expiresAt), gt(expiresAt, sql.placeholder('now'))),
      ),
    )
    .orderBy(desc(isNull(expiresAt)), desc(expiresAt))
    .prepare();

  return {
    findActiveEntitlement(userId) {
      return selectActive.get({ userId, now: clock().toISOString() });
    },
  };
}
