import { and, eq, isNull } from 'drizzle-orm';
import { listings } from '../../database/catalogSchema/listings.ts';
import { ImportError } from '../../imports/ImportError.ts';
import { runImportTransaction } from '../../imports/importTransaction.ts';
import { refitValuations } from '../valuation/refitValuations.ts';
import { findFeed, listFeedModels, listFeeds, saveFeed } from './feedRegistry.ts';
import type { FeedDependencies } from './writeSnapshot.ts';

/** Unregisters the feed `name` and records its listings as removed. Their history stays. */
export function removeFeed({ catalog, clock }: FeedDependencies, name: string): Promise<void> {
  return runImportTransaction(catalog, async () => {
    const feed = findFeed(catalog, name);
    if (!feed) {
      const names = listFeeds(catalog).map(registeredFeed => registeredFeed.name);
      throw new ImportError(`feed "${name}" is not one of ${JSON.stringify(names)}`);
    }

    const modelNames = listFeedModels(catalog, feed);
    // Without a hash, importing the same file again restores the listings.
    saveFeed(catalog, { ...feed, location: null, contentHash: '' });
    catalog
      .update(listings)
      .set({ removedAt: clock().toISOString() })
      .where(and(eq(listings.feedId, feed.id), isNull(listings.removedAt)))
      .run();
    refitValuations(catalog, clock(), modelNames);
  });
}
