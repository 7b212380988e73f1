import type { ReactElement } from 'react';
import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import type { FuelGrade } from '../../services/api/generated/schema';
import { joinDetails } from '../../utils/format';
import { formatEpaRange } from '../../utils/fuelEconomy';
import { Caption } from '../Caption';
import { Card } from '../Card';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionHeading } from '../SectionHeading';
import { FuelEconomyCard } from './fuelEconomyModule';

const FUEL_LABELS: Record<FuelGrade, string> = {
  regular: 'Regular gas',
  midgrade: 'Midgrade gas',
  premium: 'Premium gas',
  diesel: 'Diesel',
  electricity: 'Electricity',
  hydrogen: 'Hydrogen',
  other: 'Alternative fuel',
};

export function FuelEconomyDetail({ vehicle }: ModuleCardProps): ReactElement | null {
  const candidates = useFuelEconomy(vehicle.vin)?.candidates;
  if (!candidates) return null;

  const fuelLabels = new Set(candidates.map(({ fuelGrade }) => FUEL_LABELS[fuelGrade]));
  const kwhPer100Miles = formatEpaRange(candidates, ({ electric }) => electric?.kwhPer100Miles);
  return (
    <>
      <SectionHeading overline={joinDetails([...fuelLabels])} title="Fuel economy" />
      <Card>
        <FuelEconomyCard vehicle={vehicle} />
        {kwhPer100Miles !== null && (
          <Caption>Uses {kwhPer100Miles} kWh per 100 miles on electricity.</Caption>
        )}
      </Card>
    </>
  );
}
