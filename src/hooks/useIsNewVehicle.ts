import { isNewVehicle } from '../utils/ownership/isNewVehicle';
import { useVehicle } from './useReportHeader';
import { useReportInput } from './useReportInput';

export function useIsNewVehicle(vin: string): boolean {
  const vehicle = useVehicle(vin).data;
  const [mileage] = useReportInput(vin, 'mileage');
  return vehicle !== undefined && isNewVehicle(vehicle.year, mileage, new Date());
}
