import { defineSection } from '../../reports/defineSection.ts';
import { recallsSchema } from './recallsSchema.ts';

export const recallsSection = defineSection({
  name: 'recalls',
  dataSchema: recallsSchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'This data has not been loaded yet.',
  }),
});
