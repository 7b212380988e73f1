import { z } from 'zod';

const investigationSchema = z
  .object({
    actionNumber: z.string(),
    type: z.string().describe('Display text, such as "Preliminary evaluation".'),
    status: z.enum(['open', 'closed']),
    subject: z.string(),
    component: z.string().nullable(),
    openedDate: z.iso.date().nullable(),
    closedDate: z.iso.date().nullable(),
    campaignNumber: z.string().nullable().describe('The recall that followed for this vehicle.'),
    summary: z.string().nullable(),
  })
  .meta({ id: 'Investigation' });

export const investigationsSchema = z
  .object({
    investigations: z
      .array(investigationSchema)
      .describe('Open ones first, then newest first. Empty means none among those on file.'),
    onFileCount: z.int().describe('The number of investigations imported, for all vehicles.'),
  })
  .meta({ id: 'Investigations' });

export type Investigation = z.infer<typeof investigationSchema>;
export type Investigations = z.infer<typeof investigationsSchema>;
