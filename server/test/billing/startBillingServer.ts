import type { JWSRenewalInfoDecodedPayload } from '@apple/app-store-server-library';
import { eq } from 'drizzle-orm';
import type { JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';
import { startLocalStores } from '../../dev/billing/localStores.ts';
import { APPLICATION_ID, PRODUCT_IDS } from '../../src/billing/products.ts';
import type { StoreName } from '../../src/billing/storeClient.ts';
import { users } from '../../src/database/appSchema/accounts.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { START_TIME, startTestServer, type TestServer } from '../support/startTestServer.ts';

export const START_TIME_MS = Date.parse(START_TIME);
export const FIRST_PERIOD_END = '2026-07-01T12:00:00.000Z';
export const SECOND_PERIOD_END = '2026-08-01T12:00:00.000Z';

/** Starts the API with both local stores, a signed-in `buyer` and that user's monthly `purchase`. */
export async function startBillingServer(overrides: Partial<AppDependencies> = {}) {
  const { appStore, googlePlay, storeClients } = await startLocalStores(() => server.clock());
  onTestFinished(() => googlePlay.close());
  const server: TestServer = await startTestServer({ storeClients, ...overrides });
  const buyer = server.createSignedInClient({ freeSearchesUsed: 3 });
  const purchase = {
    id: 'purchase-1',
    productId: PRODUCT_IDS.tier1,
    userId: buyer.userId,
    purchasedAt: START_TIME,
    expiresAt: FIRST_PERIOD_END,
  };

  function verifyReceipt(store: StoreName, receipt: string, client = buyer) {
    return client.post('/entitlements/verify').send({ store, receipt });
  }

  async function getEntitlement(client = buyer) {
    return (await client.get('/profile')).body.entitlement;
  }

  function deleteBuyer() {
    server.appDatabase.delete(users).where(eq(users.id, buyer.userId)).run();
  }

  /** Signs with the clock's current time, then advances it so that the next one is newer. */
  async function signAppleNotification(
    signedTransactionInfo: string,
    renewal: JWSRenewalInfoDecodedPayload = {},
  ) {
    const environment = 'Sandbox';
    const signedDate = server.clock().getTime();
    server.advanceClock({ seconds: 1 });
    const signedRenewalInfo = await appStore.signPayload({
      environment,
      signedDate,
      autoRenewStatus: 1,
      ...renewal,
    });
    const data = {
      bundleId: APPLICATION_ID,
      environment,
      signedTransactionInfo,
      signedRenewalInfo,
    };
    return appStore.signPayload({ signedDate, data });
  }

  function postAppleNotification(signedPayload: string) {
    return server.anonymousClient.post('/notifications/app-store').send({ signedPayload });
  }

  async function postGoogleNotification({
    event = { subscriptionNotification: { purchaseToken: purchase.id } } as object,
    claims = {} as JWTPayload,
    signer = googlePlay,
  } = {}) {
    const data = btoa(JSON.stringify({ packageName: APPLICATION_ID, ...event }));
    const pushToken = await signer.signPushToken({ exp: START_TIME_MS / 1000 + 3600, ...claims });
    return server.anonymousClient
      .post('/notifications/google-play')
      .auth(pushToken, { type: 'bearer' })
      .send({ message: { data } });
  }

  return {
    ...server,
    appStore,
    googlePlay,
    buyer,
    purchase,
    verifyReceipt,
    getEntitlement,
    deleteBuyer,
    signAppleNotification,
    postAppleNotification,
    postGoogleNotification,
  };
}
