import { z } from 'zod';

const fuelGradeSchema = z
  .enum(['regular', 'midgrade', 'premium', 'diesel', 'electricity', 'hydrogen', 'other'])
  .meta({ id: 'FuelGrade' });

const electricEconomySchema = z
  .object({
    mpgeCity: z.int(),
    mpgeHighway: z.int(),
    mpgeCombined: z.int(),
    kwhPer100Miles: z.number(),
    rangeMiles: z.int().nullable().describe('On electricity.'),
    chargeHours: z.number().nullable().describe('At 240 volts.'),
    electricShare: z.number().describe('The share of miles driven on electricity; 1 for an EV.'),
  })
  .meta({ id: 'ElectricEconomy' });

const epaConfigurationSchema = z
  .object({
    id: z.int().describe("EPA's id, which the `epaConfigurationId` input stores."),
    label: z.string().describe('Unique among the configurations of this vehicle.'),
    mpgCity: z.int(),
    mpgHighway: z.int(),
    mpgCombined: z.int(),
    unit: z
      .enum(['mpg', 'mpge'])
      .describe("The unit of the mpg fields. A plug-in hybrid's are MPG on gasoline alone."),
    fuelGrade: fuelGradeSchema,
    electric: z.union([electricEconomySchema, z.null()]).describe('For EVs and plug-in hybrids.'),
    co2GramsPerMile: z.int().nullable().describe('At the tailpipe.'),
    greenhouseGasScore: z.int().nullable().describe('From 1 (worst) to 10 (best).'),
  })
  .meta({ id: 'EpaConfiguration' });

export const fuelEconomySchema = z
  .object({
    mpgCity: z.int().describe('Of the default configuration.'),
    mpgHighway: z.int().describe('Of the default configuration.'),
    mpgCombined: z.int().describe('Of the default configuration.'),
    defaultConfigurationId: z
      .int()
      .describe('The configuration with the median `mpgCombined`; the lower one of two.'),
    configurations: z
      .array(epaConfigurationSchema)
      .describe('Every configuration that fits the VIN, best `mpgCombined` first. Never empty.'),
  })
  .meta({ id: 'FuelEconomy' });

export type FuelGrade = z.infer<typeof fuelGradeSchema>;
export type ElectricEconomy = z.infer<typeof electricEconomySchema>;
export type EpaConfiguration = z.infer<typeof epaConfigurationSchema>;
export type FuelEconomy = z.infer<typeof fuelEconomySchema>;
