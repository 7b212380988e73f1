import type { CostRates, OwnershipInputs } from '../../services/api/generated/schema';
import type { MarketValues } from '../market/marketValues';
import {
  calculatePayment,
  type Payment,
  type PaymentFieldName,
  type PaymentInput,
} from './payment';
import { getStateTaxLimits, getStateTaxPct, type TaxLimits } from './tax';

export interface PaymentPlan {
  /** The value of each field that the user has not entered. */
  defaults: Omit<PaymentInput, 'price'> & { price: number | null };
  /** Where the price in use comes from. Null when there is none. */
  priceSource: 'entered' | 'asking' | MarketValues['scope'] | null;
  usesMarketValue: boolean;
  /** The payment in use. Null without a price. */
  payment: Payment | null;
  stateTaxLimits: TaxLimits;
  /** Both payments, when the state's rule changes the tax. */
  comparison: { standard: Payment; state: Payment; usesStateTaxRule: boolean } | null;
}

interface PaymentPlanOptions {
  costRates: CostRates;
  inputs: Pick<OwnershipInputs, PaymentFieldName | 'usesStateTaxRule'>;
  askingPrice: number | null;
  marketValues: MarketValues | null;
  isNew: boolean;
}

function getPriceSource({
  inputs,
  askingPrice,
  marketValues,
}: PaymentPlanOptions): PaymentPlan['priceSource'] {
  if (inputs.price !== undefined) return 'entered';
  return askingPrice === null ? (marketValues?.scope ?? null) : 'asking';
}

/** Completes the user's `inputs` with this vehicle's and this state's starting figures. */
export function buildPaymentPlan(options: PaymentPlanOptions): PaymentPlan {
  const { costRates, askingPrice, marketValues, isNew } = options;
  const { usesStateTaxRule = false, ...fields } = options.inputs;
  const defaultPrice = askingPrice ?? marketValues?.retail ?? null;
  const price = fields.price ?? defaultPrice;
  const defaults = {
    price: defaultPrice,
    down: 0,
    tradeIn: 0,
    fees: 0,
    aprPct: isNew ? costRates.loan.newAprPct : costRates.loan.usedAprPct,
    termMonths: costRates.loan.termMonths,
    taxPct: getStateTaxPct(costRates.tax, price, isNew),
  };
  const stateTaxLimits = getStateTaxLimits(costRates.tax, isNew);
  const priceSource = getPriceSource(options);
  const usesMarketValue = priceSource === 'local' || priceSource === 'national';
  const plan = { defaults, stateTaxLimits, priceSource, usesMarketValue };
  if (price === null) return { ...plan, payment: null, comparison: null };

  const input = { ...defaults, ...fields, price };
  const standard = calculatePayment(input);
  const state = calculatePayment(input, stateTaxLimits);
  return {
    ...plan,
    payment: usesStateTaxRule ? state : standard,
    comparison: state.tax === standard.tax ? null : { standard, state, usesStateTaxRule },
  };
}
