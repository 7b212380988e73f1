import type { InsuranceQuote } from '../services/api/generated/schema';
import { useOwnershipInputs } from './useOwnershipInputs';
import { useSectionData } from './useSections';

/** Returns the estimate for the chosen coverage level, or null while there is none. */
export function useInsuranceQuote(vin: string): InsuranceQuote | null {
  const insurance = useSectionData(vin, 'insurance');
  const { coverageLevel = insurance?.defaultLevel } = useOwnershipInputs(vin, ['coverageLevel']);
  return insurance?.quotes.find(({ level }) => level === coverageLevel) ?? null;
}
