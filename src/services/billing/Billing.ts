import type { Entitlement, PaidTier } from '../api/generated/schema';
import type { Spec, StoreProduct } from './specs/NativeStoreBilling';

/** The device's store: StoreKit 2 or Play Billing. */
export interface StoreBilling extends Omit<Spec, 'onPurchasesChanged'> {
  onPurchasesChanged: (listener: () => void) => { remove: () => void };
}

export interface TierOffer extends StoreProduct {
  tierId: PaidTier;
}

/** `unconfirmed` means that the store took payment and the server has not verified it yet. */
export type PurchaseOutcome = 'subscribed' | 'pending' | 'canceled' | 'unconfirmed';

export type RestoreOutcome = 'subscribed' | 'nothingToRestore' | 'restoreCanceled';

export interface Billing {
  /** Returns the tiers on sale, longest period first. Rejects when the store has none. */
  getTiers: () => Promise<TierOffer[]>;
  purchase: (tierId: PaidTier) => Promise<PurchaseOutcome>;
  restore: () => Promise<RestoreOutcome>;
  /**
   * Verifies the device's purchases and returns the server's decision. Rejects rather than return
   * null while a purchase is unverified or belongs to another account.
   */
  currentEntitlement: () => Promise<Entitlement | null>;
  /** Like `currentEntitlement`, but sends no request when the device has no purchase. */
  reconcilePurchases: () => Promise<void>;
}
