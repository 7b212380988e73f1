import { getPriceVerdict, type PriceVerdict } from '../utils/market/priceVerdict';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

/** Returns null until the user has entered a price and a mileage, and the values match it. */
export function usePriceVerdict(vin: string): PriceVerdict | null {
  const market = useSectionData(vin, 'market');
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [mileage] = useReportInput(vin, 'mileage');
  return market && getPriceVerdict(market, { askingPrice, mileage });
}
