import { type ResolvedFuelEconomy, resolveFuelEconomy } from '../utils/fuelEconomy';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

/**
 * Returns the EPA figures under the user's choice of configuration, or null while there are none.
 * Calculate with `configuration`, and display `formatEpaRange(candidates, ...)`.
 */
export function useFuelEconomy(vin: string): ResolvedFuelEconomy | null {
  const fuelEconomy = useSectionData(vin, 'fuelEconomy');
  const [chosenId] = useReportInput(vin, 'epaConfigurationId');
  return fuelEconomy && resolveFuelEconomy(fuelEconomy, chosenId);
}
