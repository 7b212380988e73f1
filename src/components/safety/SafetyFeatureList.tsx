import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Vehicle } from '../../services/api/generated/schema';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

export const NO_FEATURES_MESSAGE = "The maker didn't report safety equipment for this VIN.";

interface SafetyFeatureListProps {
  features: Vehicle['safetyFeatures'];
}

export function SafetyFeatureList({ features }: SafetyFeatureListProps): ReactElement {
  return (
    <Column gap={8}>
      {features.map(({ name, availability }) => {
        const isStandard = availability === 'standard';
        const Icon = isStandard ? Check : CircleDashed;
        return (
          <Row key={name} accessible aria-label={`${name}, ${availability}`} gap={8}>
            <Icon
              size={16}
              strokeWidth={2.6}
              color={isStandard ? colors.success : colors.neutral}
            />
            <Text fill preset="bodyBold">
              {name}
              {!isStandard && <Text color="foregroundMuted"> (optional)</Text>}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
