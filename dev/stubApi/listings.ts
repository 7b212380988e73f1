import type { DealerListing, Listings } from '../../src/services/api/generated/schema';

const PROVENANCE = { source: 'Example Auto Group', seenAt: '2027-01-04T15:00:00.000Z' };

export const STUB_DEALER_LISTING: DealerListing = {
  id: 1,
  ...PROVENANCE,
  dealerName: PROVENANCE.source,
  city: 'Marietta',
  state: 'GA',
  url: 'https://dealer.example/accord',
  photoId: 'photo-1',
  price: 20_400,
  mileage: 58_200,
  isNew: false,
  paintName: 'Still Night Pearl',
  isLive: true,
  listedAt: '2026-11-20T15:00:00.000Z',
  removedAt: null,
  daysListed: 45,
  priceCutCount: 2,
  totalPriceCut: 1500,
  priceHistory: [
    { seenAt: '2026-11-20T15:00:00.000Z', price: 21_900, mileage: 58_150 },
    { seenAt: '2026-12-08T15:00:00.000Z', price: 21_200, mileage: 58_150 },
    { seenAt: '2026-12-15T15:00:00.000Z', price: 21_200, mileage: 58_200 },
    { seenAt: '2026-12-27T15:00:00.000Z', price: 20_400, mileage: 58_200 },
  ],
};

export const STUB_LISTINGS: Listings = {
  currentListing: STUB_DEALER_LISTING,
  dealerListings: [STUB_DEALER_LISTING],
  photos: ['photo-1', 'photo-2', 'photo-3'].map(photoId => ({ photoId, ...PROVENANCE })),
  historyReports: [{ provider: 'CARFAX', url: 'https://history.example/accord', ...PROVENANCE }],
};
