import { z } from 'zod';
import { APPLICATION_ID } from './products.ts';

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Reads a Google Play notification. Returns undefined for a test one and for another app's. */
export function extractPurchaseToken(base64Data: string): string | undefined {
  const { packageName, subscriptionNotification, voidedPurchaseNotification } =
    developerNotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  if (packageName !== APPLICATION_ID) return undefined;
  return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
}
