import { eq } from 'drizzle-orm';
import { users } from '../database/appSchema/accounts.ts';
import { entitlements, subscriptions } from '../database/appSchema/entitlements.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { StoreName, SubscriptionSnapshot } from './storeClient.ts';

type Subscription = typeof subscriptions.$inferSelect;

export interface SubscriptionStatus {
  isActive: boolean;
  /** The user whom the subscription serves. Undefined until an account claims it. */
  holderId: string | undefined;
}

export interface SubscriptionStore {
  /**
   * Stores `snapshot` unless a newer one is stored, and updates the holder's entitlement.
   * `claimantId` becomes the holder only when no existing account bought or holds the subscription.
   */
  applySnapshot(
    store: StoreName,
    snapshot: SubscriptionSnapshot,
    claimantId?: string,
  ): SubscriptionStatus;
}

function isNewer(subscription: Subscription, other: Subscription): boolean {
  if (subscription.purchasedAt === other.purchasedAt) {
    return subscription.observedAt > other.observedAt;
  }
  return subscription.purchasedAt > other.purchasedAt;
}

export function createSubscriptionStore({
  appDatabase,
  clock,
}: StoreDependencies): SubscriptionStore {
  function isExistingUser(userId: string | undefined): boolean {
    if (!userId) return false;
    return appDatabase.select().from(users).where(eq(users.id, userId)).get() !== undefined;
  }

  function findHolderId(id: string): string | undefined {
    return appDatabase.select().from(entitlements).where(eq(entitlements.id, id)).get()?.userId;
  }

  /** Returns the id of the user who held it. */
  function deleteEntitlement(id: string): string | undefined {
    return appDatabase.delete(entitlements).where(eq(entitlements.id, id)).returning().get()
      ?.userId;
  }

  function applySnapshot(
    source: StoreName,
    snapshot: SubscriptionSnapshot,
    claimantId?: string,
  ): SubscriptionStatus {
    const { id, purchaserId, replacedId } = snapshot;
    const stored = appDatabase.select().from(subscriptions).where(eq(subscriptions.id, id)).get();
    const isStale = stored !== undefined && isNewer(stored, snapshot);
    const { tier, expiresAt, willRenew, purchasedAt, observedAt } = isStale ? stored : snapshot;

    const subscription = { id, tier, expiresAt, willRenew, purchasedAt, observedAt };
    appDatabase
      .insert(subscriptions)
      .values(subscription)
      .onConflictDoUpdate({ target: subscriptions.id, set: subscription })
      .run();

    const replacedHolderId = replacedId ? deleteEntitlement(replacedId) : undefined;
    const currentHolderId = findHolderId(id) ?? replacedHolderId;
    // Apple keeps the identifier when a lapsed subscription is bought again from another account,
    // so the purchaser in an up-to-date snapshot takes precedence over the current holder.
    const candidateIds = isStale ? [currentHolderId, purchaserId] : [purchaserId, currentHolderId];
    const holderId = [...candidateIds, claimantId].find(isExistingUser);
    if (holderId) {
      const entitlement = { id, userId: holderId, tier, expiresAt, willRenew, source };
      appDatabase
        .insert(entitlements)
        .values(entitlement)
        .onConflictDoUpdate({ target: entitlements.id, set: entitlement })
        .run();
    }
    return { holderId, isActive: expiresAt > clock().toISOString() };
  }

  return { applySnapshot: appDatabase.$client.transaction(applySnapshot).immediate };
}
