import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ProblemError } from '../http/problems.ts';
import { APPLICATION_ID, requireProductTier } from './products.ts';
import { hashSubscriptionId, type StoreClient, type SubscriptionSnapshot } from './storeClient.ts';

export interface AppStoreSettings {
  rootCertificates: Buffer[];
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  /** Checks the signing certificates for revocation with OCSP. */
  enableOnlineChecks: boolean;
}

export function createAppStoreClient(settings: AppStoreSettings): StoreClient {
  const { rootCertificates, enableOnlineChecks, appAppleId } = settings;
  // App Review and TestFlight buy in the sandbox and call the production server. The library checks
  // no signature in its other environments, so those must never be listed here.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        APPLICATION_ID,
        appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Result>(
    verifyPayload: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const verifier of verifiers) {
      try {
        return await verifyPayload(verifier);
      } catch (error) {
        if (!isPermanentFailure(error)) throw error;
      }
    }
    throw new ProblemError('receiptInvalid');
  }

  return {
    verifyReceipt: receipt =>
      verifyInAnyEnvironment(async verifier => {
        const transaction = await verifier.verifyAndDecodeTransaction(receipt);
        // The app's copy may predate a refund and has no renewal information. Unless it reports the
        // refund itself, it is ordered before every notification about the same period.
        const observedAtMs = transaction.revocationDate ? transaction.signedDate : 0;
        return createSnapshot(transaction, observedAtMs);
      }),

    verifyNotification: ({ payload }) =>
      verifyInAnyEnvironment(async verifier => {
        const { data, signedDate } = await verifier.verifyAndDecodeNotification(payload);
        if (!data?.signedTransactionInfo) return null;

        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        const renewal = data.signedRenewalInfo
          ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
          : undefined;
        return createSnapshot(transaction, signedDate, renewal);
      }),
  };
}

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

function createSnapshot(
  transaction: JWSTransactionDecodedPayload,
  observedAtMs: number | undefined,
  renewal?: JWSRenewalInfoDecodedPayload,
): SubscriptionSnapshot {
  const { originalTransactionId, purchaseDate, expiresDate, revocationDate } = transaction;
  if (!originalTransactionId || !purchaseDate || !expiresDate || observedAtMs === undefined) {
    throw new ProblemError('receiptInvalid', { detail: 'The transaction is not a subscription.' });
  }

  const expiresAtMs = revocationDate ?? Math.max(expiresDate, renewal?.gracePeriodExpiresDate ?? 0);
  return {
    id: hashSubscriptionId('appStore', `${transaction.environment}:${originalTransactionId}`),
    tier: requireProductTier(transaction.productId),
    expiresAt: new Date(expiresAtMs).toISOString(),
    willRenew: renewal?.autoRenewStatus !== AutoRenewStatus.OFF,
    purchasedAt: new Date(purchaseDate).toISOString(),
    observedAt: new Date(observedAtMs).toISOString(),
    purchaserId: transaction.appAccountToken?.toLowerCase(),
  };
}
