import { z } from 'zod';

const provenanceShape = {
  source: z.string().describe('Display text: the dealer, or the feed if it names no dealer.'),
  seenAt: z.string().describe('ISO 8601.'),
};

const pricePointSchema = z
  .object({
    seenAt: z.string().describe('When these values were first seen. ISO 8601.'),
    price: z.int().nullable(),
    mileage: z.int().nullable(),
  })
  .meta({ id: 'PricePoint' });

const dealerListingSchema = z
  .object({
    id: z.int(),
    ...provenanceShape,
    dealerName: z.string().nullable(),
    city: z.string().nullable(),
    state: z.string().nullable(),
    url: z.string().nullable().describe('http or https.'),
    photoId: z.string().nullable(),
    price: z.int().nullable().describe('The latest asking price in dollars.'),
    mileage: z.int().nullable(),
    isNew: z.boolean(),
    paintName: z.string().nullable(),
    isLive: z.boolean().describe('False once removed, or unconfirmed for 14 days.'),
    listedAt: z.string().describe("The dealer's in-stock date, or when first seen. ISO 8601."),
    removedAt: z.string().nullable(),
    daysListed: z.int().describe('From `listedAt` to now if live, and otherwise to `seenAt`.'),
    priceCutCount: z.int(),
    totalPriceCut: z.int().describe('Dollars below the first price seen; 0 if not below it.'),
    priceHistory: z.array(pricePointSchema).describe('Oldest first; the last point is current.'),
  })
  .meta({ id: 'DealerListing' });

const listingPhotoSchema = z
  .object({ photoId: z.string(), ...provenanceShape })
  .meta({ id: 'ListingPhoto' });

const historyReportSchema = z
  .object({
    provider: z.string().describe('Display text: "CARFAX", "AutoCheck" or the host of `url`.'),
    url: z.string().describe('http or https.'),
    ...provenanceShape,
  })
  .meta({ id: 'HistoryReport' });

export const listingsSchema = z
  .object({
    currentListing: z.union([dealerListingSchema, z.null()]).describe('The newest live listing.'),
    dealerListings: z.array(dealerListingSchema).describe('Live first, then newest. Never empty.'),
    photos: z.array(listingPhotoSchema),
    historyReports: z.array(historyReportSchema),
  })
  .meta({ id: 'Listings' });

export type PricePoint = z.infer<typeof pricePointSchema>;
export type DealerListing = z.infer<typeof dealerListingSchema>;
export type ListingPhoto = z.infer<typeof listingPhotoSchema>;
export type HistoryReport = z.infer<typeof historyReportSchema>;
export type Listings = z.infer<typeof listingsSchema>;
