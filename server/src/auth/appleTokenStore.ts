import { eq } from 'drizzle-orm';
import { appleTokens } from '../database/appSchema/auth.ts';
import type { StoreDependencies } from '../dependencies.ts';

export type AppleToken = Omit<typeof appleTokens.$inferSelect, 'userId'>;

export interface AppleTokenStore {
  saveToken(userId: string, token: AppleToken): void;
  listTokens(userId: string): AppleToken[];
}

export function createAppleTokenStore({ appDatabase }: StoreDependencies): AppleTokenStore {
  return {
    saveToken(userId, { subject, clientId, refreshToken }) {
      appDatabase
        .insert(appleTokens)
        .values({ userId, subject, clientId, refreshToken })
        .onConflictDoUpdate({
          target: [appleTokens.userId, appleTokens.subject, appleTokens.clientId],
          set: { refreshToken },
        })
        .run();
    },

    listTokens(userId) {
      return appDatabase.select().from(appleTokens).where(eq(appleTokens.userId, userId)).all();
    },
  };
}
