import { describeYearlyPrice } from '../tierPrices';

const YEARLY = { price: 49.99, currencyCode: 'USD' };

test('gives the price per month and the saving over the monthly tier', () => {
  expect(describeYearlyPrice(YEARLY, { ...YEARLY, price: 9.99 })).toBe('$4.17 a month · save 58%');
});

test('claims no saving when the monthly tier costs less', () => {
  expect(describeYearlyPrice(YEARLY, { ...YEARLY, price: 3.99 })).toBe('$4.17 a month');
});

test("uses the storefront's currency", () => {
  expect(describeYearlyPrice({ price: 6000, currencyCode: 'JPY' }, undefined)).toBe('¥500 a month');
});
