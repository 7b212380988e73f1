import { z } from 'zod';
import { ownershipInputsSchema } from '../ownership/ownershipInputsSchema.ts';
import { checklistSchema } from './checklistSchema.ts';
import { stickerDraftSchema } from './stickerDraftSchema.ts';

export const mileageSchema = z.int().min(0).max(999_999);

const paintInputSchema = z
  .object({
    code: z.string().trim().max(20).nullable(),
    name: z.string().trim().max(80).nullable(),
    hex: z
      .string()
      .regex(/^#[0-9A-Fa-f]{6}$/, 'expected #RRGGBB')
      .nullable(),
  })
  .meta({ id: 'PaintInput' });

/** What one user has entered about one VIN. A new input is one more nullable key here. */
export const reportInputsSchema = z
  .object({
    mileage: mileageSchema.nullable(),
    askingPrice: z.int().min(1).max(9_999_999).nullable().describe('Dollars.'),
    paint: z.union([paintInputSchema, z.null()]),
    epaConfigurationId: z.int().min(1).max(9_999_999).nullable(),
    inServiceDate: z.iso.date().nullable(),
    ownership: z.union([ownershipInputsSchema, z.null()]),
    sticker: z.union([stickerDraftSchema, z.null()]),
    checklist: z.union([checklistSchema, z.null()]),
    notes: z.string().max(4000).nullable(),
  })
  .meta({ id: 'ReportInputs' });

/** Strict, so that a key unknown to this server is refused rather than acknowledged and dropped. */
export const reportInputsPatchSchema = reportInputsSchema
  .partial()
  .strict()
  .meta({ id: 'ReportInputsPatch' });

export type ReportInputs = z.infer<typeof reportInputsSchema>;
export type ReportInputsPatch = z.infer<typeof reportInputsPatchSchema>;

export const EMPTY_REPORT_INPUTS: ReportInputs = reportInputsSchema.parse(
  Object.fromEntries(Object.keys(reportInputsSchema.shape).map(key => [key, null])),
);
