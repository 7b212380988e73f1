import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { identities, users } from '../database/appSchema/accounts.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { AuthProvider } from './profileSchema.ts';

export type User = typeof users.$inferSelect;

export interface Identity {
  provider: AuthProvider;
  subject: string;
}

export interface UserStore {
  findUserByIdentity(identity: Identity): User | undefined;
  createUser(identity: Identity, email: string | null): User;
  updateUser(userId: string, changes: Partial<Omit<User, 'id' | 'createdAt'>>): void;
  /** Uses one free search atomically. Returns false when none is left. */
  chargeFreeSearch(userId: string): boolean;
}

export function createUserStore({ appDatabase, clock }: StoreDependencies): UserStore {
  return {
    findUserByIdentity({ provider, subject }) {
      return appDatabase
        .select(getTableColumns(users))
        .from(identities)
        .innerJoin(users, eq(users.id, identities.userId))
        .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
        .get();
    },

    createUser(identity, email) {
      return appDatabase.transaction(transaction => {
        const user = transaction
          .insert(users)
          .values({
            id: randomUUID(),
            email,
            authProvider: identity.provider,
            createdAt: clock().toISOString(),
          })
          .returning()
          .get();
        transaction
          .insert(identities)
          .values({ ...identity, userId: user.id })
          .run();
        return user;
      });
    },

    updateUser(userId, changes) {
      appDatabase.update(users).set(changes).where(eq(users.id, userId)).run();
    },

    chargeFreeSearch(userId) {
      const result = appDatabase
        .update(users)
        .set({ freeSearchesUsed: sql`${users.freeSearchesUsed} + 1` })
        .where(and(eq(users.id, userId), lt(users.freeSearchesUsed, users.freeSearchLimit)))
        .run();
      return result.changes === 1;
    },
  };
}
