import { createAppleTokenStore, type AppleToken } from '../auth/appleTokenStore.ts';
import { createAppleProvider } from '../auth/providers/appleProvider.ts';
import type { AppDependencies } from '../dependencies.ts';
import { eraseUser } from './eraseUser.ts';

/** Erases the user at once, then revokes their Apple tokens. A failed revocation is only logged. */
export type AccountDeleter = (userId: string) => Promise<void>;

export function createAccountDeleter(
  dependencies: Pick<AppDependencies, 'appDatabase' | 'clock' | 'identity' | 'logger'>,
): AccountDeleter {
  const { appDatabase, clock, identity, logger } = dependencies;
  const apple = identity.apple && createAppleProvider(identity.apple, clock);
  const appleTokens = createAppleTokenStore(dependencies);

  async function revokeAppleToken(token: AppleToken): Promise<void> {
    try {
      if (!apple) throw new Error('APPLE_SIGN_IN_KEY_PATH is not set');
      await apple.revokeToken(token);
    } catch (err) {
      logger.error({ err }, 'Apple token revocation failed');
    }
  }

  return async userId => {
    const tokens = appleTokens.listTokens(userId);
    eraseUser(appDatabase, userId);
    await Promise.all(tokens.map(revokeAppleToken));
  };
}
