import { calculateFuelCost, FUEL_FIELD_NAMES, type FuelCost } from '../utils/ownership/fuelCost';
import { useFuelEconomy } from './useFuelEconomy';
import { useOwnershipInputs } from './useOwnershipInputs';
import { useVehicle } from './useReportHeader';
import { useSectionData } from './useSections';

/** Returns the cost of fuel and electricity, or null while there are no cost rates. */
export function useFuelCost(vin: string): FuelCost | null {
  const powertrain = useVehicle(vin).data?.powertrain ?? null;
  const energyPrices = useSectionData(vin, 'costRates')?.energyPrices;
  const configuration = useFuelEconomy(vin)?.configuration ?? null;
  const inputs = useOwnershipInputs(vin, FUEL_FIELD_NAMES);
  return energyPrices
    ? calculateFuelCost({ powertrain, configuration, energyPrices, inputs })
    : null;
}
