import type { ReactElement } from 'react';
import { useMaintenanceProjection } from '../../hooks/useMaintenanceProjection';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { formatCompact, formatDollars, formatList } from '../../utils/format';
import type { MaintenanceProjection } from '../../utils/ownership/maintenance';
import { DEFAULT_MILES_PER_YEAR } from '../../utils/ownership/projection';
import { Card } from '../Card';
import { type ChartColumn, ColumnChart } from '../charts/ColumnChart';
import { MethodRow } from '../MethodRow';
import { Note } from '../Note';
import { DetailSection } from '../report/DetailSection';
import { MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { ScreenScroll } from '../ScreenScroll';
import { SectionHeading } from '../SectionHeading';
import { TruncatedList } from '../TruncatedList';
import { Legend } from './Legend';
import { MaintenanceFigures } from './MaintenanceFigures';
import { MAINTENANCE_METHOD } from './methods';
import { OwnershipField } from './OwnershipField';
import type { OwnershipTabProps } from './OwnershipTabProps';
import { ServiceVisitRow } from './ServiceVisitRow';
import { formatYearLabel } from './timeAxis';

function listColumns({ years }: MaintenanceProjection): ChartColumn[] {
  return years.map(({ serviceCost, repairCost, total }, yearIndex) => ({
    label: formatYearLabel(yearIndex),
    valueLabel: `$${formatCompact(total)}`,
    segments: [
      { value: serviceCost, color: 'warning' },
      { value: repairCost, color: 'neutral' },
    ],
  }));
}

export function MaintenanceTab({ vehicle: { vin, displayMake } }: OwnershipTabProps): ReactElement {
  const projection = useMaintenanceProjection(vin);
  return (
    <ScreenScroll onRefresh={useRefreshReport(vin)}>
      <DetailSection vin={vin} sections={['maintenance']} title="Maintenance">
        {() =>
          projection && (
            <>
              <Card>
                <MaintenanceFigures vin={vin} projection={projection} />
                <ColumnChart
                  height={96}
                  summary={`Yearly costs: ${formatList(projection.years.map(({ total }) => formatDollars(total)))}.`}
                  columns={listColumns(projection)}
                />
                <Legend
                  items={[
                    { label: 'Scheduled service', tone: 'warning' },
                    { label: 'Repair allowance', tone: 'neutral' },
                  ]}
                />
              </Card>
              <Row>
                <MileageTile vin={vin} />
                <OwnershipField
                  vin={vin}
                  name="milesPerYear"
                  defaultValue={DEFAULT_MILES_PER_YEAR}
                  isDefaultAssumed
                />
              </Row>
              <SectionHeading title="Coming up" />
              <Note>
                A typical schedule, not {displayMake}'s own. Check the owner's manual and ask for
                service records.
              </Note>
              <Card>
                <TruncatedList initialCount={5} noun="visits">
                  {projection.visits.map(visit => (
                    <ServiceVisitRow key={visit.mileage} isItemized visit={visit} />
                  ))}
                </TruncatedList>
              </Card>
            </>
          )
        }
      </DetailSection>
      <SectionHeading title="Have your own figure?" />
      <Row>
        <OwnershipField
          vin={vin}
          name="yearlyMaintenance"
          hint="The total cost uses it instead of an estimate."
        />
      </Row>
      <MethodRow paragraphs={MAINTENANCE_METHOD} />
    </ScreenScroll>
  );
}
