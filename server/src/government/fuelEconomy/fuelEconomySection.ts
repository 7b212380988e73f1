import { defineSection } from '../../reports/defineSection.ts';
import { fuelEconomySchema } from './fuelEconomySchema.ts';

export const fuelEconomySection = defineSection({
  name: 'fuelEconomy',
  dataSchema: fuelEconomySchema,
  createReader: () => () => ({
    status: 'unavailable',
    reason: 'This data has not been loaded yet.',
  }),
});
