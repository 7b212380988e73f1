import { once } from 'node:events';
import type { AppDependencies } from '../dependencies.ts';
import { ProblemError } from '../http/problems.ts';
import type { StoreClient, StoreName, StoreNotification } from './storeClient.ts';
import { createSubscriptionStore } from './subscriptionStore.ts';

/** Covers all of a request's store calls, so that the 503 precedes the app's 15-second timeout. */
export const DEFAULT_STORE_TIMEOUT_MS = 10_000;

export interface BillingService {
  /** Resolves once `userId` holds the active subscription of `receipt`. */
  redeemReceipt(userId: string, store: StoreName, receipt: string): Promise<void>;
  applyNotification(store: StoreName, notification: StoreNotification): Promise<void>;
}

export function createBillingService(dependencies: AppDependencies): BillingService {
  const { storeClients, storeTimeoutMs = DEFAULT_STORE_TIMEOUT_MS, logger } = dependencies;
  const subscriptions = createSubscriptionStore(dependencies);

  async function callStore(
    store: StoreName,
    runOperation: (client: StoreClient, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const client = storeClients[store];
    if (!client) {
      throw new ProblemError('storeNotConfigured', { detail: `The ${store} settings are unset.` });
    }

    const signal = AbortSignal.timeout(storeTimeoutMs);
    try {
      // Apple's verifier and Google's token client accept no signal, hence the race.
      await Promise.race([runOperation(client, signal), once(signal, 'abort')]);
      signal.throwIfAborted();
    } catch (error) {
      if (error instanceof ProblemError) throw error;
      throw new ProblemError('storeUnavailable', { cause: error });
    }
  }

  return {
    redeemReceipt: (userId, store, receipt) =>
      callStore(store, async (client, signal) => {
        const snapshot = await client.verifyReceipt(receipt, signal);
        const { isActive, holderId } = subscriptions.applySnapshot(store, snapshot, userId);
        if (!isActive) throw new ProblemError('subscriptionInactive');
        if (holderId !== userId) throw new ProblemError('subscriptionInUse');

        // The user is entitled either way. The notification and the app's next launch both retry.
        await snapshot
          .acknowledgePurchase?.()
          .catch(err => logger.warn({ err }, 'Purchase acknowledgement failed'));
      }),

    applyNotification: (store, notification) =>
      callStore(store, async (client, signal) => {
        const snapshot = await client.verifyNotification(notification, signal);
        if (!snapshot) return;

        const { holderId } = subscriptions.applySnapshot(store, snapshot);
        if (holderId) await snapshot.acknowledgePurchase?.();
      }),
  };
}
