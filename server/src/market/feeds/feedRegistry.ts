import { and, eq, isNull, or } from 'drizzle-orm';
import { listingFeeds, listings } from '../../database/catalogSchema/listings.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { ModelName } from '../valuation/refitValuations.ts';

export type Feed = typeof listingFeeds.$inferSelect;
export type FeedSettings = Pick<Feed, 'name' | 'location' | 'defaultDealerName' | 'defaultZip'>;

export function listFeeds(catalog: Database): Feed[] {
  return catalog.select().from(listingFeeds).orderBy(listingFeeds.name).all();
}

export function findFeed(catalog: Database, name: string): Feed | undefined {
  return catalog.select().from(listingFeeds).where(eq(listingFeeds.name, name)).get();
}

export function saveFeed(catalog: Database, feed: Omit<Feed, 'id'>): Feed {
  return catalog
    .insert(listingFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: listingFeeds.name, set: feed })
    .returning()
    .get();
}

/** Returns the models of the listings that the latest snapshot of `feed` holds or removed. */
export function listFeedModels(catalog: Database, feed: Feed): ModelName[] {
  return catalog
    .selectDistinct({ make: listings.make, model: listings.model })
    .from(listings)
    .where(
      and(
        eq(listings.feedId, feed.id),
        or(isNull(listings.removedAt), eq(listings.removedAt, feed.confirmedAt)),
      ),
    )
    .all()
    .flatMap(({ make, model }) => (make && model ? { make, model } : []));
}
