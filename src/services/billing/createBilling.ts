import type { Account } from '../account/openAccount';
import { downloadQueryData, replaceQueryData } from '../account/queryDefinition';
import { queryKeys } from '../account/queryKeys';
import { getErrorCode } from '../api/ApiError';
import type { Entitlement, PaidTier } from '../api/generated/schema';
import type { Billing, StoreBilling } from './Billing';
import type { StorePurchase } from './specs/NativeStoreBilling';

export const PRODUCT_IDS: Record<PaidTier, string> = {
  tier1: 'com.lotlight.app.monthly',
  tier2: 'com.lotlight.app.yearly',
};

const TIER_ORDER: PaidTier[] = ['tier2', 'tier1'];

/** True when the server recorded the receipt and refused it, so that a retry changes nothing. */
function isFinalRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'subscriptionInactive' || code === 'subscriptionInUse';
}

export function createBilling(
  store: StoreBilling,
  { userId, api, queryClient }: Pick<Account, 'userId' | 'api' | 'queryClient'>,
): Billing {
  async function verifyPurchase({ transactionId, ...body }: StorePurchase): Promise<void> {
    try {
      const profile = await api.post('/entitlements/verify', { body });
      await replaceQueryData(queryClient, queryKeys.profile, profile);
    } catch (error) {
      if (isFinalRefusal(error)) await store.finishPurchase(transactionId);
      throw error;
    }
    await store.finishPurchase(transactionId);
  }

  async function verifyPurchases(purchases: StorePurchase[]): Promise<Entitlement | null> {
    const errors: unknown[] = [];
    await Promise.all(
      purchases.map(purchase => verifyPurchase(purchase).catch(error => errors.push(error))),
    );
    const profile = await downloadQueryData(queryClient, {
      queryKey: queryKeys.profile,
      queryFn: () => api.get('/profile'),
    });

    const blockingError = errors.find(error => getErrorCode(error) !== 'subscriptionInactive');
    if (!profile.entitlement && blockingError) throw blockingError;
    return profile.entitlement;
  }

  async function currentEntitlement(): Promise<Entitlement | null> {
    return verifyPurchases(await store.getPurchases());
  }

  return {
    currentEntitlement,

    async getTiers() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      if (products.length === 0) throw new Error('The store returned none of PRODUCT_IDS');
      return TIER_ORDER.flatMap(tierId =>
        products
          .filter(product => product.productId === PRODUCT_IDS[tierId])
          .map(product => ({ ...product, tierId })),
      );
    },

    async purchase(tierId) {
      // Takes no payment from an existing subscriber, or while the server is unreachable.
      if (await currentEntitlement()) return 'subscribed';

      const { status, purchase } = await store.purchaseProduct(PRODUCT_IDS[tierId], userId);
      if (status === 'pending' || status === 'canceled') return status;
      try {
        const entitlement = await (purchase ? verifyPurchases([purchase]) : currentEntitlement());
        return entitlement ? 'subscribed' : 'unconfirmed';
      } catch (error) {
        if (isFinalRefusal(error)) throw error;
        return 'unconfirmed';
      }
    },

    async restore() {
      if (!(await store.syncPurchases())) return 'restoreCanceled';
      return (await currentEntitlement()) ? 'subscribed' : 'nothingToRestore';
    },

    async reconcilePurchases() {
      const purchases = await store.getPurchases();
      if (purchases.length > 0) await verifyPurchases(purchases);
    },
  };
}
