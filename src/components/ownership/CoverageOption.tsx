import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { colors, getTintStyle } from '../../constants/theme';
import type { InsuranceQuote } from '../../services/api/generated/schema';
import { formatDollars } from '../../utils/format';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { COVERAGE_LEVELS } from './insuranceCopy';

interface CoverageOptionProps {
  quote: InsuranceQuote;
  isSelected: boolean;
  onPress: () => void;
}

export function CoverageOption({ quote, isSelected, onPress }: CoverageOptionProps): ReactElement {
  const { label, description } = COVERAGE_LEVELS[quote.level];
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={isSelected && getTintStyle('accent')}>
        <Row>
          <Icon size={22} color={isSelected ? colors.accent : colors.neutral} />
          <Text fill preset="cardTitle">
            {label}
          </Text>
          <Column align="flex-end" gap={0}>
            <Text preset="numeric">{formatDollars(quote.monthly)}/mo</Text>
            <Text preset="caption" color="foregroundMuted">
              {formatDollars(quote.monthly * 12)}/yr
            </Text>
          </Column>
        </Row>
        <Text color="foregroundMuted">{description}</Text>
      </Card>
    </Touchable>
  );
}
