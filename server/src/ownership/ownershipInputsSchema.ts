import { z } from 'zod';
import { coverageLevelSchema } from './insuranceSchema.ts';

const amountSchema = z.int().min(0).max(9_999_999);

/** The user's overrides of the starting figures. Amounts are in dollars. */
export const ownershipInputsSchema = z
  .strictObject({
    price: amountSchema.min(1),
    down: amountSchema,
    tradeIn: amountSchema,
    aprPct: z.number().min(0).max(30),
    termMonths: z.int().min(12).max(96),
    taxPct: z.number().min(0).max(15),
    fees: z.int().min(0).max(99_999),
    usesStateTaxRule: z.boolean(),
    isCashPurchase: z.boolean(),
    coverageLevel: coverageLevelSchema,
    monthlyPremium: z.int().min(0).max(5000),
    yearlyMaintenance: z.int().min(0).max(99_999),
    depreciationPct: z.number().min(0).max(50),
    isFirstOwner: z.boolean(),
    milesPerYear: z.int().min(100).max(100_000),
    mpg: z.number().min(1).max(200),
    fuelPrice: z.number().min(0.5).max(50),
    kwhPer100Miles: z.number().min(5).max(200),
    electricityPrice: z.number().min(0).max(2),
    electricSharePct: z.int().min(0).max(100),
  })
  .partial()
  .meta({ id: 'OwnershipInputs' });
