import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createLocalAppStore } from '../../dev/billing/localAppStore.ts';
import { createAppStoreClient } from '../../src/billing/appStoreClient.ts';
import { SECOND_PERIOD_END, START_TIME_MS, startBillingServer } from './startBillingServer.ts';

test('accepts a production transaction', async () => {
  const { appStore, purchase, verifyReceipt } = await startBillingServer();
  const receipt = await appStore.issueReceipt(purchase, { environment: 'Production' });

  expect((await verifyReceipt('appStore', receipt)).body.tier).toBe('tier1');
});

test.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
  'refuses a %s transaction signed under another root',
  async environment => {
    const { purchase, verifyReceipt } = await startBillingServer();
    const untrustedStore = await createLocalAppStore();
    const receipt = await untrustedStore.issueReceipt(purchase, { environment });

    expect((await verifyReceipt('appStore', receipt)).body.code).toBe('receiptInvalid');
  },
);

test('refuses a payload that was changed after signing', async () => {
  const { appStore, purchase, verifyReceipt } = await startBillingServer();
  const [header, , signature] = (await appStore.issueReceipt(purchase)).split('.');
  const extendedReceipt = await appStore.issueReceipt({
    ...purchase,
    expiresAt: SECOND_PERIOD_END,
  });
  const [, payload] = extendedReceipt.split('.');

  const response = await verifyReceipt('appStore', `${header}.${payload}.${signature}`);

  expect(response.body.code).toBe('receiptInvalid');
});

test("refuses another app's transaction", async () => {
  const { appStore, purchase, verifyReceipt } = await startBillingServer();
  const receipt = await appStore.issueReceipt(purchase, { bundleId: 'com.example.other' });

  expect((await verifyReceipt('appStore', receipt)).body.code).toBe('receiptInvalid');
});

test('refuses a refunded transaction', async () => {
  const { appStore, purchase, verifyReceipt } = await startBillingServer();
  const receipt = await appStore.issueReceipt(purchase, { revocationDate: START_TIME_MS });

  expect((await verifyReceipt('appStore', receipt)).body.code).toBe('subscriptionInactive');
});

test('moves a lapsed subscription to the account that buys it again', async () => {
  const server = await startBillingServer();
  const { appStore, purchase, verifyReceipt } = server;
  const firstReceipt = await appStore.issueReceipt(purchase);
  await verifyReceipt('appStore', firstReceipt).expect(200);
  server.advanceClock({ days: 35 });
  const secondBuyer = server.createSignedInClient();
  const secondReceipt = await appStore.issueReceipt({
    ...purchase,
    userId: secondBuyer.userId,
    purchasedAt: server.clock().toISOString(),
    expiresAt: SECOND_PERIOD_END,
  });

  expect((await verifyReceipt('appStore', secondReceipt, secondBuyer)).body.tier).toBe('tier1');
  expect((await verifyReceipt('appStore', firstReceipt)).body.code).toBe('subscriptionInUse');
});

test.each<[string, RequestListener]>([
  ['fails', (_request, response) => response.writeHead(500).end()],
  ['hangs', () => {}],
])('returns 503 when the OCSP responder %s', async (_fault, listener) => {
  const responder = createServer(listener).listen(0, '127.0.0.1');
  await once(responder, 'listening');
  onTestFinished(() => responder.close().closeAllConnections());
  const { port } = responder.address() as AddressInfo;
  const appStore = await createLocalAppStore(`http://127.0.0.1:${port}/`);
  const { purchase, verifyReceipt } = await startBillingServer({
    storeClients: { appStore: createAppStoreClient(appStore.settings) },
    storeTimeoutMs: 500,
  });

  const response = await verifyReceipt('appStore', await appStore.issueReceipt(purchase));

  expect(response.body).toMatchObject({ status: 503, code: 'storeUnavailable' });
});
