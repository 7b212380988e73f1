import type { TaxRule } from '../../services/api/generated/schema';
import { formatDollars } from '../format';
import { roundToCents } from './loan';

/** The caps of a state's rule, in dollars. Null is no cap. */
export type TaxLimits = Pick<TaxRule, 'maxTradeInCredit' | 'maxTax'>;

/** The standard formula: the whole trade-in is deducted and the tax has no cap. */
export const NO_TAX_LIMITS: TaxLimits = { maxTradeInCredit: null, maxTax: null };

interface TaxedSale {
  price: number;
  tradeIn: number;
  taxPct: number;
}

export function calculateTax({ price, tradeIn, taxPct }: TaxedSale, limits: TaxLimits): number {
  const credit = Math.min(tradeIn, limits.maxTradeInCredit ?? Infinity, price);
  return Math.min(roundToCents(((price - credit) * taxPct) / 100), limits.maxTax ?? Infinity);
}

/** Returns the tax that the trade-in saves. */
export function calculateTradeInTaxSavings(sale: TaxedSale, limits: TaxLimits): number {
  return roundToCents(calculateTax({ ...sale, tradeIn: 0 }, limits) - calculateTax(sale, limits));
}

export function getStateTaxLimits(rule: TaxRule, isNew: boolean): TaxLimits {
  const hasCredit = rule.tradeInCredit === 'full' || (rule.tradeInCredit === 'newOnly' && isNew);
  return { maxTradeInCredit: hasCredit ? rule.maxTradeInCredit : 0, maxTax: rule.maxTax };
}

export function getStateTaxPct(rule: TaxRule, price: number | null, isNew: boolean): number {
  if (price === null) return rule.ratePct;

  const exception = rule.rateExceptions.find(
    ({ condition, minPrice, maxPrice }) =>
      (condition === 'any' || condition === (isNew ? 'new' : 'used')) &&
      price >= minPrice &&
      price <= (maxPrice ?? Infinity),
  );
  return (exception ?? rule).ratePct;
}

/** Describes `limits`, which must differ from `NO_TAX_LIMITS`. */
export function describeTaxLimits(
  stateName: string,
  { maxTradeInCredit, maxTax }: TaxLimits,
): string {
  if (maxTax !== null) return `${stateName} caps the tax at ${formatDollars(maxTax)}.`;
  return maxTradeInCredit
    ? `${stateName} gives tax credit for only the first ${formatDollars(maxTradeInCredit)} of a trade-in.`
    : `${stateName} taxes this vehicle's full price, with no credit for a trade-in.`;
}
