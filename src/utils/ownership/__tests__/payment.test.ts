import type { TaxRule } from '../../../services/api/generated/schema';
import { calculatePayment } from '../payment';
import {
  calculateTradeInTaxSavings,
  getStateTaxLimits,
  getStateTaxPct,
  NO_TAX_LIMITS,
} from '../tax';

const INPUT = {
  price: 30_000,
  tradeIn: 5000,
  taxPct: 6,
  fees: 500,
  down: 0,
  aprPct: 6,
  termMonths: 60,
};
const RULE: TaxRule = {
  ratePct: 6,
  rateExceptions: [],
  tradeInCredit: 'full',
  maxTradeInCredit: null,
  maxTax: null,
  note: null,
};

test('taxes the price less the trade-in', () => {
  expect(calculatePayment(INPUT)).toMatchObject({ amountFinanced: 27_000, monthlyPayment: 521.99 });
});

test('divides the amount evenly at an APR of 0', () => {
  expect(calculatePayment({ ...INPUT, aprPct: 0 })).toMatchObject({
    monthlyPayment: 450,
    totalInterest: 0,
  });
});

test.each(['tradeIn', 'down'])('names %s when it makes the amount negative', name => {
  expect(calculatePayment({ ...INPUT, [name]: 40_000 })).toMatchObject({
    amountFinanced: 0,
    monthlyPayment: 0,
    excessInput: name,
  });
});

test.each<[Partial<TaxRule>, boolean, number]>([
  [{ tradeInCredit: 'none' }, true, 1800],
  [{ tradeInCredit: 'newOnly' }, false, 1800],
  [{ tradeInCredit: 'newOnly' }, true, 1500],
  [{ maxTradeInCredit: 2000 }, false, 1680],
  [{ maxTax: 500 }, false, 500],
])('the rule %o with isNew %s gives a tax of %i', (rule, isNew, expectedTax) => {
  expect(calculatePayment(INPUT, getStateTaxLimits({ ...RULE, ...rule }, isNew)).tax).toBe(
    expectedTax,
  );
});

test.each([
  [50_001, true, 8],
  [50_000, true, 6],
  [50_001, false, 6],
])('a price of %i with isNew %s starts at a rate of %i', (price, isNew, expectedPct) => {
  const exception = { condition: 'new', minPrice: 50_001, maxPrice: null, ratePct: 8 } as const;

  expect(getStateTaxPct({ ...RULE, rateExceptions: [exception] }, price, isNew)).toBe(expectedPct);
});

test('a trade-in saves no tax once the tax cap applies', () => {
  expect(calculateTradeInTaxSavings(INPUT, NO_TAX_LIMITS)).toBe(300);
  expect(calculateTradeInTaxSavings(INPUT, { ...NO_TAX_LIMITS, maxTax: 500 })).toBe(0);
});
