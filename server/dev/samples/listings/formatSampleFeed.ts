import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import Papa from 'papaparse';
import type { SampleListing } from './generateSampleListings.ts';
import { buildSamplePhotoUrl } from './samplePhotos.ts';

/** The age in days of each snapshot of the sample feed, oldest first. */
export const SNAPSHOT_AGES = [190, 165, 164, 47, 26, 9, 0];

function buildRow(listing: SampleListing, ageDays: number, now: Date): Record<string, unknown> {
  const { vin, art, paint, dealer } = listing;
  const laterSnapshotCount = SNAPSHOT_AGES.filter(
    age => age < ageDays && age >= listing.lastSeenDaysAgo,
  ).length;
  const photoUrls = Array.from({ length: listing.photoCount }, (_, viewIndex) =>
    buildSamplePhotoUrl(art, paint.hex, viewIndex),
  );
  return {
    Type: 'Used',
    VIN: vin,
    Miles: listing.mileage,
    SellingPrice: listing.finalPrice + listing.priceCut * laterSnapshotCount,
    DateInStock: format(subDays(now, listing.listedDaysAgo), 'M/d/yyyy'),
    'Dealer Name': dealer.name,
    'Dealer Zip': dealer.zip,
    ExteriorColor: paint.name,
    Ext_Color_Code: paint.code,
    ExtColorHexCode: paint.hex,
    ImageList: photoUrls.join(','),
    'Listing Url': `https://example.com/listings/${vin}`,
    'History Report Url': listing.hasHistoryReport ? `https://example.com/history/${vin}` : '',
  };
}

/** Returns the feed as it was `ageDays` before `now`, with HomeNet's column names. */
export function formatSampleFeed(listings: SampleListing[], ageDays: number, now: Date): string {
  const rows = listings
    .filter(listing => listing.listedDaysAgo >= ageDays && listing.lastSeenDaysAgo <= ageDays)
    .map(listing => buildRow(listing, ageDays, now));
  // The title changes the file's hash, so that importing it confirms the listings.
  return `Sample inventory ${subDays(now, ageDays).toISOString()}\r\n${Papa.unparse(rows)}`;
}
