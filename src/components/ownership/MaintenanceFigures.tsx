import type { ReactElement } from 'react';
import { formatDollars } from '../../utils/format';
import type { MaintenanceProjection } from '../../utils/ownership/maintenance';
import { PROJECTION_YEAR_COUNT } from '../../utils/ownership/projection';
import { FigurePair } from '../FigurePair';

interface MaintenanceFiguresProps {
  projection: MaintenanceProjection;
}

export function MaintenanceFigures({
  projection: { total },
}: MaintenanceFiguresProps): ReactElement {
  return (
    <FigurePair
      label="Service and repairs"
      value={formatDollars(total / PROJECTION_YEAR_COUNT)}
      suffix="/year"
      sideLabel="5 years"
      sideValue={formatDollars(total)}
    />
  );
}
