import { defineSection } from '../reports/defineSection.ts';
import { marketSchema } from './marketSchema.ts';

export const marketSection = defineSection({
  name: 'market',
  dataSchema: marketSchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'Too few of this model are listed for sale to estimate a value.',
  }),
});
