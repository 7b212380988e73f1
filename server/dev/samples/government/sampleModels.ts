import type { ModelYear } from '../../../src/government/modelYear.ts';
import type { SAMPLE_VINS } from '../sampleVehicles.ts';

export type SampleName = keyof typeof SAMPLE_VINS;

/** The sample vehicles as NHTSA's flat files name them. */
export const SAMPLE_MODELS: Record<SampleName, ModelYear> = {
  accord: { make: 'HONDA', model: 'ACCORD', year: 2019 },
  camry: { make: 'TOYOTA', model: 'CAMRY', year: 2021 },
  rav4: { make: 'TOYOTA', model: 'RAV4', year: 2021 },
  grandCherokee: { make: 'JEEP', model: 'GRAND CHEROKEE', year: 2018 },
  outback: { make: 'SUBARU', model: 'OUTBACK', year: 2020 },
  v60: { make: 'VOLVO', model: 'V60', year: 2020 },
  f150: { make: 'FORD', model: 'F-150', year: 2020 },
  prius: { make: 'TOYOTA', model: 'PRIUS', year: 2019 },
  rav4Prime: { make: 'TOYOTA', model: 'RAV4 PRIME', year: 2022 },
  model3: { make: 'TESLA', model: 'MODEL 3', year: 2021 },
  telluride: { make: 'KIA', model: 'TELLURIDE', year: 2025 },
  accord2003: { make: 'HONDA', model: 'ACCORD', year: 2003 },
};
