import { integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { PriceModel } from '../../market/valuation/priceModel.ts';

// `refitValuations` derives both tables from `listings`.

export const priceModels = sqliteTable(
  'price_models',
  {
    id: integer('id').primaryKey(),
    make: text('make').notNull(),
    model: text('model').notNull(),
    /** When the newest fitted listing was last seen, as an ISO 8601 timestamp. */
    lastSeenAt: text('last_seen_at').notNull(),
    /** From this time on, too few of the fitted listings are live. */
    expiresAtMs: integer('expires_at_ms').notNull(),
    parameters: text('parameters', { mode: 'json' }).$type<PriceModel>().notNull(),
  },
  table => [uniqueIndex('price_models_name').on(table.make, table.model)],
);

/**
 * The fitted listings that can be comparables. The migration declares this table WITHOUT ROWID, so
 * that one model's listings around a longitude are on adjacent pages.
 */
export const valuedListings = sqliteTable(
  'valued_listings',
  {
    priceModelId: integer('price_model_id')
      .notNull()
      .references(() => priceModels.id, { onDelete: 'cascade' }),
    longitude: real('longitude').notNull(),
    listingId: integer('listing_id').notNull(),
    latitude: real('latitude').notNull(),
    year: integer('year').notNull(),
    vin: text('vin').notNull(),
    price: integer('price').notNull(),
    mileage: integer('mileage').notNull(),
    /** `ln(price / national value)` */
    residual: real('residual').notNull(),
    /** When the listing stops being live unless a feed confirms it. */
    expiresAtMs: integer('expires_at_ms').notNull(),
  },
  table => [primaryKey({ columns: [table.priceModelId, table.longitude, table.listingId] })],
);
