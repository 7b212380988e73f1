import { z } from 'zod';

const MAX_MARK_COUNT = 80;

const checklistMarkSchema = z
  .object({
    status: z.enum(['pass', 'problem', 'unchecked']),
    note: z.string().trim().max(200),
  })
  .meta({ id: 'ChecklistMark' });

/** Inspection marks by item key. The app defines the items, so a new one needs no server release. */
export const checklistSchema = z
  .record(z.string().regex(/^[A-Za-z]{1,40}$/), checklistMarkSchema)
  .refine(
    marks => Object.keys(marks).length <= MAX_MARK_COUNT,
    `expected at most ${MAX_MARK_COUNT} marks`,
  )
  .meta({ id: 'ChecklistMarks' });
