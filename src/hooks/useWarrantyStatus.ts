import { resolveInServiceDate } from '../utils/ownership/inServiceDate';
import { getWarrantyStatus, type WarrantyStatus } from '../utils/ownership/warranty';
import { useIsNewVehicle } from './useIsNewVehicle';
import { useMileage } from './useMileage';
import { useOwnershipInputs } from './useOwnershipInputs';
import { useVehicle } from './useReportHeader';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

/** Returns what is left of the factory warranty today, or null while there are no terms. */
export function useWarrantyStatus(vin: string): WarrantyStatus | null {
  const vehicle = useVehicle(vin).data;
  const warranty = useSectionData(vin, 'warranty');
  const { mileage, isAssumed: isMileageAssumed } = useMileage(vin);
  const [enteredDate] = useReportInput(vin, 'inServiceDate');
  const { isFirstOwner = false } = useOwnershipInputs(vin, ['isFirstOwner']);
  const isNew = useIsNewVehicle(vin);
  if (!vehicle || !warranty || mileage === null) return null;

  const now = new Date();
  const inServiceDate = resolveInServiceDate({
    enteredDate,
    feedDate: warranty.inServiceDate,
    modelYear: vehicle.year,
    isNew,
    now,
  });
  return getWarrantyStatus(warranty.coverages, {
    inServiceDate,
    mileage,
    isMileageAssumed,
    isFirstOwner,
    now,
  });
}
