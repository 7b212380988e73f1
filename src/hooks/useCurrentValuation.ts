import { getMarketValues } from '../utils/market/marketValues';
import { getPriceVerdict, type PriceVerdict } from '../utils/market/priceVerdict';
import { useCachedSectionData } from './useCachedSectionData';
import { useReportInput } from './useReportInput';

interface Valuation {
  retail: number;
  verdict: PriceVerdict | null;
}

/** Returns the cached valuation for the current ZIP and mileage, or null. It makes no request. */
export function useCurrentValuation(vin: string): Valuation | null {
  const market = useCachedSectionData(vin, 'market');
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [mileage] = useReportInput(vin, 'mileage');
  if (!market) return null;
  return {
    retail: getMarketValues(market).retail,
    verdict: getPriceVerdict(market, { askingPrice, mileage }),
  };
}
