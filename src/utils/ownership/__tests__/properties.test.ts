import fc from 'fast-check';
import { API_LIMITS } from '../../../services/api/generated/limits';
import { sumValues } from '../../math';
import { getProjectedValue } from '../futureValue';
import {
  calculateOwnershipCost,
  listYearlyDepreciation,
  listYearlyInterest,
} from '../ownershipCost';
import { calculatePayment } from '../payment';

fc.configureGlobal({ seed: 20_270_108, numRuns: 500 });

type InputName = keyof typeof API_LIMITS.OwnershipInputs;

function getRange(name: InputName) {
  const { minimum, maximum } = API_LIMITS.OwnershipInputs[name];
  return { min: minimum, max: maximum, noNaN: true };
}

const capArbitrary = fc.option(fc.nat(20_000));
const paymentArbitrary = fc
  .tuple(
    fc.record({
      price: fc.integer(getRange('price')),
      down: fc.oneof(fc.constant(0), fc.integer(getRange('down'))),
      tradeIn: fc.oneof(fc.constant(0), fc.integer(getRange('tradeIn'))),
      aprPct: fc.oneof(fc.double(getRange('aprPct')), fc.integer(getRange('aprPct'))),
      termMonths: fc.integer(getRange('termMonths')),
      taxPct: fc.double(getRange('taxPct')),
      fees: fc.integer(getRange('fees')),
    }),
    fc.record({ maxTradeInCredit: capArbitrary, maxTax: capArbitrary }),
  )
  .map(([input, limits]) => calculatePayment(input, limits));
const FIVE_ITEMS = { minLength: 5, maxLength: 5 };

test('principal payments sum to the amount financed', () => {
  fc.assert(
    fc.property(paymentArbitrary, ({ schedule, amountFinanced }) => {
      expect(sumValues(schedule.map(({ principal }) => principal))).toBeCloseTo(amountFinanced, 2);
    }),
  );
});

test('no allowed input gives NaN or a negative amount', () => {
  fc.assert(
    fc.property(paymentArbitrary, ({ monthlyPayment, totalInterest, tax, schedule }) => {
      const amounts = [monthlyPayment, totalInterest, tax, ...schedule.flatMap(Object.values)];

      expect(amounts.filter(amount => !Number.isFinite(amount) || amount < 0)).toEqual([]);
    }),
  );
});

test('yearly interest sums to the total interest of a loan of up to five years', () => {
  fc.assert(
    fc.property(paymentArbitrary, payment => {
      fc.pre(payment.input.termMonths <= 60);

      expect(sumValues(listYearlyInterest(payment))).toBeCloseTo(Math.round(payment.totalInterest));
    }),
  );
});

test('yearly depreciation sums to the price less the final value', () => {
  const ratesArbitrary = fc.array(
    fc.nat(50).map(percent => percent / 100),
    FIVE_ITEMS,
  );
  fc.assert(
    fc.property(fc.integer(getRange('price')), ratesArbitrary, (price, rates) => {
      const projection = { startValue: price * 0.9, rates };

      expect(sumValues(listYearlyDepreciation(price, projection))).toBe(
        price - getProjectedValue(projection, 60),
      );
    }),
  );
});

test('the known yearly parts sum to the total', () => {
  const part = fc.option(fc.array(fc.nat(100_000), FIVE_ITEMS));
  const partsArbitrary = fc.record({
    depreciation: part,
    insurance: part,
    fuel: part,
    maintenance: part,
    interest: part,
  });
  fc.assert(
    fc.property(partsArbitrary, parts => {
      expect(calculateOwnershipCost(parts).total).toBe(
        sumValues(Object.values(parts).flatMap(amounts => amounts ?? [])),
      );
    }),
  );
});
