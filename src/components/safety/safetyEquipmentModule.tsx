import Check from 'lucide-react-native/icons/check';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { Column } from '../Column';
import { DecodeSourceNote } from '../decode/DecodeSourceNote';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Row } from '../Row';
import { Text } from '../Text';

const MAX_LISTED_COUNT = 4;

function SafetyEquipmentCard({ vehicle }: ModuleCardProps): ReactElement {
  const { safetyFeatures } = vehicle;
  if (safetyFeatures.length === 0) {
    const reason = "The maker didn't report safety equipment for this VIN.";
    return <SectionPlaceholder state={{ status: 'unavailable', reason }} />;
  }

  const standardFeatures = safetyFeatures.filter(feature => feature.availability === 'standard');
  const optionalCount = safetyFeatures.length - standardFeatures.length;
  return (
    <>
      {standardFeatures.length > 0 && (
        <>
          <Figure
            value={String(standardFeatures.length)}
            suffix={
              standardFeatures.length > MAX_LISTED_COUNT
                ? 'standard features, such as'
                : 'listed as standard'
            }
          />
          <Column gap={6}>
            {standardFeatures.slice(0, MAX_LISTED_COUNT).map(({ name }) => (
              <Row key={name} gap={8}>
                <Check size={16} strokeWidth={2.6} color={colors.success} />
                <Text fill preset="bodyBold">
                  {name}
                </Text>
              </Row>
            ))}
          </Column>
        </>
      )}
      {optionalCount > 0 && (
        <Text color="foregroundMuted">
          It may also have {formatCount(optionalCount, 'optional feature')}. Check in person.
        </Text>
      )}
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}

export const safetyEquipmentModule = defineModule({
  title: 'Safety equipment',
  icon: Radar,
  sections: [],
  Card: SafetyEquipmentCard,
  detailRoute: 'Safety',
});
