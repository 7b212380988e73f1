import { z } from 'zod';
import { vehicleSchema } from '../decoder/vehicleSchema.ts';
import { reportInputsSchema } from './reportInputsSchema.ts';

/** The check digit is not verified: the app warns about it and offers "Search anyway". */
export const vinSchema = z
  .string()
  .overwrite(vin => vin.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-HJ-NPR-Z0-9]{17}$/, 'expected 17 letters and digits, without I, O or Q');

export const vinParamsSchema = z.object({ vin: vinSchema });

export const reportHeaderSchema = z
  .object({
    vehicle: vehicleSchema,
    source: z.string().describe('The source of the decode.'),
    asOf: z.string().describe('The ISO 8601 date of that source.'),
    photoId: z.string().nullable().describe("The first photo of this VIN's newest listing."),
    paintHex: z.string().nullable().describe('From a listing. `inputs.paint` takes precedence.'),
    typicalMileage: z.int().describe("The mileage assumed for the vehicle's age."),
    typicalMilesPerYear: z.int().describe('The rate behind `typicalMileage`.'),
    inputs: reportInputsSchema,
    savedLabel: z.string().nullable().describe('Null when the report is not saved.'),
  })
  .meta({ id: 'ReportHeader' });

export type ReportHeader = z.infer<typeof reportHeaderSchema>;
