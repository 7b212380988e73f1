import { defineSection } from '../reports/defineSection.ts';
import { findWarrantyCoverages } from './findWarrantyCoverages.ts';
import { WARRANTY_AS_OF } from './tables/warrantyTerms.ts';
import { warrantySchema } from './warrantySchema.ts';

export const warrantySection = defineSection({
  name: 'warranty',
  dataSchema: warrantySchema,
  createReader() {
    return ({ vehicle }) => ({
      status: 'available',
      source: 'Compiled factory warranty terms',
      asOf: WARRANTY_AS_OF,
      data: { coverages: findWarrantyCoverages(vehicle), inServiceDate: null },
    });
  },
});
