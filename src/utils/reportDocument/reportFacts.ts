import type { InsuranceQuote, Vehicle } from '../../services/api/generated/schema';
import type { Section, SectionData } from '../../services/api/sectionTypes';
import type { ChecklistProgress } from '../checklist/checklistProgress';
import type { ResolvedFuelEconomy } from '../fuelEconomy';
import type { FuelCost } from '../ownership/fuelCost';
import type { WarrantyStatus } from '../ownership/warranty';

export const SECTION_TITLES = {
  market: 'Estimated value',
  listings: 'Listings of this VIN',
  fuelEconomy: 'Fuel economy',
  recalls: 'Recalls',
  safetyRatings: 'Crash ratings',
  complaints: 'Owner complaints',
  investigations: 'Investigations',
  costRates: 'Fuel prices',
  insurance: 'Insurance',
  maintenance: 'Maintenance',
  warranty: 'Factory warranty',
};

export type PrintedSectionName = keyof typeof SECTION_TITLES;

export const PRINTED_SECTION_NAMES = Object.keys(SECTION_TITLES) as PrintedSectionName[];

/** Null when the section failed to load. */
export type PrintedSection<Data> = Section<Data> | null;

/**
 * All that the PDF can print. It may be handed to the seller, so this type has no field for offer
 * prices, notes, or the price and loan entered in the payment calculator.
 */
export interface ReportFacts {
  vehicle: Vehicle;
  decodeCredit: { source: string; asOf: string } | null;
  askingPrice: number | null;
  enteredMileage: number | null;
  sections: { [Name in PrintedSectionName]: PrintedSection<SectionData[Name]> };
  fuelEconomy: ResolvedFuelEconomy | null;
  warranty: WarrantyStatus | null;
  fuelCost: FuelCost | null;
  insuranceQuote: InsuranceQuote | null;
  /** Dollars. */
  firstYearMaintenanceCost: number | null;
  inspection: Omit<ChecklistProgress, 'problems'> & { problemTitles: string[] };
}
