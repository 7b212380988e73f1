// EIA weekly retail prices, in dollars a gallon.
import type { StateCode } from '../states.ts';

export const FUEL_PRICES_SOURCE = { source: 'Energy Dept. fuel prices', asOf: '2026-12-28' };

interface FuelRegion {
  name: string;
  regular: number;
  diesel: number;
  states: StateCode[];
}

export const NATIONAL_FUEL_REGION: FuelRegion = {
  name: 'US',
  regular: 3.318,
  diesel: 4.708,
  states: [],
};

export const FUEL_REGIONS: FuelRegion[] = [
  {
    name: 'New England',
    regular: 3.303,
    diesel: 5.373,
    states: ['CT', 'ME', 'MA', 'NH', 'RI', 'VT'],
  },
  {
    name: 'Central Atlantic',
    regular: 3.474,
    diesel: 5.398,
    states: ['DE', 'DC', 'MD', 'NJ', 'NY', 'PA'],
  },
  {
    name: 'Lower Atlantic',
    regular: 3.118,
    diesel: 4.641,
    states: ['FL', 'GA', 'NC', 'SC', 'VA', 'WV'],
  },
  {
    name: 'Midwest',
    regular: 3.046,
    diesel: 4.503,
    states: [
      'IL',
      'IN',
      'IA',
      'KS',
      'KY',
      'MI',
      'MN',
      'MO',
      'NE',
      'ND',
      'OH',
      'OK',
      'SD',
      'TN',
      'WI',
    ],
  },
  {
    name: 'Gulf Coast',
    regular: 2.902,
    diesel: 4.379,
    states: ['AL', 'AR', 'LA', 'MS', 'NM', 'TX'],
  },
  { name: 'Rocky Mountain', regular: 3.042, diesel: 4.537, states: ['CO', 'ID', 'MT', 'UT', 'WY'] },
  {
    name: 'West Coast',
    regular: 3.784,
    diesel: 5.055,
    states: ['AK', 'AZ', 'HI', 'NV', 'OR', 'WA'],
  },
  { name: 'California', regular: 4.986, diesel: 6.306, states: ['CA'] },
];

/** The states for which EIA reports regular gasoline separately from their region. */
export const STATE_REGULAR_PRICES: Partial<Record<StateCode, number>> = {
  CO: 2.992,
  FL: 3.242,
  MA: 3.269,
  MN: 2.988,
  NY: 3.457,
  OH: 2.782,
  TX: 2.848,
  WA: 4.034,
};

/** An assumption: dollars a gallon above regular. */
export const GRADE_SURCHARGES = { midgrade: 0.55, premium: 0.95 };
