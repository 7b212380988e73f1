import { STUB_MARKET, STUB_SPARSE_MARKET } from '../../../../dev/stubApi/market';
import { getPriceVerdict } from '../priceVerdict';

const { mileage } = STUB_MARKET;

// With a retail value of $21,450 and a spread of 0.06, each pair of prices straddles one limit.
test.each([
  [16_870, 'unusuallyLow'],
  [16_880, 'great'],
  [19_600, 'great'],
  [19_610, 'good'],
  [20_810, 'good'],
  [20_820, 'fair'],
  [22_770, 'fair'],
  [22_780, 'high'],
])('rates an asking price of %d as %s', (askingPrice, expectedRating) => {
  expect(getPriceVerdict(STUB_MARKET, { askingPrice, mileage })?.rating).toBe(expectedRating);
});

test('warns about a price far below the range', () => {
  expect(getPriceVerdict(STUB_MARKET, { askingPrice: 9000, mileage })).toMatchObject({
    tone: 'warning',
    advice: expect.stringContaining('Ask the seller why'),
  });
});

test('compares with the national value when there is no local value', () => {
  expect(getPriceVerdict(STUB_SPARSE_MARKET, { askingPrice: 22_000, mileage })).toMatchObject({
    scope: 'national',
    difference: 100,
  });
});

test.each([
  ['askingPrice is null', { askingPrice: null, mileage }],
  ['mileage is null', { askingPrice: 20_400, mileage: null }],
  ['the market was computed for another mileage', { askingPrice: 20_400, mileage: 120_000 }],
])('returns null when %s', (_condition, inputs) => {
  expect(getPriceVerdict(STUB_MARKET, inputs)).toBeNull();
});
