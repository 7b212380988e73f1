import {
  focusManager,
  onlineManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAccount } from '../context/SessionContext';
import { queryKeys } from '../services/account/queryKeys';
import type { PaidTier } from '../services/api/generated/schema';
import type {
  Billing,
  PurchaseOutcome,
  RestoreOutcome,
  TierOffer,
} from '../services/billing/Billing';
import { createBilling } from '../services/billing/createBilling';

function useBilling(): Billing {
  const { storeBilling } = useServices();
  const account = useAccount();
  return useMemo(() => createBilling(storeBilling, account), [storeBilling, account]);
}

/** Prices are neither cached nor persisted, so the user sees what the store will charge. */
export function useTiers(): UseQueryResult<TierOffer[]> {
  const { getTiers } = useBilling();
  return useQuery({
    queryKey: queryKeys.tiers,
    queryFn: getTiers,
    gcTime: 0,
    persister: undefined,
  });
}

export type Checkout = UseMutationResult<
  PurchaseOutcome | RestoreOutcome,
  Error,
  PaidTier | 'restore'
>;

/** Buys a tier or restores purchases. They share a mutation so that only the last result shows. */
export function useCheckout(): Checkout {
  const { purchase, restore } = useBilling();
  return useMutation({
    mutationFn: async request => (request === 'restore' ? restore() : purchase(request)),
  });
}

/** Verifies the device's purchases at launch, on foreground, on reconnect and on store events. */
export function usePurchaseReconciliation(): void {
  const { storeBilling } = useServices();
  const { reconcilePurchases } = useBilling();

  useEffect(() => {
    function reconcileWhenActive(): void {
      if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
      // The store keeps an unverified purchase, so the next event retries it.
      reconcilePurchases().catch(() => {});
    }

    reconcileWhenActive();
    const storeSubscription = storeBilling.onPurchasesChanged(reconcileWhenActive);
    const unsubscribeFromFocus = focusManager.subscribe(reconcileWhenActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconcileWhenActive);
    return () => {
      storeSubscription.remove();
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [storeBilling, reconcilePurchases]);
}
