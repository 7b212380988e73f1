import {
  buildAmortizationSchedule,
  calculateMonthlyPayment,
  type Installment,
  roundToCents,
  sumInterest,
} from './loan';
import { calculateTax, NO_TAX_LIMITS, type TaxLimits } from './tax';

export const PAYMENT_FIELD_NAMES = [
  'price',
  'down',
  'tradeIn',
  'aprPct',
  'termMonths',
  'taxPct',
  'fees',
] as const;

export type PaymentFieldName = (typeof PAYMENT_FIELD_NAMES)[number];

export type PaymentInput = Record<PaymentFieldName, number>;

/** Amounts are in dollars. */
export interface Payment {
  input: PaymentInput;
  tax: number;
  /** The price with tax and fees, before the trade-in and the down payment. */
  totalPrice: number;
  amountFinanced: number;
  monthlyPayment: number;
  totalInterest: number;
  schedule: Installment[];
  /** The input that made the amount financed negative, which is then reported as 0. */
  excessInput: 'tradeIn' | 'down' | null;
}

export function calculatePayment(input: PaymentInput, limits: TaxLimits = NO_TAX_LIMITS): Payment {
  const { price, down, tradeIn, fees, aprPct, termMonths } = input;
  const tax = calculateTax(input, limits);
  const totalPrice = roundToCents(price + tax + fees);
  const amountDue = roundToCents(totalPrice - tradeIn - down);
  const loan = { principal: Math.max(0, amountDue), aprPct, termMonths };
  const schedule = buildAmortizationSchedule(loan);
  const excessCause = tradeIn > price ? 'tradeIn' : 'down';

  return {
    input,
    tax,
    totalPrice,
    amountFinanced: loan.principal,
    monthlyPayment: calculateMonthlyPayment(loan),
    totalInterest: sumInterest(schedule),
    schedule,
    excessInput: amountDue < 0 ? excessCause : null,
  };
}

/** Returns what is owed after `month` payments. */
export function getLoanBalance({ amountFinanced, schedule }: Payment, month: number): number {
  return month === 0 ? amountFinanced : (schedule[month - 1]?.balance ?? 0);
}
