import type { Insurance } from '../../src/services/api/generated/schema';

export const STUB_INSURANCE: Insurance = {
  stateName: 'Georgia',
  defaultLevel: 'standard',
  quotes: [
    { level: 'liability', monthly: 100, monthlyByYear: [100, 100, 100, 100, 100] },
    { level: 'standard', monthly: 160, monthlyByYear: [160, 157, 154, 151, 148] },
    { level: 'full', monthly: 200, monthlyByYear: [200, 196, 192, 188, 184] },
  ],
};
