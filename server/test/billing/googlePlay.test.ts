import { generateKeyPair } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startLocalGooglePlay } from '../../dev/billing/localGooglePlay.ts';
import { PRODUCT_IDS } from '../../src/billing/products.ts';
import { SECOND_PERIOD_END, START_TIME_MS, startBillingServer } from './startBillingServer.ts';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

describe('receipts', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants and acknowledges state %s',
    async state => {
      const { googlePlay, purchase, verifyReceipt } = await startBillingServer();
      const token = await googlePlay.issueReceipt(purchase, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect((await verifyReceipt('googlePlay', token)).body.tier).toBe('tier1');
      expect(googlePlay.subscriptions.get(token)?.acknowledgementState).toBe(ACKNOWLEDGED);
    },
  );

  test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'neither grants nor acknowledges state %s',
    async state => {
      const { googlePlay, purchase, verifyReceipt } = await startBillingServer();
      const token = await googlePlay.issueReceipt(purchase, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect((await verifyReceipt('googlePlay', token)).body.code).toBe('subscriptionInactive');
      expect(googlePlay.subscriptions.get(token)?.acknowledgementState).not.toBe(ACKNOWLEDGED);
    },
  );

  test('grants the tier when only the acknowledgement fails', async () => {
    const { googlePlay, purchase, verifyReceipt } = await startBillingServer();
    googlePlay.faults.set('POST', 'failing');

    const response = await verifyReceipt('googlePlay', await googlePlay.issueReceipt(purchase));

    expect(response.body.tier).toBe('tier1');
  });

  test('ends the subscription named by linkedPurchaseToken', async () => {
    const { googlePlay, purchase, verifyReceipt } = await startBillingServer();
    const linkedPurchaseToken = await googlePlay.issueReceipt({
      ...purchase,
      id: 'yearly-purchase',
      productId: PRODUCT_IDS.tier2,
      expiresAt: SECOND_PERIOD_END,
    });
    await verifyReceipt('googlePlay', linkedPurchaseToken).expect(200);
    const token = await googlePlay.issueReceipt(purchase, { linkedPurchaseToken });

    expect((await verifyReceipt('googlePlay', token)).body.tier).toBe('tier1');
  });

  test.each(['failing', 'hanging'] as const)('returns 503 when the API is %s', async fault => {
    const { googlePlay, purchase, verifyReceipt } = await startBillingServer({
      storeTimeoutMs: 500,
    });
    googlePlay.faults.set('GET', fault);

    const response = await verifyReceipt('googlePlay', await googlePlay.issueReceipt(purchase));

    expect(response.body).toMatchObject({ status: 503, code: 'storeUnavailable' });
  });
});

describe('notifications', () => {
  test('grants and acknowledges a purchase that the app never sent', async () => {
    const server = await startBillingServer();
    const token = await server.googlePlay.issueReceipt(server.purchase);

    await server.postGoogleNotification();

    expect(await server.getEntitlement()).toMatchObject({ source: 'googlePlay' });
    expect(server.googlePlay.subscriptions.get(token)?.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test('renews for the account that restored the subscription', async () => {
    const server = await startBillingServer();
    const token = await server.googlePlay.issueReceipt(server.purchase);
    server.deleteBuyer();
    const newClient = server.createSignedInClient();
    await server.verifyReceipt('googlePlay', token, newClient).expect(200);

    await server.googlePlay.issueReceipt({ ...server.purchase, expiresAt: SECOND_PERIOD_END });
    await server.postGoogleNotification();

    expect(await server.getEntitlement(newClient)).toMatchObject({ expiresAt: SECOND_PERIOD_END });
  });

  test('keeps a refund in force when the purchase notification is replayed', async () => {
    const { googlePlay, purchase, postGoogleNotification, getEntitlement } =
      await startBillingServer();
    const purchaseToken = await googlePlay.issueReceipt(purchase);
    await postGoogleNotification();
    await googlePlay.issueReceipt(purchase, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    await postGoogleNotification({ event: { voidedPurchaseNotification: { purchaseToken } } });
    expect(await getEntitlement()).toBeNull();

    await postGoogleNotification();

    expect(await getEntitlement()).toBeNull();
  });

  test.each([
    { aud: 'https://other.test' },
    { iss: 'https://other.test' },
    { email: 'other@example.com' },
    { email_verified: false },
    { exp: START_TIME_MS / 1000 - 1 },
  ])('refuses a push token with the claim %o', async claims => {
    const server = await startBillingServer();

    expect((await server.postGoogleNotification({ claims })).body.code).toBe('identityRejected');
  });

  test('refuses a push token signed with another key', async () => {
    const server = await startBillingServer();
    const signer = await startLocalGooglePlay(await generateKeyPair('RS256'));
    onTestFinished(() => signer.close());

    expect((await server.postGoogleNotification({ signer })).body.code).toBe('identityRejected');
  });

  test.each([
    { testNotification: { version: '1.0' } },
    { subscriptionNotification: { purchaseToken: 'unknown' } },
  ])('returns 204 for %o, so that it is not redelivered', async event => {
    const server = await startBillingServer();

    expect((await server.postGoogleNotification({ event })).status).toBe(204);
  });

  test('returns 503 while the API is failing, so that the notification is redelivered', async () => {
    const server = await startBillingServer();
    server.googlePlay.faults.set('GET', 'failing');

    expect((await server.postGoogleNotification()).status).toBe(503);
  });
});
