import { z } from 'zod';
import { componentKeySchema } from '../componentKeySchema.ts';

const harmCountFields = {
  crashCount: z.int().describe('Complaints that report a crash.'),
  fireCount: z.int().describe('Complaints that report a fire.'),
  injuryCount: z.int().describe('People reported injured.'),
  deathCount: z.int().describe('People reported killed.'),
};

const complaintGroupSchema = z
  .object({ key: componentKeySchema, component: z.string(), count: z.int(), ...harmCountFields })
  .meta({ id: 'ComplaintGroup' });

const complaintYearSchema = z
  .object({ year: z.int(), totalCount: z.int() })
  .meta({ id: 'ComplaintYear' });

export const complaintsSchema = z
  .object({
    totalCount: z.int(),
    ...harmCountFields,
    groups: z
      .array(complaintGroupSchema)
      .describe('Largest first, `other` last. A complaint counts in each group that it names.'),
    periodStart: z.iso.date().describe('The earliest date of receipt in the imported files.'),
    periodEnd: z.iso.date().describe('The latest date of receipt in the imported files.'),
    modelYears: z
      .array(complaintYearSchema)
      .describe(
        'This model year and up to three on each side, oldest first. A neighboring year without complaints is left out.',
      ),
  })
  .meta({ id: 'Complaints' });

export type ComplaintGroup = z.infer<typeof complaintGroupSchema>;
export type ComplaintYear = z.infer<typeof complaintYearSchema>;
export type Complaints = z.infer<typeof complaintsSchema>;
