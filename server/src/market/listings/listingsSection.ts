import { defineSection } from '../../reports/defineSection.ts';
import { buildDealerListing, getProvenance } from './buildDealerListing.ts';
import { type HistoryReport, type ListingPhoto, listingsSchema } from './listingsSchema.ts';
import { createListingStore, type ListingStore, type StoredListing } from './listingStore.ts';

const PROVIDERS_BY_DOMAIN = new Map([
  ['carfax.com', 'CARFAX'],
  ['autocheck.com', 'AutoCheck'],
]);

function getProviderName(url: string): string {
  const { hostname } = new URL(url);
  return PROVIDERS_BY_DOMAIN.get(hostname.split('.').slice(-2).join('.')) ?? hostname;
}

function removeDuplicateUrls<Item extends { url: string }>(items: Item[]): Item[] {
  return items.filter((item, index) => items.findIndex(({ url }) => url === item.url) === index);
}

function listHistoryReports(listings: StoredListing[]): HistoryReport[] {
  return removeDuplicateUrls(
    listings.flatMap(listing => {
      const url = listing.historyReportUrl;
      return url === null ? [] : { provider: getProviderName(url), url, ...getProvenance(listing) };
    }),
  );
}

function listPhotos(store: ListingStore, listings: StoredListing[]): ListingPhoto[] {
  const photos = listings.flatMap(listing =>
    store.listPhotos(listing.id).map(photo => ({ ...photo, listing })),
  );
  return removeDuplicateUrls(photos).map(({ id, listing }) => ({
    photoId: id,
    ...getProvenance(listing),
  }));
}

export const listingsSection = defineSection({
  name: 'listings',
  dataSchema: listingsSchema,
  createReader({ catalog, clock }) {
    const store = createListingStore(catalog);

    return ({ vehicle }) => {
      const listings = store.listListings(vehicle.vin);
      const [newestListing] = listings;
      if (!newestListing) {
        return { status: 'unavailable', reason: 'None of our dealers has listed this VIN.' };
      }

      const dealerListings = listings.map(listing =>
        buildDealerListing(listing, store.listRevisions(listing.id), clock()),
      );
      return {
        status: 'available',
        source: [...new Set(listings.map(listing => listing.feedName))].join(', '),
        asOf: newestListing.removedAt ?? newestListing.lastSeenAt,
        data: {
          currentListing: dealerListings.find(listing => listing.isLive) ?? null,
          dealerListings,
          photos: listPhotos(store, listings),
          historyReports: listHistoryReports(listings),
        },
      };
    };
  },
});
