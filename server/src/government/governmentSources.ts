import type { FileSource } from '../imports/fileSource.ts';
import { complaintsSource } from './complaints/complaintsSource.ts';
import { fuelEconomySource } from './fuelEconomy/fuelEconomySource.ts';
import { investigationsSource } from './investigations/investigationsSource.ts';
import { recallsSource } from './recalls/recallsSource.ts';
import { safetyRatingsSource } from './safetyRatings/safetyRatingsSource.ts';

export const GOVERNMENT_SOURCES: readonly FileSource[] = [
  recallsSource,
  fuelEconomySource,
  safetyRatingsSource,
  investigationsSource,
  complaintsSource,
];
