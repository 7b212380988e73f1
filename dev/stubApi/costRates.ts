import type { CostRates } from '../../src/services/api/generated/schema';

export const STUB_COST_RATES: CostRates = {
  stateName: 'Georgia',
  tax: {
    ratePct: 7,
    rateExceptions: [],
    tradeInCredit: 'full',
    maxTradeInCredit: null,
    maxTax: null,
    note: null,
  },
  loan: { newAprPct: 7, usedAprPct: 9.5, termMonths: 60 },
  energyPrices: {
    regular: { price: 3, area: 'Lower Atlantic' },
    midgrade: { price: 3.5, area: 'Lower Atlantic' },
    premium: { price: 4, area: 'Lower Atlantic' },
    diesel: { price: 4.5, area: 'Lower Atlantic' },
    electricity: { price: 0.15, area: 'Georgia' },
  },
  depreciationRates: [0.1, 0.1, 0.1, 0.1, 0.1],
  sources: {
    tax: { source: 'Sample tax rates', asOf: '2026-10' },
    fuel: { source: 'Sample fuel prices', asOf: '2026-12-28' },
    electricity: { source: 'Sample electricity prices', asOf: '2026-08' },
    depreciation: [{ source: 'Sample resale rates', asOf: '2025' }],
  },
};
