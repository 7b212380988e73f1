import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import { formatEpaRange } from '../../utils/fuelEconomy';
import { Caption } from '../Caption';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { GreenhouseGasScale } from './GreenhouseGasScale';

export function EmissionsCard({ vehicle }: ModuleCardProps): ReactElement | null {
  const fuelEconomy = useFuelEconomy(vehicle.vin);
  if (!fuelEconomy) return null;

  const { candidates, configuration } = fuelEconomy;
  const co2Grams = formatEpaRange(candidates, ({ co2GramsPerMile }) => co2GramsPerMile);
  if (co2Grams === null) {
    const reason = 'EPA gives no emissions figure for it.';
    return <SectionPlaceholder state={{ status: 'unavailable', reason }} />;
  }

  return (
    <>
      <Figure label="Tailpipe only" value={co2Grams} suffix="grams of CO₂ a mile" />
      <GreenhouseGasScale candidates={candidates} />
      {configuration.electric !== null && (
        <Caption>Producing the electricity isn't counted.</Caption>
      )}
    </>
  );
}

export const emissionsModule = defineModule({
  title: 'Emissions',
  icon: Leaf,
  sections: ['fuelEconomy'],
  Card: EmissionsCard,
  detailRoute: 'Decode',
});
