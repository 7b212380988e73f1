import type { ReactElement } from 'react';
import { useFuelCost } from '../../hooks/useFuelCost';
import { useSections } from '../../hooks/useSections';
import { formatDollars, formatDollarsAndCents } from '../../utils/format';
import { describeFuelBasis, describeMissingFuelFigures } from '../../utils/ownership/fuelCopy';
import { listEnergyNames } from '../../utils/ownership/fuelCost';
import { PROJECTION_YEAR_COUNT } from '../../utils/ownership/projection';
import { Figure } from '../Figure';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { Caption } from '../Caption';
import { CostSources } from './CostSources';
import { ShareBar } from './ShareBar';

export function FuelCostSummary({ vehicle: { vin } }: ModuleCardProps): ReactElement | null {
  const fuelCost = useFuelCost(vin);
  const economyState = useSections(vin, ['fuelEconomy']);
  if (!fuelCost) return null;

  const { yearly, figures, isPlugInHybrid, grade } = fuelCost;
  if (!yearly) {
    return economyState.status === 'loading' || economyState.status === 'error' ? (
      <SectionPlaceholder state={economyState} />
    ) : (
      <Text color="foregroundMuted">{describeMissingFuelFigures(fuelCost)}</Text>
    );
  }

  return (
    <>
      <Figure
        label={grade === 'electricity' ? 'Charging at home' : 'For your driving'}
        value={formatDollars(yearly.total / 12)}
        suffix="/month"
      />
      {isPlugInHybrid && (
        <ShareBar
          shares={[
            { label: 'Gasoline a year', tone: 'warning', amount: yearly.fuel },
            { label: 'Electricity a year', tone: 'success', amount: yearly.electricity },
          ]}
        />
      )}
      <StatStrip
        stats={[
          {
            label: '100 miles',
            value: formatDollarsAndCents((yearly.total / figures.milesPerYear) * 100),
          },
          { label: 'A year', value: formatDollars(yearly.total) },
          { label: '5 years', value: formatDollars(yearly.total * PROJECTION_YEAR_COUNT) },
        ]}
      />
      <Caption>{describeFuelBasis(fuelCost)}</Caption>
      <CostSources vin={vin} rateNames={listEnergyNames(fuelCost)} />
    </>
  );
}
