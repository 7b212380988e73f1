import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { SafetyFeature } from '../../services/api/generated/schema';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const AVAILABILITY_LABELS = { standard: 'Standard', optional: 'Optional' };

interface EquipmentRowProps {
  name: string;
  /** Undefined for equipment that the maker did not report. */
  availability?: SafetyFeature['availability'];
  isChecked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function EquipmentRow({
  name,
  availability,
  isChecked,
  ...touchableProps
}: EquipmentRowProps): ReactElement {
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.row} {...touchableProps}>
      <Icon size={22} color={isChecked ? colors.accent : colors.neutral} />
      <Text fill preset="bodyBold">
        {name}
      </Text>
      {availability && (
        <Text preset="small" color="foregroundMuted">
          {AVAILABILITY_LABELS[availability]}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
  },
});
