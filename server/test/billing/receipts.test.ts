import { describe, expect, test } from 'vitest';
import { PRODUCT_IDS } from '../../src/billing/products.ts';
import { entitlements, subscriptions } from '../../src/database/appSchema/entitlements.ts';
import { FIRST_PERIOD_END, startBillingServer } from './startBillingServer.ts';

describe.each(['appStore', 'googlePlay'] as const)('%s', store => {
  test.each(['tier1', 'tier2'] as const)('grants %s for its product', async tier => {
    const server = await startBillingServer();
    const receipt = await server[store].issueReceipt({
      ...server.purchase,
      productId: PRODUCT_IDS[tier],
    });

    const response = await server.verifyReceipt(store, receipt);

    expect(response.body).toMatchObject({
      tier,
      entitlement: { source: store, expiresAt: FIRST_PERIOD_END, willRenew: true },
    });
  });

  test('keeps one entitlement when a receipt is sent twice', async () => {
    const server = await startBillingServer();
    const receipt = await server[store].issueReceipt(server.purchase);

    await server.verifyReceipt(store, receipt).expect(200);
    await server.verifyReceipt(store, receipt).expect(200);

    expect(server.appDatabase.select().from(entitlements).all()).toHaveLength(1);
  });

  test.each(['not-a-receipt', '..', 'a/../b?c'])(
    'refuses the malformed receipt %s',
    async receipt => {
      const server = await startBillingServer();

      const response = await server.verifyReceipt(store, receipt);

      expect(response.body).toMatchObject({ status: 422, code: 'receiptInvalid' });
    },
  );

  test('refuses an unknown product', async () => {
    const server = await startBillingServer();
    const receipt = await server[store].issueReceipt({ ...server.purchase, productId: 'coins' });

    expect((await server.verifyReceipt(store, receipt)).body.code).toBe('receiptInvalid');
  });

  test('refuses an expired receipt', async () => {
    const server = await startBillingServer();
    const receipt = await server[store].issueReceipt(server.purchase);
    server.advanceClock({ days: 30 });

    expect((await server.verifyReceipt(store, receipt)).body.code).toBe('subscriptionInactive');
    expect(await server.getEntitlement()).toBeNull();
  });

  test('refuses a receipt that another account bought', async () => {
    const server = await startBillingServer();
    const otherClient = server.createSignedInClient();
    const receipt = await server[store].issueReceipt(server.purchase);

    const response = await server.verifyReceipt(store, receipt, otherClient);

    expect(response.body).toMatchObject({ status: 409, code: 'subscriptionInUse' });
    expect(await server.getEntitlement(otherClient)).toBeNull();
  });

  test("restores a deleted account's subscription to one new account", async () => {
    const server = await startBillingServer();
    const receipt = await server[store].issueReceipt(server.purchase);
    await server.verifyReceipt(store, receipt).expect(200);
    server.deleteBuyer();

    const responses = await Promise.all([
      server.verifyReceipt(store, receipt, server.createSignedInClient()),
      server.verifyReceipt(store, receipt, server.createSignedInClient()),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test("keeps neither the user's id nor the store's identifier after deletion", async () => {
    const server = await startBillingServer();
    await server
      .verifyReceipt(store, await server[store].issueReceipt(server.purchase))
      .expect(200);

    server.deleteBuyer();

    const keptRows = JSON.stringify(server.appDatabase.select().from(subscriptions).all());
    expect(keptRows).not.toContain(server.buyer.userId);
    expect(keptRows).not.toContain(server.purchase.id);
    expect(server.appDatabase.select().from(entitlements).all()).toEqual([]);
  });

  test('returns storeNotConfigured without the settings of the store', async () => {
    const server = await startBillingServer({ storeClients: {} });

    const response = await server.verifyReceipt(store, 'receipt');

    expect(response.body).toMatchObject({ status: 501, code: 'storeNotConfigured' });
  });
});
