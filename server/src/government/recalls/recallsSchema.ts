import { z } from 'zod';
import { componentKeySchema } from '../componentKeySchema.ts';

const recallSchema = z
  .object({
    campaignNumber: z.string(),
    component: z.string().describe('The system, such as "Air bags".'),
    componentKey: componentKeySchema,
    componentDetail: z.string().nullable().describe('The part within that system.'),
    summary: z.string().nullable(),
    consequence: z.string().nullable(),
    remedy: z.string().nullable(),
    reportDate: z.iso.date().nullable(),
    doNotDrive: z.boolean().nullable().describe('Null when unknown.'),
    parkOutside: z.boolean().nullable().describe('Null when unknown.'),
  })
  .meta({ id: 'Recall' });

export const recallsSchema = z
  .object({
    recalls: z.array(recallSchema).describe("The model year's campaigns, newest first."),
  })
  .meta({ id: 'Recalls' });

export type Recall = z.infer<typeof recallSchema>;
export type Recalls = z.infer<typeof recallsSchema>;
