import { z } from 'zod';
import { vehicleSchema } from '../decoder/vehicleSchema.ts';

export const MAX_COMPARABLE_COUNT = 24;

const comparableSchema = z
  .object({
    id: z.string().describe("The listed vehicle's VIN."),
    year: z.int(),
    trim: z.string().nullable(),
    bodyType: vehicleSchema.shape.bodyType,
    paintHex: z.string().nullable(),
    photoId: z.string().nullable(),
    price: z.int(),
    mileage: z.int(),
    distanceMi: z.number(),
    dealerName: z.string().nullable(),
    listingUrl: z.string().nullable(),
    daysListed: z.int().nullable(),
    priceDifference: z
      .int()
      .describe("`price` minus this listing's own retail value; negative when below it."),
  })
  .meta({ id: 'Comparable' });

const valueCurvePointSchema = z
  .object({ mileage: z.int(), value: z.int(), low: z.int(), high: z.int() })
  .meta({ id: 'ValueCurvePoint' });

const valueStepsSchema = z
  .object({
    base: z.int().describe('The typical listing of `basis`, at `basis.mileage`.'),
    modelYear: z.int(),
    trim: z.int().describe('Trim, body, engine and drivetrain.'),
    mileage: z.int(),
    localMarket: z.int().nullable().describe('Null when `retailValue` is null.'),
  })
  .meta({
    id: 'ValueSteps',
    description: 'The first four sum to `nationalValue`, and all five to `retailValue`.',
  });

const valueBasisSchema = z
  .object({
    listingCount: z.int(),
    minYear: z.int(),
    maxYear: z.int(),
    mileage: z.int().describe('The mean mileage of those listings.'),
  })
  .meta({
    id: 'ValueBasis',
    description: 'The nationwide listings of this make and model that the values are fitted to.',
  });

const localFigureSchema = z.int().nullable().describe('Null when `compCount` is below 3.');

/** Amounts are in dollars. */
export const marketSchema = z
  .object({
    retailValue: localFigureSchema,
    retailLow: localFigureSchema,
    retailHigh: localFigureSchema,
    tradeInValue: localFigureSchema,
    privateSaleValue: localFigureSchema,
    nationalValue: z.int(),
    nationalLow: z.int(),
    nationalHigh: z.int(),
    nationalTradeInValue: z.int(),
    nationalPrivateSaleValue: z.int(),
    spread: z
      .number()
      .describe('The median of |ln(price / value)|. The range is value * exp(±2 * spread).'),
    mileage: z.int().describe('The mileage that the values apply to.'),
    isMileageAssumed: z.boolean().describe('True when `mileage` is the typical mileage.'),
    location: z
      .union([
        z
          .object({ zip: z.string(), city: z.string(), state: z.string() })
          .meta({ id: 'MarketLocation' }),
        z.null(),
      ])
      .describe('Null without a ZIP code.'),
    radiusMi: z.int().nullable().describe('The radius searched. Null without a ZIP code.'),
    compCount: z.int().describe('Comparable listings within `radiusMi`; the summary covers all.'),
    medianAsk: localFigureSchema,
    priceMin: localFigureSchema,
    priceMax: localFigureSchema,
    avgMileage: localFigureSchema,
    comparables: z
      .array(comparableSchema)
      .max(MAX_COMPARABLE_COUNT)
      .describe('The most similar of the `compCount` listings, best match first.'),
    valueCurve: z
      .array(valueCurvePointSchema)
      .describe(
        'The retail value, or else the national value, by ascending mileage. It spans `mileage` and all `comparables`.',
      ),
    valueSteps: valueStepsSchema,
    basis: valueBasisSchema,
  })
  .meta({ id: 'Market' });

export type Market = z.infer<typeof marketSchema>;
export type Comparable = z.infer<typeof comparableSchema>;
export type ValueBasis = z.infer<typeof valueBasisSchema>;
export type ValueCurvePoint = z.infer<typeof valueCurvePointSchema>;
export type ValueSteps = z.infer<typeof valueStepsSchema>;
