import { z } from 'zod';
import { ProblemError } from '../http/problems.ts';
import { APPLICATION_ID } from './products.ts';

export interface GooglePlayApiSettings {
  apiUrl: string;
  getAccessToken: () => Promise<string>;
}

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent until the first payment completes. */
  expiryTime: z.iso.datetime().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

/** The fields of the Play Developer API's `SubscriptionPurchaseV2` that the server reads. */
const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.iso.datetime().optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

export type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

export interface GooglePlayApi {
  getSubscription(purchaseToken: string, signal: AbortSignal): Promise<PlaySubscription>;
  acknowledgePurchase(productId: string, purchaseToken: string, signal: AbortSignal): Promise<void>;
}

/** Also keeps a token such as `..` from changing the request's path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;

export function createGooglePlayApi(settings: GooglePlayApiSettings): GooglePlayApi {
  const baseUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function sendRequest(method: string, path: string, signal: AbortSignal): Promise<string> {
    const headers = { Authorization: `Bearer ${await settings.getAccessToken()}` };
    const response = await fetch(baseUrl + path, { method, headers, signal });
    const body = await response.text();
    if (response.ok) return body;

    if (method === 'GET') {
      if ([400, 404].includes(response.status)) throw new ProblemError('receiptInvalid');
      // Google stops serving a subscription 60 days after it expires.
      if (response.status === 410) throw new ProblemError('subscriptionInactive');
    }
    throw new Error(`Play Developer API ${method} failed with status ${response.status}`);
  }

  return {
    async getSubscription(purchaseToken, signal) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) throw new ProblemError('receiptInvalid');
      const body = await sendRequest('GET', `/subscriptionsv2/tokens/${purchaseToken}`, signal);
      return playSubscriptionSchema.parse(JSON.parse(body));
    },

    async acknowledgePurchase(productId, purchaseToken, signal) {
      const path = `/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
      await sendRequest('POST', path, signal);
    },
  };
}
