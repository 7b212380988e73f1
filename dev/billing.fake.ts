import type { StoreName, Tier } from '../src/services/api/generated/schema';
import type { StoreBilling } from '../src/services/billing/Billing';
import { PRODUCT_IDS } from '../src/services/billing/createBilling';
import type { StoreProduct, StorePurchase } from '../src/services/billing/specs/NativeStoreBilling';
import { devApi } from './devApi';
import { devSettings } from './devSettings';

interface SandboxPurchase {
  id: string;
  store: StoreName;
  productId: string;
  userId: string;
  purchasedAt: string;
  isPending: boolean;
}

export interface BillingSettings {
  sandboxStore: StoreName;
  storeStatus: 'available' | 'unavailable' | 'hanging';
  /** Changing it to `purchased` also approves a pending purchase. */
  purchaseOutcome: 'purchased' | 'failed' | 'canceled' | 'pending';
  /** The store account's subscription. Like a real one, it outlives sign-out and deletion. */
  sandboxPurchase: SandboxPurchase | null;
}

const PRODUCTS: StoreProduct[] = [
  { productId: PRODUCT_IDS.tier1, displayPrice: '$9.99', price: 9.99, currencyCode: 'USD' },
  { productId: PRODUCT_IDS.tier2, displayPrice: '$49.99', price: 49.99, currencyCode: 'USD' },
];

async function connectToStore(): Promise<void> {
  const { storeStatus } = devSettings.getState();
  if (storeStatus === 'unavailable') throw new Error('storeStatus is unavailable');
  if (storeStatus === 'hanging') await new Promise(() => {});
}

/** Receipts are not stored, because the dev server's local stores change keys when it restarts. */
async function fetchReceipt(purchase: SandboxPurchase): Promise<StorePurchase> {
  const response = await devApi.post<{ receipt: string }>('/receipts', purchase);
  return { store: purchase.store, transactionId: purchase.id, receipt: response.data.receipt };
}

/** Stands in for the native module. Its receipts pass the server's real verification. */
export const fakeStoreBilling: StoreBilling = {
  async getProducts(productIds) {
    await connectToStore();
    return PRODUCTS.filter(product => productIds.includes(product.productId));
  },

  async purchaseProduct(productId, userId) {
    await connectToStore();
    const { purchaseOutcome: status, sandboxStore: store } = devSettings.getState();
    if (status === 'failed') throw new Error('purchaseOutcome is failed');
    if (status === 'canceled') return { status };

    const sandboxPurchase = {
      id: `${userId}.${Date.now()}`,
      store,
      productId,
      userId,
      purchasedAt: new Date().toISOString(),
      isPending: status === 'pending',
    };
    devSettings.setState({ sandboxPurchase });
    if (status === 'pending') return { status };
    return { status, purchase: await fetchReceipt(sandboxPurchase) };
  },

  async getPurchases() {
    await connectToStore();
    const { sandboxPurchase } = devSettings.getState();
    if (!sandboxPurchase || sandboxPurchase.isPending) return [];
    return [await fetchReceipt(sandboxPurchase)];
  },

  syncPurchases: async () => true,

  finishPurchase: async () => {},

  onPurchasesChanged: listener => ({
    remove: devSettings.subscribe(({ purchaseOutcome, sandboxPurchase }) => {
      if (purchaseOutcome !== 'purchased' || !sandboxPurchase?.isPending) return;
      devSettings.setState({ sandboxPurchase: { ...sandboxPurchase, isPending: false } });
      listener();
    }),
  }),
};

/** Sets the tier on the dev server, and drops the sandbox purchase that would restore the old one. */
export async function setTier(userId: string, tier: Tier): Promise<void> {
  devSettings.setState({ sandboxPurchase: null });
  await devApi.put('/tier', { userId, tier });
}
