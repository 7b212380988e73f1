import { z } from 'zod';

const warrantyTermSchema = z
  .object({ months: z.int(), miles: z.int().nullable().describe('Null is unlimited.') })
  .meta({ id: 'WarrantyTerm' });

const warrantyCoverageSchema = z
  .object({
    kind: z.enum(['basic', 'powertrain', 'battery', 'corrosion']).meta({ id: 'WarrantyKind' }),
    term: warrantyTermSchema,
    laterOwnerTerm: z
      .union([warrantyTermSchema, z.null()])
      .describe('Null when `term` transfers in full.'),
    isAssumed: z.boolean().describe('True when no source gives this term for this vehicle.'),
  })
  .meta({ id: 'WarrantyCoverage' });

export const warrantySchema = z
  .object({
    coverages: z.array(warrantyCoverageSchema).describe('Empty when the terms are unknown.'),
    inServiceDate: z.iso.date().nullable().describe('From a dealer feed.'),
  })
  .meta({ id: 'Warranty' });

export type Warranty = z.infer<typeof warrantySchema>;
export type WarrantyCoverage = z.infer<typeof warrantyCoverageSchema>;
