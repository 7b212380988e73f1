import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, inArray, lt, or, sql } from 'drizzle-orm';
import { identities, users } from '../database/appSchema/accounts.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { AuthProvider } from './profileSchema.ts';

export type User = typeof users.$inferSelect;

export interface Identity {
  provider: AuthProvider;
  subject: string;
}

export interface UserStore {
  findUserById(userId: string): User | undefined;
  findUserByIdentity(identity: Identity): User | undefined;
  /** Includes a Google account that shows `email` without having proven it. */
  listUsersByEmail(email: string): User[];
  createUser(identity: Identity, email: string | null): User;
  /** An identity that already belongs to a user stays with that user. */
  linkIdentities(userId: string, newIdentities: Identity[]): void;
  updateUser(userId: string, changes: Partial<Omit<User, 'id' | 'createdAt'>>): void;
  /** Uses one free search atomically. Returns false when none is left. */
  chargeFreeSearch(userId: string): boolean;
}

export function createUserStore({ appDatabase, clock }: StoreDependencies): UserStore {
  return {
    findUserById(userId) {
      return appDatabase.select().from(users).where(eq(users.id, userId)).get();
    },

    findUserByIdentity({ provider, subject }) {
      return appDatabase
        .select(getTableColumns(users))
        .from(identities)
        .innerJoin(users, eq(users.id, identities.userId))
        .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
        .get();
    },

    listUsersByEmail(email) {
      const ownerIds = appDatabase
        .select({ userId: identities.userId })
        .from(identities)
        .where(and(eq(identities.provider, 'email'), eq(identities.subject, email)));
      return appDatabase
        .select()
        .from(users)
        .where(or(eq(users.email, email), inArray(users.id, ownerIds)))
        .all();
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

    linkIdentities(userId, newIdentities) {
      appDatabase
        .insert(identities)
        .values(newIdentities.map(identity => ({ ...identity, userId })))
        .onConflictDoNothing()
        .run();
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
