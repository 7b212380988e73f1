import type { ReactElement } from 'react';
import { useOwnershipInputs } from '../../hooks/useOwnershipInputs';
import { formatDollars } from '../../utils/format';
import type { MaintenanceProjection } from '../../utils/ownership/maintenance';
import { PROJECTION_YEAR_COUNT } from '../../utils/ownership/projection';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { FigurePair } from '../FigurePair';

interface MaintenanceFiguresProps {
  vin: string;
  projection: MaintenanceProjection;
}

/** Leads with the user's budget when there is one, as the total cost does. */
export function MaintenanceFigures({ vin, projection }: MaintenanceFiguresProps): ReactElement {
  const { yearlyMaintenance } = useOwnershipInputs(vin, ['yearlyMaintenance']);
  const hasBudget = yearlyMaintenance !== undefined;
  const yearlyEstimate = projection.total / PROJECTION_YEAR_COUNT;
  const yearlyCost = yearlyMaintenance ?? yearlyEstimate;
  return (
    <Column gap={2}>
      <FigurePair
        label={hasBudget ? 'Your budget' : 'Service and repairs'}
        value={formatDollars(yearlyCost)}
        suffix="/year"
        sideLabel="5 years"
        sideValue={formatDollars(yearlyCost * PROJECTION_YEAR_COUNT)}
      />
      {hasBudget && <Caption>We estimate {formatDollars(yearlyEstimate)} a year.</Caption>}
    </Column>
  );
}
