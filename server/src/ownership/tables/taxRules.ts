// State taxes on a purchase from a dealer, from two compilations of state rules.
// Local rates are excluded. docs/ownership-estimates.md lists the states where sources conflict.
import type { TaxRule } from '../costRatesSchema.ts';
import type { StateCode } from '../states.ts';

type StateTaxRule = Pick<TaxRule, 'ratePct'> & Partial<TaxRule>;

export const TAX_RULES_SOURCE = { source: 'State tax rates', asOf: '2026-10' };

/** By calendar year. Public Acts 1 and 2 of 2018 remove the cap from 2029. */
export const MICHIGAN_TRADE_IN_CAPS: Record<number, number> = {
  2026: 12_000,
  2027: 13_000,
  2028: 14_000,
};

/** A state without `tradeInCredit` deducts the whole trade-in from the taxable amount. */
export const STATE_TAX_RULES: Record<StateCode, StateTaxRule> = {
  AL: { ratePct: 2 },
  AK: { ratePct: 0, note: 'Alaska has no state sales tax, but some towns charge one.' },
  AZ: { ratePct: 5.6 },
  AR: {
    ratePct: 6.5,
    note: 'Used vehicles pay no tax under $4,000, and 3.5% under $10,000.',
    rateExceptions: [
      { condition: 'used', minPrice: 0, maxPrice: 3999, ratePct: 0 },
      { condition: 'used', minPrice: 4000, maxPrice: 9999, ratePct: 3.5 },
    ],
  },
  CA: { ratePct: 7.25, tradeInCredit: 'none' },
  CO: { ratePct: 2.9 },
  CT: {
    ratePct: 6.35,
    note: 'Above $50,000 the whole price is taxed at 7.75%.',
    rateExceptions: [{ condition: 'any', minPrice: 50_001, maxPrice: null, ratePct: 7.75 }],
  },
  DE: { ratePct: 5.25, note: 'Delaware charges this as a document fee instead of sales tax.' },
  // An assumption within the published range.
  DC: {
    ratePct: 5,
    tradeInCredit: 'none',
    note: 'The excise tax runs from 1% to 11% by weight and city MPG. We assume 5%.',
  },
  FL: { ratePct: 6 },
  GA: {
    ratePct: 7,
    note: 'Georgia charges its title tax on fair market value, which can differ from the price.',
  },
  // HRS 237-3(b) deducts the trade-in allowance.
  HI: {
    ratePct: 4,
    note: 'With the county surcharge, dealers in Hawaii often charge about 4.7%.',
  },
  ID: { ratePct: 6 },
  IL: { ratePct: 6.25 },
  IN: { ratePct: 7 },
  IA: { ratePct: 5 },
  KS: { ratePct: 6.5 },
  // Kentucky Department of Revenue: new vehicles have had the trade-in allowance since July 2014.
  KY: { ratePct: 6 },
  LA: { ratePct: 5 },
  ME: { ratePct: 5.5 },
  MD: { ratePct: 6.5 },
  MA: { ratePct: 6.25 },
  MI: { ratePct: 6 },
  MN: { ratePct: 6.875 },
  MS: { ratePct: 5 },
  MO: { ratePct: 4.225 },
  MT: { ratePct: 0 },
  NE: { ratePct: 5.5 },
  NV: { ratePct: 6.85 },
  NH: { ratePct: 0 },
  NJ: { ratePct: 6.625 },
  NM: { ratePct: 4 },
  NY: { ratePct: 4 },
  NC: { ratePct: 3 },
  ND: { ratePct: 5 },
  OH: { ratePct: 5.75, tradeInCredit: 'newOnly' },
  OK: {
    ratePct: 4.5,
    note: 'This is 3.25% excise tax plus 1.25% sales tax. Sources disagree on the sales tax and on trade-in credit, so ask the dealer.',
  },
  OR: {
    ratePct: 0,
    note: 'Oregon has no sales tax. New vehicles pay a 0.5% privilege tax.',
    rateExceptions: [{ condition: 'new', minPrice: 0, maxPrice: null, ratePct: 0.5 }],
  },
  PA: { ratePct: 6 },
  RI: { ratePct: 7, note: 'Trading in a truck earns no tax credit in Rhode Island.' },
  SC: { ratePct: 5, maxTax: 500 },
  SD: { ratePct: 4 },
  TN: { ratePct: 7, note: 'Tennessee adds up to $44 in single article tax.' },
  TX: { ratePct: 6.25 },
  UT: { ratePct: 4.85 },
  VT: { ratePct: 6 },
  VA: { ratePct: 4.15, tradeInCredit: 'none', note: "Virginia's minimum tax is $75." },
  WA: { ratePct: 7 },
  WV: { ratePct: 6 },
  WI: { ratePct: 5 },
  WY: { ratePct: 4 },
};
