import { desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import {
  listingFeeds,
  listingPhotos,
  listingRevisions,
  listings,
} from '../../database/catalogSchema/listings.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { PricePoint } from './listingsSchema.ts';

export type StoredListing = typeof listings.$inferSelect & { feedName: string };
export type StoredPhoto = typeof listingPhotos.$inferSelect;

export interface ListingStore {
  /** Returns the listings of `vin`: those not removed first, then the most recently seen. */
  listListings(vin: string): StoredListing[];
  /** Returns the superseded values of a listing, oldest first. */
  listRevisions(listingId: number): PricePoint[];
  listPhotos(listingId: number): StoredPhoto[];
  findPhotoUrl(photoId: string): string | undefined;
}

export function createListingStore(catalog: Database): ListingStore {
  const selectListings = catalog
    .select({ ...getTableColumns(listings), feedName: listingFeeds.name })
    .from(listings)
    .innerJoin(listingFeeds, eq(listings.feedId, listingFeeds.id))
    .where(eq(listings.vin, sql.placeholder('vin')))
    .orderBy(desc(isNull(listings.removedAt)), desc(listings.lastSeenAt), desc(listings.id))
    .prepare();
  const { seenAt, price, mileage } = listingRevisions;
  const selectRevisions = catalog
    .select({ seenAt, price, mileage })
    .from(listingRevisions)
    .where(eq(listingRevisions.listingId, sql.placeholder('listingId')))
    .orderBy(seenAt)
    .prepare();
  const selectPhotos = catalog
    .select()
    .from(listingPhotos)
    .where(eq(listingPhotos.listingId, sql.placeholder('listingId')))
    .orderBy(listingPhotos.sortIndex)
    .prepare();
  const selectPhoto = catalog
    .select()
    .from(listingPhotos)
    .where(eq(listingPhotos.id, sql.placeholder('photoId')))
    .prepare();

  return {
    listListings: vin => selectListings.all({ vin }),
    listRevisions: listingId => selectRevisions.all({ listingId }),
    listPhotos: listingId => selectPhotos.all({ listingId }),
    findPhotoUrl: photoId => selectPhoto.get({ photoId })?.url,
  };
}
