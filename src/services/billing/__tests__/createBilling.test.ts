import { QueryClient } from '@tanstack/react-query';
import { STUB_PROFILE } from '../../../../dev/stubApi/fixtures';
import { failWith } from '../../../../dev/stubApi/routes';
import { startStubApi, type StubApi } from '../../../../dev/stubApi/startStubApi';
import { queryKeys } from '../../account/queryKeys';
import { createApiClient } from '../../api/createApiClient';
import type { Profile } from '../../api/generated/schema';
import type { StoreBilling } from '../Billing';
import { createBilling, PRODUCT_IDS } from '../createBilling';
import type { StorePurchase } from '../specs/NativeStoreBilling';

const PURCHASE: StorePurchase = { store: 'appStore', transactionId: '7', receipt: 'signed' };

const SUBSCRIBER_PROFILE: Profile = {
  ...STUB_PROFILE,
  tier: 'tier1',
  entitlement: { tier: 'tier1', expiresAt: null, source: 'appStore', willRenew: true },
};

let stubApi: StubApi;

beforeEach(async () => {
  stubApi = await startStubApi();
  let profile = STUB_PROFILE;
  stubApi.setRoutes({
    'get /profile': () => profile,
    'post /entitlements/verify': () => (profile = SUBSCRIBER_PROFILE),
  });
});

afterEach(() => stubApi.close());

function setUpBilling(overrides: Partial<StoreBilling> = {}) {
  const store: StoreBilling = {
    getProducts: async () => [],
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    getPurchases: async () => [],
    syncPurchases: async () => true,
    finishPurchase: jest.fn(),
    onPurchasesChanged: jest.fn(),
    ...overrides,
  };
  const account = {
    userId: STUB_PROFILE.id,
    api: createApiClient(stubApi.url),
    queryClient: new QueryClient(),
  };
  return { store, queryClient: account.queryClient, billing: createBilling(store, account) };
}

test("attaches the user's id to the purchase", async () => {
  const { store, billing } = setUpBilling();

  await billing.purchase('tier1');

  expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.tier1, STUB_PROFILE.id);
});

test('finishes a purchase that the server has verified', async () => {
  const { store, billing } = setUpBilling();

  expect(await billing.purchase('tier1')).toBe('subscribed');
  expect(store.finishPurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
});

test.each([
  [503, 'storeUnavailable'],
  [501, 'storeNotConfigured'],
  [422, 'receiptInvalid'],
] as const)('leaves a purchase unfinished after %i %s', async (status, code) => {
  stubApi.setRoutes({ 'post /entitlements/verify': failWith(status, code) });
  const { store, billing } = setUpBilling();

  expect(await billing.purchase('tier1')).toBe('unconfirmed');
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

test('takes no payment from a user who subscribed on another device', async () => {
  stubApi.setRoutes({ 'get /profile': () => SUBSCRIBER_PROFILE });
  const { store, billing } = setUpBilling();

  expect(await billing.purchase('tier2')).toBe('subscribed');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('takes no second payment while an earlier purchase is unverified', async () => {
  stubApi.setRoutes({ 'post /entitlements/verify': failWith(503, 'storeUnavailable') });
  const { store, billing } = setUpBilling({ getPurchases: async () => [PURCHASE] });

  await expect(billing.purchase('tier2')).rejects.toMatchObject({ code: 'storeUnavailable' });
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('verifies the existing purchase when the store reports alreadyOwned', async () => {
  const { billing } = setUpBilling({
    purchaseProduct: async () => ({ status: 'alreadyOwned' }),
    getPurchases: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]),
  });

  expect(await billing.purchase('tier1')).toBe('subscribed');
});

test('finishes an expired purchase and reports nothing to restore', async () => {
  stubApi.setRoutes({ 'post /entitlements/verify': failWith(422, 'subscriptionInactive') });
  const { store, billing } = setUpBilling({ getPurchases: async () => [PURCHASE] });

  expect(await billing.restore()).toBe('nothingToRestore');
  expect(store.finishPurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
});

test('a profile reply does not overwrite a tier that was cached after the request', async () => {
  const { queryClient, billing } = setUpBilling();
  stubApi.setRoutes({
    'get /profile': () => {
      queryClient.setQueryData(queryKeys.profile, SUBSCRIBER_PROFILE, {
        updatedAt: Date.now() + 1,
      });
      return STUB_PROFILE;
    },
  });

  await billing.currentEntitlement();

  expect(queryClient.getQueryData(queryKeys.profile)).toEqual(SUBSCRIBER_PROFILE);
});

test('reconcilePurchases sends no request when the device has no purchase', async () => {
  await setUpBilling().billing.reconcilePurchases();

  expect(stubApi.requests).toEqual([]);
});

test('getTiers rejects when the store has no products', async () => {
  await expect(setUpBilling().billing.getTiers()).rejects.toThrow('PRODUCT_IDS');
});
