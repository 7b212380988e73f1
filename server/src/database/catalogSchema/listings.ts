import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';

// Every `...At` column is an ISO 8601 timestamp in UTC, so text order is time order.

export const listingFeeds = sqliteTable('listing_feeds', {
  id: integer('id').primaryKey(),
  /** Shown to users as the source of the feed's listings. */
  name: text('name').notNull().unique(),
  /** The absolute path or URL that `sync` reads. It can hold credentials. Null for samples. */
  location: text('location'),
  defaultDealerName: text('default_dealer_name'),
  defaultZip: text('default_zip'),
  /** The SHA-256 of the last imported file. */
  contentHash: text('content_hash').notNull(),
  /** When a file with that hash was first imported. */
  confirmedAt: text('confirmed_at').notNull(),
});

/** One row per period in which one feed offered one VIN, so a VIN can have several rows. */
export const listings = sqliteTable(
  'listings',
  {
    id: integer('id').primaryKey(),
    feedId: integer('feed_id')
      .notNull()
      .references(() => listingFeeds.id, { onDelete: 'cascade' }),
    vin: text('vin').notNull(),

    // As the decoder gives them. `make`, `model` and `year` are null if the VIN does not decode.
    make: text('make'),
    model: text('model'),
    year: integer('year'),
    series: text('series'),
    trim: text('trim'),
    displayTrim: text('display_trim'),
    bodyType: text('body_type').$type<Vehicle['bodyType']>(),

    /** Dollars. Null when the feed has no price or a teaser price. */
    price: integer('price'),
    mileage: integer('mileage'),
    isNew: integer('is_new', { mode: 'boolean' }).notNull(),

    dealerName: text('dealer_name'),
    city: text('city'),
    state: text('state'),
    latitude: real('latitude'),
    longitude: real('longitude'),

    url: text('url'),
    historyReportUrl: text('history_report_url'),
    /** The id of the first row of `listing_photos`. */
    photoId: text('photo_id'),
    paintName: text('paint_name'),
    paintCode: text('paint_code'),
    paintHex: text('paint_hex'),

    /** The dealer's own date, as YYYY-MM-DD. */
    inStockDate: text('in_stock_date'),
    /** The start of the factory warranty, as YYYY-MM-DD. */
    inServiceDate: text('in_service_date'),
    firstSeenAt: text('first_seen_at').notNull(),
    /** When the current `price` and `mileage` were first seen. */
    changedAt: text('changed_at').notNull(),
    lastSeenAt: text('last_seen_at').notNull(),
    /** When the feed first lacked the VIN. */
    removedAt: text('removed_at'),
  },
  table => [
    index('listings_vin').on(table.vin),
    index('listings_feed').on(table.feedId),
    index('listings_model').on(table.make, table.model, table.year),
  ],
);

/** A listing's superseded prices and mileages. */
export const listingRevisions = sqliteTable(
  'listing_revisions',
  {
    listingId: integer('listing_id')
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    /** When these values were first seen. */
    seenAt: text('seen_at').notNull(),
    price: integer('price'),
    mileage: integer('mileage'),
  },
  table => [index('listing_revisions_listing').on(table.listingId)],
);

export const listingPhotos = sqliteTable(
  'listing_photos',
  {
    /** Random, because the photo route is public. */
    id: text('id').primaryKey(),
    listingId: integer('listing_id')
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    sortIndex: integer('sort_index').notNull(),
    url: text('url').notNull(),
  },
  table => [index('listing_photos_listing').on(table.listingId, table.sortIndex)],
);
