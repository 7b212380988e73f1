import { Environment, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { SignJWT } from 'jose';
import type { AppStoreSettings } from '../../src/billing/appStoreClient.ts';
import { APPLICATION_ID } from '../../src/billing/products.ts';
import { generateCertificateChain } from './generateCertificateChain.ts';
import type { SandboxPurchase } from './sandboxPurchase.ts';

export interface LocalAppStore {
  settings: AppStoreSettings;
  signPayload(payload: object): Promise<string>;
  issueReceipt(
    purchase: SandboxPurchase,
    overrides?: JWSTransactionDecodedPayload,
  ): Promise<string>;
}

/** Signs as the App Store does, under a new root. Revocation is checked only with `ocspUrl`. */
export async function createLocalAppStore(ocspUrl?: string): Promise<LocalAppStore> {
  const { rootCertificate, x5c, signingKey } = await generateCertificateChain(ocspUrl);

  function signPayload(payload: object): Promise<string> {
    return new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(signingKey);
  }

  return {
    settings: {
      rootCertificates: [rootCertificate],
      appAppleId: 1,
      enableOnlineChecks: ocspUrl !== undefined,
    },
    signPayload,
    issueReceipt: (purchase, overrides) =>
      signPayload({
        bundleId: APPLICATION_ID,
        environment: Environment.SANDBOX,
        originalTransactionId: purchase.id,
        productId: purchase.productId,
        appAccountToken: purchase.userId,
        purchaseDate: Date.parse(purchase.purchasedAt),
        signedDate: Date.parse(purchase.purchasedAt),
        expiresDate: Date.parse(purchase.expiresAt),
        ...overrides,
      } satisfies JWSTransactionDecodedPayload),
  };
}
