import type { SectionData } from '../../src/services/api/sectionTypes';
import { STUB_COMPLAINTS } from './complaints';
import { STUB_COST_RATES } from './costRates';
import { STUB_FUEL_ECONOMY } from './fuelEconomy';
import { STUB_INSURANCE } from './insurance';
import { STUB_INVESTIGATIONS } from './investigations';
import { STUB_LISTINGS } from './listings';
import { STUB_MAINTENANCE } from './maintenance';
import { STUB_MARKET } from './market';
import { STUB_PAINT } from './paint';
import { STUB_RECALLS } from './recalls';
import { STUB_SAFETY_RATINGS } from './safetyRatings';
import { STUB_WARRANTY } from './warranty';

/** The data of every section for `STUB_VIN`. */
export const STUB_SECTIONS: Partial<SectionData> = {
  fuelEconomy: STUB_FUEL_ECONOMY,
  recalls: STUB_RECALLS,
  complaints: STUB_COMPLAINTS,
  investigations: STUB_INVESTIGATIONS,
  safetyRatings: STUB_SAFETY_RATINGS,
  market: STUB_MARKET,
  listings: STUB_LISTINGS,
  paint: STUB_PAINT,
  insurance: STUB_INSURANCE,
  maintenance: STUB_MAINTENANCE,
  warranty: STUB_WARRANTY,
  costRates: STUB_COST_RATES,
};
