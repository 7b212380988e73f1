import { defineSection } from '../../reports/defineSection.ts';
import { safetyRatingsSchema } from './safetyRatingsSchema.ts';

export const safetyRatingsSection = defineSection({
  name: 'safetyRatings',
  dataSchema: safetyRatingsSchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'This data has not been loaded yet.',
  }),
});
