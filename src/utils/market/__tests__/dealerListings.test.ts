import { STUB_DEALER_LISTING } from '../../../../dev/stubApi/listings';
import { describeListingStatus, listPriceChanges } from '../dealerListings';

test('omits a revision that changed only the mileage', () => {
  expect(listPriceChanges(STUB_DEALER_LISTING).map(({ change }) => change)).toEqual([
    null,
    -700,
    -800,
  ]);
});

test('omits a revision with no price', () => {
  const priceHistory = [{ seenAt: '2027-01-01', price: null, mileage: 100 }];

  expect(listPriceChanges({ ...STUB_DEALER_LISTING, priceHistory })).toEqual([]);
});

test.each([
  [{ isLive: true }, 'For sale now'],
  [{ isLive: false, removedAt: '2027-01-05' }, 'Removed Jan 5, 2027'],
  [{ isLive: false, seenAt: '2026-12-01' }, 'Last seen Dec 1, 2026'],
])('describes %j as "%s"', (overrides, expectedStatus) => {
  expect(describeListingStatus({ ...STUB_DEALER_LISTING, ...overrides })).toBe(expectedStatus);
});
