import type { VehicleImageProps } from '../components/vehicle/VehicleImage';
import type { PhotoSize } from '../utils/market/getPhotoUrl';
import { usePhotoUrl } from './usePhotoUrl';
import { useReportHeader } from './useReportHeader';
import { useReportInput } from './useReportInput';

/** Returns how a report's vehicle is pictured. The user's choice of paint outranks a feed's. */
export function useVehicleImage(
  vin: string,
  photoSize: PhotoSize = 'thumbnail',
): Omit<VehicleImageProps, 'style'> {
  const [chosenPaint] = useReportInput(vin, 'paint');
  const { data } = useReportHeader(vin, ({ vehicle, paintHex, photoId }) => ({
    bodyType: vehicle.bodyType,
    paintHex,
    photoId,
  }));
  return {
    bodyType: data?.bodyType ?? null,
    paintHex: chosenPaint?.hex ?? data?.paintHex,
    photoUrl: usePhotoUrl(data?.photoId ?? null, photoSize),
  };
}
