import { STUB_DEALER_LISTING, STUB_LISTINGS } from '../../../../dev/stubApi/listings';
import { findOdometerWarning, rateMileage } from '../mileageCheck';

function createBaseline(typicalMileage: number) {
  return { typicalMileage, typicalMilesPerYear: 12_000 };
}

/** Takes each dealer's mileages, keyed by the date on which they were seen. */
function createListings(mileagesBySource: Record<string, Record<string, number>>) {
  const dealerListings = Object.entries(mileagesBySource).map(([source, mileages]) => ({
    ...STUB_DEALER_LISTING,
    source,
    priceHistory: Object.entries(mileages).map(([seenAt, mileage]) => ({
      seenAt,
      mileage,
      price: null,
    })),
  }));
  return { ...STUB_LISTINGS, dealerListings };
}

describe('rateMileage', () => {
  test.each([
    [40_000, 8000, 'Low mileage'],
    [60_000, 12_000, 'Typical mileage'],
    [80_000, 16_000, 'High mileage'],
  ])('rates %d miles in five years as %d a year: %s', (mileage, milesPerYear, label) => {
    expect(rateMileage(mileage, createBaseline(60_000))).toMatchObject({ milesPerYear, label });
  });

  test('does not extrapolate from an age under one year', () => {
    expect(rateMileage(3000, createBaseline(1000))).toMatchObject({
      milesPerYear: 3000,
      label: 'Typical mileage',
    });
  });
});

describe('findOdometerWarning', () => {
  test('warns when a listing showed more than the entered mileage', () => {
    expect(findOdometerWarning(STUB_LISTINGS, 41_000)?.message).toMatch(
      /58,200 mi .* you entered 41,000 mi/,
    );
  });

  test('ignores an entered mileage that is rounded down', () => {
    expect(findOdometerWarning(STUB_LISTINGS, 58_000)).toBeNull();
  });

  test('does not treat a missing mileage as 0', () => {
    expect(findOdometerWarning(STUB_LISTINGS, null)).toBeNull();
  });

  test('warns about two conflicting listings without an entered mileage', () => {
    const listings = createListings({
      'Second Motors': { '2027-01-04': 58_200 },
      'First Motors': { '2026-03-01': 91_000 },
    });

    expect(findOdometerWarning(listings, null)?.message).toMatch(
      /^First Motors .* 91,000 mi on Mar 1, 2026, but a later listing showed 58,200 mi/,
    );
  });

  test('ignores a later listing that rounds the mileage down', () => {
    const listings = createListings({ Motors: { '2026-03-01': 58_999, '2027-01-04': 58_000 } });

    expect(findOdometerWarning(listings, null)).toBeNull();
  });

  test('does not count an unchanged mileage as a later reading', () => {
    const listings = createListings({
      'First Motors': { '2026-03-01': 50_000, '2026-09-01': 50_000 },
      'Second Motors': { '2026-06-01': 55_000 },
    });

    expect(findOdometerWarning(listings, null)).toBeNull();
  });
});
