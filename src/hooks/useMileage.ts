import type { MileageBaseline } from '../utils/market/mileageCheck';
import { useReportHeader } from './useReportHeader';
import { useReportInput } from './useReportInput';

export interface Mileage {
  /** Null until the report header has loaded. */
  mileage: number | null;
  isAssumed: boolean;
}

/** Returns the mileage assumed for the vehicle's age, or null until the report header has loaded. */
export function useTypicalMileage(vin: string): number | null {
  return useReportHeader(vin, header => header.typicalMileage).data ?? null;
}

/** Returns the baseline of `rateMileage`, or null until the report header has loaded. */
export function useMileageBaseline(vin: string): MileageBaseline | null {
  const { data } = useReportHeader(vin, ({ typicalMileage, typicalMilesPerYear }) => ({
    typicalMileage,
    typicalMilesPerYear,
  }));
  return data ?? null;
}

/** Returns the user's mileage, or else the typical mileage. */
export function useMileage(vin: string): Mileage {
  const [enteredMileage] = useReportInput(vin, 'mileage');
  const typicalMileage = useTypicalMileage(vin);
  return { mileage: enteredMileage ?? typicalMileage, isAssumed: enteredMileage === null };
}
