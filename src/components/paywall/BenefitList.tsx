import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const BENEFITS = [
  'Unlimited VIN reports',
  'Local values and nearby listings',
  '5-year costs, recalls and crash tests',
];

export function BenefitList(): ReactElement {
  return (
    <Column gap={10}>
      {BENEFITS.map(benefit => (
        <Row key={benefit}>
          <Check size={18} color={colors.success} strokeWidth={2.4} />
          <Text fill preset="bodyBold">
            {benefit}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
