import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useOdometerWarning } from '../../hooks/useOdometerWarning';
import type { PriceVerdict } from '../../utils/market/priceVerdict';
import { Banner } from '../Banner';

interface PriceWarningsProps {
  vin: string;
  verdict: PriceVerdict | null;
}

/** Reasons to doubt a verdict. A rolled-back odometer raises the value and so flatters the price. */
export function PriceWarnings({ vin, verdict }: PriceWarningsProps): ReactElement {
  const odometerWarning = useOdometerWarning(vin);
  return (
    <>
      {verdict !== null && verdict.advice !== null && (
        <Banner
          icon={TriangleAlert}
          tone={verdict.tone}
          title={verdict.label}
          message={verdict.advice}
        />
      )}
      {odometerWarning && <Banner icon={TriangleAlert} tone="error" {...odometerWarning} />}
    </>
  );
}
