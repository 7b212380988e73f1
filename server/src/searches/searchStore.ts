import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import { searches } from '../database/appSchema/searches.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { RecentSearch } from './recentSearchSchema.ts';

const MAX_RECENT_SEARCHES = 20;

type NewSearch = Omit<typeof searches.$inferSelect, 'id' | 'isListed' | 'createdAt'>;

export interface SearchStore {
  /** Adds `search`, which replaces any earlier search of its VIN in the recent list. */
  addSearch(search: NewSearch): void;
  hideSearch(userId: string, vin: string): void;
  hasUnexpiredSearch(userId: string, vin: string): boolean;
  listRecentSearches(userId: string): Omit<RecentSearch, 'isFreeToOpen'>[];
}

/** Matches the searches that neither grant access at `now` nor appear in a recent list. */
export function buildStaleSearchFilter(now: Date): SQL {
  return sql`
    coalesce(${searches.accessExpiresAt}, '') <= ${now.toISOString()}
    AND (NOT ${searches.isListed} OR ${searches.createdAt} < (
      SELECT recent.created_at FROM searches AS recent
      WHERE recent.user_id = ${searches.userId} AND recent.is_listed = 1
      ORDER BY recent.created_at DESC LIMIT 1 OFFSET ${MAX_RECENT_SEARCHES - 1}
    ))`;
}

export function createSearchStore({ appDatabase, clock }: StoreDependencies): SearchStore {
  const matchesUser = eq(searches.userId, sql.placeholder('userId'));
  const matchesVin = eq(searches.vin, sql.placeholder('vin'));

  const selectUnexpired = appDatabase
    .select({ vin: searches.vin })
    .from(searches)
    .where(and(matchesUser, matchesVin, gt(searches.accessExpiresAt, sql.placeholder('now'))))
    .prepare();
  const selectRecent = appDatabase
    .select({ vin: searches.vin, label: searches.label, searchedAt: searches.createdAt })
    .from(searches)
    .where(and(matchesUser, eq(searches.isListed, true)))
    .orderBy(desc(searches.createdAt), desc(sql`rowid`))
    .limit(MAX_RECENT_SEARCHES)
    .prepare();
  const updateToUnlisted = appDatabase
    .update(searches)
    .set({ isListed: false })
    .where(and(matchesUser, matchesVin))
    .prepare();

  return {
    addSearch(search) {
      appDatabase.transaction(transaction => {
        updateToUnlisted.run({ userId: search.userId, vin: search.vin });
        transaction
          .insert(searches)
          .values({ ...search, id: randomUUID(), createdAt: clock().toISOString() })
          .run();
      });
    },

    hideSearch(userId, vin) {
      updateToUnlisted.run({ userId, vin });
    },

    hasUnexpiredSearch(userId, vin) {
      return selectUnexpired.get({ userId, vin, now: clock().toISOString() }) !== undefined;
    },

    listRecentSearches(userId) {
      return selectRecent.all({ userId });
    },
  };
}
