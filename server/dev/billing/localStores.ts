import { z } from 'zod';
import { createAppStoreClient } from '../../src/billing/appStoreClient.ts';
import { createGooglePlayClient } from '../../src/billing/googlePlayClient.ts';
import { requireProductTier } from '../../src/billing/products.ts';
import { type StoreClients, storeNameSchema } from '../../src/billing/storeClient.ts';
import type { Clock } from '../../src/clock.ts';
import { definePublicRoute, type Route } from '../../src/http/defineRoute.ts';
import { createLocalAppStore, type LocalAppStore } from './localAppStore.ts';
import { type LocalGooglePlay, startLocalGooglePlay } from './localGooglePlay.ts';
import { calculatePeriodEnd, sandboxPurchaseSchema } from './sandboxPurchase.ts';

export interface LocalStores {
  appStore: LocalAppStore;
  googlePlay: LocalGooglePlay;
  /** The production clients, configured to trust and call only the local stores. */
  storeClients: StoreClients;
}

export async function startLocalStores(clock: Clock): Promise<LocalStores> {
  const [appStore, googlePlay] = await Promise.all([createLocalAppStore(), startLocalGooglePlay()]);
  const storeClients = {
    appStore: createAppStoreClient(appStore.settings),
    googlePlay: createGooglePlayClient(googlePlay.settings, clock),
  };
  return { appStore, googlePlay, storeClients };
}

export function defineReceiptRoute(localStores: LocalStores): Route {
  return definePublicRoute({
    method: 'post',
    path: '/dev/receipts',
    operationId: 'issueReceipt',
    summary: "Returns a local store's receipt for a sandbox purchase.",
    request: { body: sandboxPurchaseSchema.extend({ store: storeNameSchema }) },
    response: z.object({ receipt: z.string() }),
    handle: async ({ body: { store, ...purchase } }) => {
      const tier = requireProductTier(purchase.productId);
      const expiresAt = calculatePeriodEnd(tier, purchase.purchasedAt);
      return { receipt: await localStores[store].issueReceipt({ ...purchase, expiresAt }) };
    },
  });
}
