import type { Vehicle } from '../services/api/generated/schema';
import { listTalkingPoints } from '../utils/offer/listTalkingPoints';
import type { TalkingPoint } from '../utils/offer/talkingPoint';
import { useChecklistProgress } from './useChecklist';
import { useMaintenanceProjection } from './useMaintenanceProjection';
import { useMileageBaseline } from './useMileage';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';
import { useWarrantyStatus } from './useWarrantyStatus';

interface SellerPrice {
  label: 'Asking' | 'Listed at';
  price: number;
}

/** Returns the lower of the entered asking price and the price of this VIN's live listing. */
export function useSellerPrice(vin: string): SellerPrice | null {
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const listedPrice = useSectionData(vin, 'listings')?.currentListing?.price ?? null;
  if (askingPrice !== null && askingPrice <= (listedPrice ?? Infinity)) {
    return { label: 'Asking', price: askingPrice };
  }
  return listedPrice === null ? null : { label: 'Listed at', price: listedPrice };
}

export function useTalkingPoints(vehicle: Vehicle): TalkingPoint[] {
  const { vin } = vehicle;
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [enteredMileage] = useReportInput(vin, 'mileage');
  return listTalkingPoints({
    askingPrice,
    enteredMileage,
    mileageBaseline: useMileageBaseline(vin),
    market: useSectionData(vin, 'market'),
    listings: useSectionData(vin, 'listings'),
    maintenance: useMaintenanceProjection(vin),
    warranty: useWarrantyStatus(vin),
    recalls: useSectionData(vin, 'recalls')?.recalls ?? null,
    problems: useChecklistProgress(vehicle).problems,
  });
}
