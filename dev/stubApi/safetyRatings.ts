import type { SafetyRatings } from '../../src/services/api/generated/schema';

export const STUB_SAFETY_RATINGS: SafetyRatings = {
  overall: 5,
  frontal: 5,
  side: 5,
  rollover: 4,
  rolloverRiskPct: 10.3,
  crashTests: [
    { key: 'frontalDriver', label: 'Frontal, driver', stars: 5 },
    { key: 'frontalPassenger', label: 'Frontal, passenger', stars: 4 },
    { key: 'sideDriver', label: 'Side, driver', stars: 5 },
  ],
  isPre2011: false,
  variants: [],
};

export const STUB_UNRATED: SafetyRatings = {
  ...STUB_SAFETY_RATINGS,
  overall: null,
  frontal: null,
  side: null,
  rollover: null,
  rolloverRiskPct: null,
  crashTests: [],
};

export const STUB_VARIANT_RATINGS: SafetyRatings = {
  ...STUB_UNRATED,
  variants: [
    { ...STUB_SAFETY_RATINGS, label: 'Crew cab' },
    { ...STUB_SAFETY_RATINGS, label: 'Regular cab', overall: 3 },
  ],
};
