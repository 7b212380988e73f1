import type { Vehicle } from '../../services/api/generated/schema';
import type { Section, SectionData } from '../../services/api/sectionTypes';
import type { ChecklistProgress } from '../checklist/checklistProgress';
import type { ResolvedFuelEconomy } from '../fuelEconomy';
import type { WarrantyStatus } from '../ownership/warranty';

export const PRINTED_SECTION_NAMES = [
  'market',
  'listings',
  'recalls',
  'complaints',
  'investigations',
  'safetyRatings',
  'fuelEconomy',
  'warranty',
  'maintenance',
  'insurance',
  'costRates',
] as const;

type PrintedSectionName = (typeof PRINTED_SECTION_NAMES)[number];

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
  /** Dollars. A null cost is unknown. */
  firstYearCosts: Record<'fuel' | 'insurance' | 'maintenance', number | null>;
  inspection: Omit<ChecklistProgress, 'problems'> & { problemTitles: string[] };
}
