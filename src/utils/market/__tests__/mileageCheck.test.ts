import { STUB_LISTINGS } from '../../../../dev/stubApi/listings';
import { findOdometerWarning, rateMileage } from '../mileageCheck';

describe('rateMileage', () => {
  test.each([
    [40_000, 8000, 'Low mileage'],
    [60_000, 12_000, 'Typical mileage'],
    [80_000, 16_000, 'High mileage'],
  ])('rates %d miles in five years as %d a year: %s', (mileage, milesPerYear, label) => {
    expect(rateMileage(mileage, 60_000)).toMatchObject({ milesPerYear, label });
  });

  test('does not extrapolate from an age under one year', () => {
    expect(rateMileage(3000, 1000)).toMatchObject({ milesPerYear: 3000, label: 'Typical mileage' });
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
    const mileageConflict = {
      earlier: { mileage: 91_000, source: 'First Motors', seenAt: '2026-03-01' },
      later: { mileage: 58_200, source: 'Second Motors', seenAt: '2027-01-04' },
    };

    expect(findOdometerWarning({ ...STUB_LISTINGS, mileageConflict }, null)?.message).toMatch(
      /^First Motors .* 91,000 mi on Mar 1, 2026, but a later listing showed 58,200 mi/,
    );
  });
});
