import { addDays } from 'date-fns/addDays';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { User } from '../accounts/userStore.ts';
import { users } from '../database/appSchema/accounts.ts';
import { sessions } from '../database/appSchema/auth.ts';
import type { StoreDependencies } from '../dependencies.ts';
import { generateToken, hashSecret } from './secrets.ts';

/** Fixed rather than sliding, so that authenticating a request writes nothing. */
const SESSION_LIFETIME_DAYS = 365;

export interface SessionStore {
  /** Returns the new session's token. Only its hash is stored. */
  createSession(userId: string): string;
  findSessionUser(sessionToken: string): User | undefined;
  revokeSession(sessionToken: string): void;
}

export function createSessionStore({ appDatabase, clock }: StoreDependencies): SessionStore {
  const selectUser = appDatabase
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare();

  return {
    createSession(userId) {
      const sessionToken = generateToken();
      const now = clock();
      appDatabase
        .insert(sessions)
        .values({
          tokenHash: hashSecret(sessionToken),
          userId,
          createdAt: now.toISOString(),
          expiresAt: addDays(now, SESSION_LIFETIME_DAYS).toISOString(),
        })
        .run();
      return sessionToken;
    },

    findSessionUser(sessionToken) {
      return selectUser.get({ tokenHash: hashSecret(sessionToken), now: clock().toISOString() });
    },

    revokeSession(sessionToken) {
      appDatabase
        .delete(sessions)
        .where(eq(sessions.tokenHash, hashSecret(sessionToken)))
        .run();
    },
  };
}
