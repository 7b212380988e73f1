import type { CoverageLevel } from '../../services/api/generated/schema';

export const COVERAGE_LEVELS: Record<CoverageLevel, { label: string; description: string }> = {
  liability: {
    label: 'Liability',
    description:
      'Injuries and damage that you cause to others. Pays nothing for this vehicle, and lenders require more.',
  },
  standard: {
    label: 'Standard',
    description:
      'Liability, plus this vehicle after a crash, theft, fire or storm, with a typical deductible.',
  },
  full: {
    label: 'Full',
    description: 'Everything in Standard, with higher liability limits and a lower deductible.',
  },
};
