import type { ReactElement } from 'react';
import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import { formatEpaRange } from '../../utils/fuelEconomy';
import { Figure } from '../Figure';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Text } from '../Text';
import { GreenhouseGasScale } from './GreenhouseGasScale';

export function EmissionsSummary({ vehicle }: ModuleCardProps): ReactElement | null {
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
      <Figure value={co2Grams} suffix="grams of CO₂ a mile" />
      <GreenhouseGasScale candidates={candidates} />
      <Text preset="small" color="foregroundMuted">
        Tailpipe only. Producing the{' '}
        {configuration.fuelGrade === 'electricity' ? 'electricity' : 'fuel'} isn't counted.
      </Text>
    </>
  );
}
