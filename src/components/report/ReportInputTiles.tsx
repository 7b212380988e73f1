import type { ReactElement } from 'react';
import { ASKING_PRICE_RULE, MILEAGE_RULE } from '../../constants/inputRules';
import { useReportInput } from '../../hooks/useReportInput';
import { NumberTile } from '../NumberTile';

interface ReportTileProps {
  vin: string;
}

export function MileageTile({ vin }: ReportTileProps): ReactElement {
  const [mileage, setMileage] = useReportInput(vin, 'mileage');
  return (
    <NumberTile
      label="Mileage"
      hint="The odometer reading, in miles."
      rule={MILEAGE_RULE}
      value={mileage}
      onChange={setMileage}
    />
  );
}

export function AskingPriceTile({ vin }: ReportTileProps): ReactElement {
  const [askingPrice, setAskingPrice] = useReportInput(vin, 'askingPrice');
  return (
    <NumberTile
      label="Asking price"
      hint="In dollars, before tax and fees."
      rule={ASKING_PRICE_RULE}
      value={askingPrice}
      onChange={setAskingPrice}
    />
  );
}
