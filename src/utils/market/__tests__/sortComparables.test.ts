import { STUB_MARKET } from '../../../../dev/stubApi/market';
import { sortComparables } from '../sortComparables';

test.each([
  ['bestMatch', [20_900, 22_995, 19_750]],
  ['bestDeal', [20_900, 19_750, 22_995]],
  ['distance', [22_995, 20_900, 19_750]],
  ['price', [19_750, 20_900, 22_995]],
  ['mileage', [22_995, 20_900, 19_750]],
] as const)('sorts by %s', (orderName, expectedPrices) => {
  const comparables = sortComparables(STUB_MARKET.comparables, orderName);

  expect(comparables.map(comparable => comparable.price)).toEqual(expectedPrices);
});
