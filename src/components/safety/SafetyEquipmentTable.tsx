import type { ReactElement } from 'react';
import type { Vehicle } from '../../services/api/generated/schema';
import { Column } from '../Column';
import { DecodeSourceNote } from '../decode/DecodeSourceNote';
import { DetailTable } from '../DetailTable';
import { SectionHeading } from '../SectionHeading';
import { Note } from '../Note';

const CATEGORY_LABELS: Record<Vehicle['safetyFeatures'][number]['category'], string> = {
  driverAssistance: 'Driver assistance',
  airbags: 'Airbags',
  control: 'Braking and control',
};

interface SafetyEquipmentTableProps {
  vehicle: Vehicle;
}

export function SafetyEquipmentTable({ vehicle }: SafetyEquipmentTableProps): ReactElement {
  const { safetyFeatures } = vehicle;
  const categories = [...new Set(safetyFeatures.map(feature => feature.category))];
  return (
    <>
      <SectionHeading title="Safety equipment" />
      <Note>
        {safetyFeatures.length === 0
          ? "The maker didn't report safety equipment for this VIN."
          : "The maker's own list, which may be incomplete. Check optional items in person."}
      </Note>
      {categories.map(category => (
        <Column key={category} gap={8}>
          <Note preset="overline">{CATEGORY_LABELS[category]}</Note>
          <DetailTable
            rows={safetyFeatures
              .filter(feature => feature.category === category)
              .map(({ name, availability }) => ({
                label: name,
                value: availability === 'standard' ? 'Standard' : 'Optional',
              }))}
          />
        </Column>
      ))}
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}
