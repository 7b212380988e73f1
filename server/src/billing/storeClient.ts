import { hash } from 'node:crypto';
import type { z } from 'zod';
import { entitlementSchema, type PaidTier } from '../accounts/profileSchema.ts';

export const storeNameSchema = entitlementSchema.shape.source
  .exclude(['support'])
  .meta({ id: 'StoreName' });

export type StoreName = z.infer<typeof storeNameSchema>;

/** A store's verified statement about one subscription. Dates are ISO 8601 text in UTC. */
export interface SubscriptionSnapshot {
  id: string;
  tier: PaidTier;
  /** The end of access: after a grace period, or at the time of a refund. */
  expiresAt: string;
  willRenew: boolean;
  /** Snapshots of one subscription are ordered by `purchasedAt`, then by `observedAt`. */
  purchasedAt: string;
  observedAt: string;
  /** The user id that the app attached to the purchase. That account may have been deleted. */
  purchaserId?: string;
  /** The `id` of the subscription that this one supersedes. */
  replacedId?: string;
  /** Present while the store awaits confirmation that the purchase was delivered. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  payload: string;
  /** The request's `Authorization` header, for a store that does not sign `payload`. */
  authorization?: string;
}

export interface StoreClient {
  verifyReceipt(receipt: string, signal: AbortSignal): Promise<SubscriptionSnapshot>;
  /** Returns null for an authentic notification that changes no subscription. */
  verifyNotification(
    notification: StoreNotification,
    signal: AbortSignal,
  ): Promise<SubscriptionSnapshot | null>;
}

/** A store that the operator has not configured is absent. */
export type StoreClients = Partial<Record<StoreName, StoreClient>>;

/** The database keeps no identifier that could be presented to a store. */
export function hashSubscriptionId(store: StoreName, storeIdentifier: string): string {
  return hash('sha256', `${store}:${storeIdentifier}`);
}
