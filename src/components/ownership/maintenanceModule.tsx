import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useMaintenanceProjection } from '../../hooks/useMaintenanceProjection';
import { useMileage } from '../../hooks/useMileage';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Caption } from '../Caption';
import { MaintenanceFigures } from './MaintenanceFigures';
import { ServiceVisitRow } from './ServiceVisitRow';

const SHOWN_VISIT_COUNT = 3;

function MaintenanceCard({ vehicle: { vin } }: ModuleCardProps): ReactElement | null {
  const projection = useMaintenanceProjection(vin);
  const { isAssumed } = useMileage(vin);
  return (
    projection && (
      <>
        <MaintenanceFigures vin={vin} projection={projection} />
        {projection.visits.slice(0, SHOWN_VISIT_COUNT).map(visit => (
          <ServiceVisitRow key={visit.mileage} visit={visit} />
        ))}
        <Caption>A typical schedule{isAssumed && ' from an assumed mileage'}.</Caption>
      </>
    )
  );
}

export const maintenanceModule = defineModule({
  title: 'Maintenance',
  icon: Wrench,
  sections: ['maintenance'],
  Card: MaintenanceCard,
  detailRoute: 'Ownership',
});
