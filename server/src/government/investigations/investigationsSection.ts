import { defineSection } from '../../reports/defineSection.ts';
import { investigationsSchema } from './investigationsSchema.ts';

export const investigationsSection = defineSection({
  name: 'investigations',
  dataSchema: investigationsSchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'This data has not been loaded yet.',
  }),
});
