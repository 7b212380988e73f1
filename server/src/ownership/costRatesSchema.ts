import { z } from 'zod';

const taxRuleSchema = z
  .object({
    ratePct: z.number().describe('The state rate, without local tax.'),
    rateExceptions: z
      .array(
        z.object({
          condition: z.enum(['new', 'used', 'any']),
          minPrice: z.int(),
          maxPrice: z.int().nullable(),
          ratePct: z.number(),
        }),
      )
      .describe('The first match replaces `ratePct`. The price bounds are inclusive.'),
    tradeInCredit: z.enum(['full', 'none', 'newOnly']),
    maxTradeInCredit: z.int().nullable(),
    maxTax: z.int().nullable(),
    note: z.string().nullable().describe('Display text.'),
  })
  .meta({ id: 'TaxRule' });

const energyPriceSchema = z
  .object({
    price: z.number().describe('Dollars a gallon, or a kWh.'),
    area: z.string().describe('Display text: "Georgia", "Midwest", "US".'),
  })
  .meta({ id: 'EnergyPrice' });

const sourceSchema = z.object({ source: z.string(), asOf: z.string() });

export const costRatesSchema = z
  .object({
    stateName: z.string().nullable().describe('Null when the figures are national.'),
    tax: taxRuleSchema,
    loan: z
      .object({ newAprPct: z.number(), usedAprPct: z.number(), termMonths: z.int() })
      .describe('Assumed starting terms.'),
    energyPrices: z.object({
      regular: energyPriceSchema,
      midgrade: energyPriceSchema,
      premium: energyPriceSchema,
      diesel: energyPriceSchema,
      electricity: energyPriceSchema,
    }),
    depreciationRates: z
      .array(z.number())
      .describe('The share of its value that the vehicle loses in each of the next five years.'),
    sources: z.object({
      tax: sourceSchema,
      fuel: sourceSchema,
      electricity: sourceSchema,
      depreciation: z.array(sourceSchema).describe('Empty when every rate is an assumption.'),
    }),
  })
  .meta({ id: 'CostRates' });

export type CostRates = z.infer<typeof costRatesSchema>;
export type TaxRule = z.infer<typeof taxRuleSchema>;
