import type { VehicleImageProps } from '../components/vehicle/VehicleImage';
import { useReportHeader } from './useReportHeader';
import { useReportInput } from './useReportInput';

/** Returns how a report's vehicle is pictured. The user's choice of paint outranks a feed's. */
export function useVehicleImage(vin: string): Omit<VehicleImageProps, 'style'> {
  const [chosenPaint] = useReportInput(vin, 'paint');
  const { data } = useReportHeader(vin, ({ vehicle, paintHex }) => ({
    bodyType: vehicle.bodyType,
    paintHex,
  }));
  return { bodyType: data?.bodyType ?? null, paintHex: chosenPaint?.hex ?? data?.paintHex };
}
