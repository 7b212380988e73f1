import type { JWSRenewalInfoDecodedPayload } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';
import { createLocalAppStore } from '../../dev/billing/localAppStore.ts';
import { APPLICATION_ID } from '../../src/billing/products.ts';
import {
  FIRST_PERIOD_END,
  SECOND_PERIOD_END,
  START_TIME_MS,
  startBillingServer,
} from './startBillingServer.ts';

/** Adds the signed transactions of one subscription, whose purchase the buyer has verified. */
async function startSubscribedServer() {
  const server = await startBillingServer();
  const { appStore, purchase } = server;
  const transactions = {
    purchased: await appStore.issueReceipt(purchase),
    refunded: await appStore.issueReceipt(purchase, { revocationDate: START_TIME_MS }),
    renewed: await appStore.issueReceipt({
      ...purchase,
      purchasedAt: FIRST_PERIOD_END,
      expiresAt: SECOND_PERIOD_END,
    }),
  };
  await server.verifyReceipt('appStore', transactions.purchased).expect(200);

  async function sendNotification(transaction: string, renewal?: JWSRenewalInfoDecodedPayload) {
    const notification = await server.signAppleNotification(transaction, renewal);
    await server.postAppleNotification(notification).expect(204);
    return notification;
  }

  return { ...server, transactions, sendNotification };
}

test('extends the entitlement on renewal', async () => {
  const { transactions, sendNotification, getEntitlement } = await startSubscribedServer();

  await sendNotification(transactions.renewed);

  expect(await getEntitlement()).toMatchObject({ expiresAt: SECOND_PERIOD_END });
});

test('grants a purchase that the app never sent', async () => {
  const server = await startBillingServer();
  const transaction = await server.appStore.issueReceipt(server.purchase);

  await server.postAppleNotification(await server.signAppleNotification(transaction));

  expect(await server.getEntitlement()).toMatchObject({ tier: 'tier1' });
});

test('keeps a canceled subscription until the end of its period', async () => {
  const server = await startSubscribedServer();

  await server.sendNotification(server.transactions.purchased, { autoRenewStatus: 0 });

  expect(await server.getEntitlement()).toMatchObject({ willRenew: false });
  server.advanceClock({ days: 30 });
  expect(await server.getEntitlement()).toBeNull();
});

test('keeps a grace period when the app sends the expired transaction again', async () => {
  const server = await startSubscribedServer();
  const gracePeriodExpiresDate = Date.parse(SECOND_PERIOD_END);
  server.advanceClock({ days: 31 });
  await server.sendNotification(server.transactions.purchased, { gracePeriodExpiresDate });
  const signedDate = server.clock().getTime();
  const receipt = await server.appStore.issueReceipt(server.purchase, { signedDate });

  const response = await server.verifyReceipt('appStore', receipt);

  expect(response.body.entitlement).toMatchObject({ expiresAt: SECOND_PERIOD_END });
});

test('ends the entitlement on refund', async () => {
  const { transactions, sendNotification, getEntitlement } = await startSubscribedServer();

  await sendNotification(transactions.refunded);

  expect(await getEntitlement()).toBeNull();
});

test('restores the entitlement when a refund is reversed', async () => {
  const { transactions, sendNotification, getEntitlement } = await startSubscribedServer();
  await sendNotification(transactions.refunded);

  await sendNotification(transactions.purchased);

  expect(await getEntitlement()).toMatchObject({ expiresAt: FIRST_PERIOD_END });
});

test('keeps the current period when an earlier one is refunded', async () => {
  const { transactions, sendNotification, getEntitlement } = await startSubscribedServer();
  await sendNotification(transactions.renewed);

  await sendNotification(transactions.refunded);

  expect(await getEntitlement()).toMatchObject({ expiresAt: SECOND_PERIOD_END });
});

test('refuses a transaction that was signed before its refund', async () => {
  const { transactions, sendNotification, verifyReceipt } = await startSubscribedServer();
  await sendNotification(transactions.refunded);

  const response = await verifyReceipt('appStore', transactions.purchased);

  expect(response.body.code).toBe('subscriptionInactive');
});

test('remembers a refund after the account is deleted', async () => {
  const server = await startSubscribedServer();
  await server.sendNotification(server.transactions.refunded);
  server.deleteBuyer();
  const newClient = server.createSignedInClient();

  const response = await server.verifyReceipt('appStore', server.transactions.purchased, newClient);

  expect(response.body.code).toBe('subscriptionInactive');
});

test('ignores a notification that is replayed after a refund', async () => {
  const server = await startSubscribedServer();
  const purchaseNotification = await server.sendNotification(server.transactions.purchased);
  await server.sendNotification(server.transactions.refunded);

  await server.postAppleNotification(purchaseNotification).expect(204);

  expect(await server.getEntitlement()).toBeNull();
});

test('ignores a notification that arrives after a newer one', async () => {
  const server = await startSubscribedServer();
  const delayedNotification = await server.signAppleNotification(server.transactions.purchased);
  await server.sendNotification(server.transactions.renewed);

  await server.postAppleNotification(delayedNotification).expect(204);

  expect(await server.getEntitlement()).toMatchObject({ expiresAt: SECOND_PERIOD_END });
});

test('refuses a notification whose transaction has an untrusted signature', async () => {
  const server = await startBillingServer();
  const transaction = await (await createLocalAppStore()).issueReceipt(server.purchase);

  const response = await server.postAppleNotification(
    await server.signAppleNotification(transaction),
  );

  expect(response.body.code).toBe('receiptInvalid');
});

const TEST_NOTIFICATION = {
  notificationType: 'TEST',
  data: { bundleId: APPLICATION_ID, environment: 'Sandbox' },
};

test('accepts a test notification', async () => {
  const { appStore, postAppleNotification } = await startBillingServer();

  const response = await postAppleNotification(await appStore.signPayload(TEST_NOTIFICATION));

  expect(response.status).toBe(204);
});

test('refuses a notification with an untrusted signature', async () => {
  const { postAppleNotification } = await startBillingServer();
  const untrustedStore = await createLocalAppStore();

  const response = await postAppleNotification(await untrustedStore.signPayload(TEST_NOTIFICATION));

  expect(response.body.code).toBe('receiptInvalid');
});
