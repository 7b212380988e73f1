import { z } from 'zod';
import { profileSchema } from '../accounts/profileSchema.ts';
import { definePublicRoute, defineRoute } from '../http/defineRoute.ts';
import { storeNameSchema } from './storeClient.ts';

const STORE_PROBLEMS = ['storeNotConfigured', 'storeUnavailable'] as const;

const verifyEntitlement = defineRoute({
  method: 'post',
  path: '/entitlements/verify',
  operationId: 'verifyEntitlement',
  summary: 'Verifies a store receipt and gives its subscription to the user.',
  request: {
    body: z.object({
      store: storeNameSchema,
      receipt: z.string().min(1).describe("Apple's signed transaction or Google's purchase token."),
    }),
  },
  response: profileSchema,
  problems: ['subscriptionInUse', 'receiptInvalid', 'subscriptionInactive', ...STORE_PROBLEMS],
  handle: async ({ user, body }, { billing, profiles }) => {
    await billing.redeemReceipt(user.id, body.store, body.receipt);
    return profiles.getProfile(user);
  },
});

const receiveAppStoreNotification = definePublicRoute({
  method: 'post',
  path: '/notifications/app-store',
  operationId: 'receiveAppStoreNotification',
  summary: 'Applies an App Store Server Notification, version 2.',
  request: { body: z.object({ signedPayload: z.string() }) },
  response: z.void(),
  problems: ['receiptInvalid', ...STORE_PROBLEMS],
  handle: ({ body }, { billing }) =>
    billing.applyNotification('appStore', { payload: body.signedPayload }),
});

const receiveGooglePlayNotification = definePublicRoute({
  method: 'post',
  path: '/notifications/google-play',
  operationId: 'receiveGooglePlayNotification',
  summary: 'Applies a real-time developer notification from an authenticated Pub/Sub push.',
  request: {
    headers: z.object({ authorization: z.string().optional() }),
    body: z.object({ message: z.object({ data: z.base64() }) }),
  },
  response: z.void(),
  problems: ['identityRejected', 'providerUnavailable', ...STORE_PROBLEMS],
  handle: ({ headers: { authorization }, body }, { billing }) =>
    billing.applyNotification('googlePlay', { payload: body.message.data, authorization }),
});

export const BILLING_ROUTES = [
  verifyEntitlement,
  receiveAppStoreNotification,
  receiveGooglePlayNotification,
];
