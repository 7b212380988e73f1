import { findOdometerWarning, type OdometerWarning } from '../utils/market/mileageCheck';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

export function useOdometerWarning(vin: string): OdometerWarning | null {
  const listings = useSectionData(vin, 'listings');
  const [enteredMileage] = useReportInput(vin, 'mileage');
  return listings && findOdometerWarning(listings, enteredMileage);
}
