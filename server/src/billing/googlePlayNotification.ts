import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ProblemError } from '../http/problems.ts';
import { APPLICATION_ID } from './products.ts';

/** The authentication settings of the Pub/Sub push subscription. */
export interface PushSettings {
  audience: string;
  serviceAccountEmail: string;
  getSigningKey: JWTVerifyGetKey;
}

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Any Google Cloud customer can obtain a token for `audience`, so the sender is checked too. */
export async function authenticatePush(
  authorization: string,
  { audience, serviceAccountEmail, getSigningKey }: PushSettings,
  currentDate: Date,
): Promise<void> {
  const token = authorization.replace(/^Bearer /, '');
  const options = { issuer: GOOGLE_ISSUERS, audience, algorithms: ['RS256'], currentDate };
  try {
    const { payload } = await jwtVerify(token, getSigningKey, options);
    if (payload.email === serviceAccountEmail && payload.email_verified === true) return;
  } catch (error) {
    if (!(error instanceof errors.JOSEError) || error instanceof errors.JWKSTimeout) throw error;
  }
  throw new ProblemError('unauthenticated', { detail: 'A valid Pub/Sub push token is required.' });
}

/** Returns undefined for a test notification and for another app's on the same topic. */
export function extractPurchaseToken(base64Data: string): string | undefined {
  const { packageName, subscriptionNotification, voidedPurchaseNotification } =
    developerNotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  if (packageName !== APPLICATION_ID) return undefined;
  return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
}
