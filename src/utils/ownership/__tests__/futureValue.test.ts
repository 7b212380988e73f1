import { adjustDepreciationRates, findNegativeEquity } from '../futureValue';
import { calculatePayment } from '../payment';

const CONSTANT_VALUE = { startValue: 10_000, rates: [0, 0, 0, 0, 0] };
const INPUT = { price: 12_000, down: 0, tradeIn: 0, aprPct: 0, termMonths: 24, taxPct: 0, fees: 0 };

test('finds the months in which the loan exceeds the value', () => {
  expect(findNegativeEquity(CONSTANT_VALUE, calculatePayment(INPUT))).toEqual({
    firstMonth: 0,
    lastMonth: 3,
  });
});

test('finds no such month after a sufficient down payment', () => {
  expect(findNegativeEquity(CONSTANT_VALUE, calculatePayment({ ...INPUT, down: 2000 }))).toBeNull();
});

test('more miles a year raise the depreciation rate', () => {
  expect(adjustDepreciationRates([0.1], 20_000)[0]).toBeCloseTo(0.12);
});
