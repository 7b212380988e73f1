import type { ReactElement } from 'react';
import type { Vehicle } from '../../services/api/generated/schema';
import { DetailTable } from '../DetailTable';

interface SafetyEquipmentTableProps {
  vehicle: Vehicle;
}

export function SafetyEquipmentTable({ vehicle }: SafetyEquipmentTableProps): ReactElement {
  return (
    <DetailTable
      title="Safety equipment"
      rows={vehicle.safetyFeatures.map(({ name, availability }) => ({
        label: name,
        value: availability === 'standard' ? 'Standard' : 'Optional',
      }))}
    />
  );
}
