import { defineSection } from '../../reports/defineSection.ts';
import { complaintsSchema } from './complaintsSchema.ts';

export const complaintsSection = defineSection({
  name: 'complaints',
  dataSchema: complaintsSchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'This data has not been loaded yet.',
  }),
});
