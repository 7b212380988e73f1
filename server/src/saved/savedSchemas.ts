import { z } from 'zod';
import { vinSchema } from '../reports/reportSchemas.ts';

/**
 * The app downloads every saved report, at 13 requests each. This many stay under
 * `requestsPerMinute` on a new device, and within the app's 64 MB of storage on Android.
 */
export const MAX_SAVED_REPORTS = 50;

export const savedReportSchema = z
  .object({
    id: z.string(),
    vin: z.string(),
    label: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'SavedReport' });

export const savedReportListSchema = z
  .object({ savedReports: z.array(savedReportSchema).max(MAX_SAVED_REPORTS) })
  .meta({ id: 'SavedReportList' });

export const saveReportRequestSchema = z
  .object({
    vin: vinSchema,
    label: z
      .string()
      .overwrite(label => label.replace(/\s+/g, ' ').trim())
      .max(60)
      .optional()
      .describe("Omitted keeps the current label. Empty sets the default: the vehicle's name."),
  })
  .meta({ id: 'SaveReportRequest' });

export type SavedReport = z.infer<typeof savedReportSchema>;
