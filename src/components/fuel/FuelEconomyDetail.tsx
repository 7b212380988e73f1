import type { ReactElement } from 'react';
import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import type { EpaConfiguration, FuelGrade } from '../../services/api/generated/schema';
import { formatEpaRange } from '../../utils/fuelEconomy';
import { Card } from '../Card';
import { type DetailRow, DetailTable } from '../DetailTable';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionHeading } from '../SectionHeading';
import { FuelEconomySummary } from './FuelEconomySummary';

const FUEL_LABELS: Record<FuelGrade, string> = {
  regular: 'Regular gas',
  midgrade: 'Midgrade gas',
  premium: 'Premium gas',
  diesel: 'Diesel',
  electricity: 'Electricity',
  hydrogen: 'Hydrogen',
  other: 'Alternative fuel',
};

function listFuelRows(candidates: EpaConfiguration[]): DetailRow[] {
  const fuelLabels = new Set(candidates.map(({ fuelGrade }) => FUEL_LABELS[fuelGrade]));
  const kwhPer100Miles = formatEpaRange(candidates, ({ electric }) => electric?.kwhPer100Miles);
  return [
    { label: 'Fuel type', value: [...fuelLabels].join(', ') },
    { label: 'Electricity use', value: kwhPer100Miles && `${kwhPer100Miles} kWh per 100 mi` },
  ];
}

export function FuelEconomyDetail({ vehicle }: ModuleCardProps): ReactElement {
  const fuelEconomy = useFuelEconomy(vehicle.vin);
  return (
    <>
      <SectionHeading title="Fuel economy" />
      <Card>
        <FuelEconomySummary vehicle={vehicle} />
      </Card>
      {fuelEconomy && <DetailTable rows={listFuelRows(fuelEconomy.candidates)} />}
    </>
  );
}
