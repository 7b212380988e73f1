import type { ReactElement } from 'react';
import { useFuelCost } from '../../hooks/useFuelCost';
import type { CostRates } from '../../services/api/generated/schema';
import { describeFuelUnit } from '../../utils/ownership/fuelCopy';
import { type FuelFieldName, listFuelFields } from '../../utils/ownership/fuelCost';
import { Row } from '../Row';
import { OwnershipField } from './OwnershipField';

const FIELDS_PER_ROW = 2;

interface DrivingFormProps {
  vin: string;
  energyPrices: CostRates['energyPrices'];
}

export function DrivingForm({ vin, energyPrices }: DrivingFormProps): ReactElement | null {
  const fuelCost = useFuelCost(vin);
  if (!fuelCost) return null;

  const { grade, defaults } = fuelCost;
  const fuelUnit = describeFuelUnit(grade);
  const fuelArea = energyPrices[grade === 'diesel' ? 'diesel' : 'regular'].area;
  const defaultHints: Partial<Record<FuelFieldName, string>> = {
    fuelPrice: `${fuelUnit}\n${fuelArea} average`,
    mpg: 'EPA combined',
    electricityPrice: `${energyPrices.electricity.area} average`,
    kwhPer100Miles: 'EPA combined',
    electricSharePct: defaults.kwhPer100Miles === null ? undefined : 'EPA estimate',
  };
  const names = listFuelFields(fuelCost);
  const rows = names.flatMap((_, index) =>
    index % FIELDS_PER_ROW === 0 ? [names.slice(index, index + FIELDS_PER_ROW)] : [],
  );

  return (
    <>
      {rows.map(rowNames => (
        <Row key={rowNames.join()}>
          {rowNames.map(name => (
            <OwnershipField
              key={name}
              vin={vin}
              name={name}
              defaultValue={defaults[name]}
              isDefaultAssumed={defaultHints[name] === undefined}
              defaultHint={defaults[name] === null ? undefined : defaultHints[name]}
              hint={name === 'fuelPrice' ? fuelUnit : undefined}
            />
          ))}
        </Row>
      ))}
    </>
  );
}
