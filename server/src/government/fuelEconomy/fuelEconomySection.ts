import { defineGovernmentSection, type GovernmentRequest } from '../defineGovernmentSection.ts';
import { type FuelEconomy, fuelEconomySchema } from './fuelEconomySchema.ts';
import { fuelEconomySource } from './fuelEconomySource.ts';
import { labelConfigurations } from './labelConfigurations.ts';

function readFuelEconomy({ epaRows }: GovernmentRequest): FuelEconomy | null {
  const configurations = labelConfigurations(epaRows).sort(
    (first, second) => second.mpgCombined - first.mpgCombined || first.id - second.id,
  );
  const median = configurations[Math.floor(configurations.length / 2)];
  if (!median) return null;
  const { id, mpgCity, mpgHighway, mpgCombined } = median;
  return { mpgCity, mpgHighway, mpgCombined, defaultConfigurationId: id, configurations };
}

export const fuelEconomySection = defineGovernmentSection({
  source: fuelEconomySource,
  dataSchema: fuelEconomySchema,
  unmatchedReason:
    'We found no EPA rating for this vehicle. Motorcycles and heavy-duty vehicles are not rated.',
  createReader: () => readFuelEconomy,
});
