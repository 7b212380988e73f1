import { complaintsSection } from '../government/complaints/complaintsSection.ts';
import { fuelEconomySection } from '../government/fuelEconomy/fuelEconomySection.ts';
import { investigationsSection } from '../government/investigations/investigationsSection.ts';
import { recallsSection } from '../government/recalls/recallsSection.ts';
import { safetyRatingsSection } from '../government/safetyRatings/safetyRatingsSection.ts';
import { listingsSection } from '../market/listings/listingsSection.ts';
import { marketSection } from '../market/marketSection.ts';
import { paintSection } from '../market/paint/paintSection.ts';
import { costRatesSection } from '../ownership/costRatesSection.ts';
import { insuranceSection } from '../ownership/insuranceSection.ts';
import { maintenanceSection } from '../ownership/maintenanceSection.ts';
import { warrantySection } from '../ownership/warrantySection.ts';
import type { Section } from './defineSection.ts';

/** Every report section. Each gets a route, an OpenAPI path and a name in `print-report`. */
export const SECTIONS: readonly Section[] = [
  fuelEconomySection,
  recallsSection,
  complaintsSection,
  investigationsSection,
  safetyRatingsSection,
  marketSection,
  listingsSection,
  paintSection,
  insuranceSection,
  maintenanceSection,
  warrantySection,
  costRatesSection,
];
