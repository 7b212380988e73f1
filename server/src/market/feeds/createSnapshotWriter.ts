import { subDays } from 'date-fns/subDays';
import type { Database } from '../../database/openDatabase.ts';
import { createPhotoWriter } from './createPhotoWriter.ts';
import { DECODED_COLUMNS, DECODED_VALUES } from './decodeListings.ts';
import type { Feed } from './feedRegistry.ts';
import type { FeedListing } from './parseFeedListing.ts';

/** A VIN that returns sooner continues its listing, so relisting does not reset its days listed. */
const RELISTING_WINDOW_DAYS = 30;

const FEED_COLUMNS = `price, mileage, is_new, dealer_name, city, state, latitude, longitude, url,
  history_report_url, paint_name, paint_code, paint_hex, last_seen_at`;
const FEED_VALUES = `@price, @mileage, @isNew, @dealerName, @city, @state, @latitude, @longitude,
  @url, @historyReportUrl, @paintName, @paintCode, @paintHex, @seenAt`;

interface PreviousListing extends Pick<FeedListing, 'price' | 'mileage' | 'dealerName'> {
  id: number;
  changedAt: string;
  lastSeenAt: string;
  removedAt: string | null;
}

export interface SnapshotWriter {
  /** Returns false, and writes nothing, if the snapshot already has the listing's VIN. */
  writeListing(listing: FeedListing): boolean;
  /** Leaves the listing of `vin` as it is: neither confirmed nor removed. */
  retainListing(vin: string): void;
  /** Records the removal of the feed's listings that were neither written nor retained. */
  removeMissingListings(): void;
}

/** Merges one snapshot into the listing history. `feed.confirmedAt` identifies the snapshot. */
export function createSnapshotWriter(catalog: Database, feed: Feed): SnapshotWriter {
  const connection = catalog.$client;
  const { id: feedId, confirmedAt: seenAt } = feed;
  const relistingCutoff = subDays(seenAt, RELISTING_WINDOW_DAYS).toISOString();
  const writePhotos = createPhotoWriter(catalog);

  const selectPrevious = connection.prepare<[string, number], PreviousListing>(`
    SELECT id, price, mileage, dealer_name AS dealerName, changed_at AS changedAt,
      last_seen_at AS lastSeenAt, removed_at AS removedAt
    FROM listings INDEXED BY listings_vin WHERE vin = ? AND feed_id = ? ORDER BY id DESC LIMIT 1`);
  const insertListing = connection.prepare(`
    INSERT INTO listings (feed_id, vin, ${DECODED_COLUMNS}, in_stock_date, in_service_date,
      first_seen_at, changed_at, ${FEED_COLUMNS})
    VALUES (@feedId, @vin, ${DECODED_VALUES}, @inStockDate, @inServiceDate,
      @seenAt, @seenAt, ${FEED_VALUES})`);
  const updateListing = connection.prepare(`
    UPDATE listings SET (${FEED_COLUMNS}) = (${FEED_VALUES}), changed_at = @changedAt,
      in_stock_date = coalesce(@inStockDate, in_stock_date),
      in_service_date = coalesce(@inServiceDate, in_service_date), removed_at = NULL
    WHERE id = @id`);
  const insertRevision = connection.prepare<PreviousListing>(`
    INSERT INTO listing_revisions (listing_id, seen_at, price, mileage)
    VALUES (@id, @changedAt, @price, @mileage)`);
  const updateMissing = connection.prepare(`
    UPDATE listings SET removed_at = @seenAt
    WHERE feed_id = @feedId AND removed_at IS NULL AND last_seen_at < @seenAt
      AND id NOT IN (SELECT value FROM json_each(@retainedIds))`);
  const retainedIds = new Set<number>();

  function isSameListing(previous: PreviousListing, { dealerName }: FeedListing): boolean {
    const isSameDealer =
      previous.dealerName === null ||
      dealerName === feed.defaultDealerName ||
      dealerName?.toLowerCase() === previous.dealerName.toLowerCase();
    return isSameDealer && (previous.removedAt === null || previous.lastSeenAt > relistingCutoff);
  }

  function writeListing(listing: FeedListing): boolean {
    const previous = selectPrevious.get(listing.vin, feedId);
    if (previous?.lastSeenAt === seenAt) return false;

    const values = { feedId, seenAt, ...listing, isNew: Number(listing.isNew) };
    if (previous && isSameListing(previous, listing)) {
      const hasChanged = previous.price !== listing.price || previous.mileage !== listing.mileage;
      if (hasChanged) insertRevision.run(previous);
      const changedAt = hasChanged ? seenAt : previous.changedAt;
      updateListing.run({ id: previous.id, changedAt, ...values });
      writePhotos(previous.id, listing.photoUrls);
    } else {
      const listingId = Number(insertListing.run(values).lastInsertRowid);
      if (listing.photoUrls.length > 0) writePhotos(listingId, listing.photoUrls);
    }
    return true;
  }

  return {
    writeListing,
    retainListing(vin) {
      const previous = selectPrevious.get(vin, feedId);
      if (previous) retainedIds.add(previous.id);
    },
    removeMissingListings() {
      updateMissing.run({ feedId, seenAt, retainedIds: JSON.stringify([...retainedIds]) });
    },
  };
}
