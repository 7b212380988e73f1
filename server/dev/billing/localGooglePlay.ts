import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { exportJWK, type JWTPayload, SignJWT } from 'jose';
import type { PlaySubscription } from '../../src/billing/googlePlayApi.ts';
import type { GooglePlaySettings } from '../../src/billing/googlePlayClient.ts';
import { APPLICATION_ID } from '../../src/billing/products.ts';
import { DEFAULT_SIGNING_KEYS } from '../signingKeys.ts';
import type { SandboxPurchase } from './sandboxPurchase.ts';

const ACCESS_TOKEN = 'local-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const PUSH_AUDIENCE = 'https://lotlight.test/notifications/google-play';
const PUSH_ACCOUNT = 'push@lotlight.test';

export interface LocalGooglePlay {
  settings: GooglePlaySettings;
  /** By purchase token. */
  subscriptions: Map<string, PlaySubscription>;
  /** By HTTP method. */
  faults: Map<string, 'failing' | 'hanging'>;
  /** Creates or replaces the subscription, and returns its purchase token. */
  issueReceipt(purchase: SandboxPurchase, overrides?: Partial<PlaySubscription>): Promise<string>;
  signPushToken(claims?: JWTPayload): Promise<string>;
  close(): void;
}

/** Serves the Play Developer API's subscription calls on a loopback port. */
export async function startLocalGooglePlay(
  signingKeys = DEFAULT_SIGNING_KEYS,
): Promise<LocalGooglePlay> {
  const subscriptions: LocalGooglePlay['subscriptions'] = new Map();
  const faults: LocalGooglePlay['faults'] = new Map();
  const { publicKey, privateKey } = signingKeys;
  const keys = [await exportJWK(publicKey)];

  const app = express();
  app.get('/jwks', (_request, response) => response.json({ keys }));
  app.use((request, response, next) => {
    const fault = faults.get(request.method);
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
    else if (fault === 'failing') response.sendStatus(500);
    else if (fault !== 'hanging') next();
  });
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = subscriptions.get(request.params.token);
    response.status(subscription ? 200 : 400).json(subscription);
  });
  app.post<string, { token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      const subscription = subscriptions.get(request.params.token);
      if (subscription) subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(subscription ? 204 : 400);
    },
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    settings: {
      apiUrl,
      getAccessToken: async () => ACCESS_TOKEN,
      push: {
        audience: PUSH_AUDIENCE,
        serviceAccountEmail: PUSH_ACCOUNT,
        jwksUrl: `${apiUrl}/jwks`,
      },
    },
    subscriptions,
    faults,
    async issueReceipt({ id, productId, userId, purchasedAt, expiresAt }, overrides) {
      subscriptions.set(id, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        startTime: purchasedAt,
        lineItems: [
          { productId, expiryTime: expiresAt, autoRenewingPlan: { autoRenewEnabled: true } },
        ],
        externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
        ...overrides,
      });
      return id;
    },
    signPushToken: claims =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        sub: 'local-push-account',
        email: PUSH_ACCOUNT,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
    close: () => server.close().closeAllConnections(),
  };
}
