import { expect, test } from 'vitest';
import { FIRST_PERIOD_END, startBillingServer } from './startBillingServer.ts';

test('grantTier replaces the previous grant', async () => {
  const { services, buyer, getEntitlement } = await startBillingServer();
  services.entitlements.grantTier(buyer.userId, 'tier2', null);

  services.entitlements.grantTier(buyer.userId, 'tier1', new Date(FIRST_PERIOD_END));

  expect(await getEntitlement()).toMatchObject({ tier: 'tier1', expiresAt: FIRST_PERIOD_END });
});

test('revokeTier leaves a store subscription in force', async () => {
  const server = await startBillingServer();
  await server.verifyReceipt('appStore', await server.appStore.issueReceipt(server.purchase));
  server.services.entitlements.grantTier(server.buyer.userId, 'tier2', null);

  server.services.entitlements.revokeTier(server.buyer.userId);

  expect(await server.getEntitlement()).toMatchObject({ source: 'appStore' });
});
