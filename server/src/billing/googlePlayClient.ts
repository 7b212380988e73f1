import { createGoogleVerifier } from '../auth/providers/googleProvider.ts';
import type { Clock } from '../clock.ts';
import { ProblemError } from '../http/problems.ts';
import { extractPurchaseToken } from './extractPurchaseToken.ts';
import { createGooglePlayApi, type GooglePlayApiSettings } from './googlePlayApi.ts';
import { requireProductTier } from './products.ts';
import { hashSubscriptionId, type StoreClient, type SubscriptionSnapshot } from './storeClient.ts';

export interface GooglePlaySettings extends GooglePlayApiSettings {
  /** The Pub/Sub push subscription authenticates with a Google identity token. */
  push: { jwksUrl: string; audience: string; serviceAccountEmail: string };
}

/** A canceled subscription runs to the end of its paid period. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

export function createGooglePlayClient(settings: GooglePlaySettings, clock: Clock): StoreClient {
  const api = createGooglePlayApi(settings);
  const { jwksUrl, audience, serviceAccountEmail } = settings.push;
  const verifyPushToken = createGoogleVerifier({ jwksUrl, clientIds: [audience] }, clock);

  async function authenticatePush(authorization: string): Promise<void> {
    const claims = await verifyPushToken(authorization.replace(/^Bearer /, ''), undefined);
    // Any Google Cloud customer can obtain a token for `audience`, so the sender is checked too.
    if (claims.verifiedEmail !== serviceAccountEmail) {
      throw new ProblemError('identityRejected', { detail: 'unexpected email claim' });
    }
  }

  async function verifyReceipt(
    purchaseToken: string,
    signal: AbortSignal,
  ): Promise<SubscriptionSnapshot> {
    // Read before the request, so that a slow response cannot overwrite a later request's.
    const observedAt = clock().toISOString();
    const subscription = await api.getSubscription(purchaseToken, signal);
    const { startTime, linkedPurchaseToken } = subscription;
    const [{ productId, expiryTime, autoRenewingPlan }] = subscription.lineItems;
    if (!startTime || !expiryTime) throw new ProblemError('subscriptionInactive');

    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const isAcknowledged = subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      id: hashSubscriptionId('googlePlay', purchaseToken),
      tier: requireProductTier(productId),
      expiresAt: isEntitled ? new Date(expiryTime).toISOString() : observedAt,
      willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
      purchasedAt: new Date(startTime).toISOString(),
      observedAt,
      purchaserId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      replacedId: linkedPurchaseToken && hashSubscriptionId('googlePlay', linkedPurchaseToken),
      acknowledgePurchase:
        isEntitled && !isAcknowledged
          ? () => api.acknowledgePurchase(productId, purchaseToken, signal)
          : undefined,
    };
  }

  return {
    verifyReceipt,

    // Only the token is taken from a notification, so its order and repetition do not matter.
    async verifyNotification({ payload, authorization = '' }, signal) {
      await authenticatePush(authorization);
      const purchaseToken = extractPurchaseToken(payload);
      if (!purchaseToken) return null;
      try {
        return await verifyReceipt(purchaseToken, signal);
      } catch (error) {
        // Pub/Sub redelivers after any error status, which cannot help a refused token.
        if (error instanceof ProblemError) return null;
        throw error;
      }
    },
  };
}
