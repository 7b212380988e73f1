import { type MaintenanceProjection, projectMaintenance } from '../utils/ownership/maintenance';
import { DEFAULT_MILES_PER_YEAR } from '../utils/ownership/projection';
import { useMileage } from './useMileage';
import { useOwnershipInputs } from './useOwnershipInputs';
import { useSectionData } from './useSections';

/** Returns five years of services from the current mileage, or null while there is no schedule. */
export function useMaintenanceProjection(vin: string): MaintenanceProjection | null {
  const maintenance = useSectionData(vin, 'maintenance');
  const { mileage } = useMileage(vin);
  const { milesPerYear = DEFAULT_MILES_PER_YEAR } = useOwnershipInputs(vin, ['milesPerYear']);
  return maintenance && mileage !== null
    ? projectMaintenance(maintenance, { mileage, milesPerYear })
    : null;
}
