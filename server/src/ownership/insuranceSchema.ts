import { z } from 'zod';

export const coverageLevelSchema = z
  .enum(['liability', 'standard', 'full'])
  .meta({ id: 'CoverageLevel' });

const insuranceQuoteSchema = z
  .object({
    level: coverageLevelSchema,
    monthly: z.int().describe('Dollars.'),
    monthlyByYear: z
      .array(z.int())
      .describe('For each of the next five years, as the vehicle ages.'),
  })
  .meta({ id: 'InsuranceQuote' });

export const insuranceSchema = z
  .object({
    stateName: z.string().nullable().describe('Null when the figures are national.'),
    defaultLevel: coverageLevelSchema,
    quotes: z.array(insuranceQuoteSchema).describe('One estimate for each level, cheapest first.'),
  })
  .meta({ id: 'Insurance' });

export type CoverageLevel = z.infer<typeof coverageLevelSchema>;
export type Insurance = z.infer<typeof insuranceSchema>;
