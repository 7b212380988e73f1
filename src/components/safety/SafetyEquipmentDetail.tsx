import type { ReactElement } from 'react';
import type { Vehicle } from '../../services/api/generated/schema';
import { Card } from '../Card';
import { DecodeSourceNote } from '../decode/DecodeSourceNote';
import { Note } from '../Note';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { NO_FEATURES_MESSAGE, SafetyFeatureList } from './SafetyFeatureList';

const CATEGORY_LABELS: Record<Vehicle['safetyFeatures'][number]['category'], string> = {
  driverAssistance: 'Driver assistance',
  airbags: 'Airbags',
  control: 'Braking and control',
};

interface SafetyEquipmentDetailProps {
  vehicle: Vehicle;
}

export function SafetyEquipmentDetail({ vehicle }: SafetyEquipmentDetailProps): ReactElement {
  const { safetyFeatures } = vehicle;
  const categories = [...new Set(safetyFeatures.map(feature => feature.category))];
  return (
    <>
      <SectionHeading title="Safety equipment" />
      <Note>
        {safetyFeatures.length === 0
          ? NO_FEATURES_MESSAGE
          : "The maker's own list, which may be incomplete. Check optional items in person."}
      </Note>
      {categories.map(category => (
        <Card key={category}>
          <Text role="heading" preset="overline" color="foregroundMuted">
            {CATEGORY_LABELS[category]}
          </Text>
          <SafetyFeatureList
            features={safetyFeatures.filter(feature => feature.category === category)}
          />
        </Card>
      ))}
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}
