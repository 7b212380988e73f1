import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii } from '../constants/theme';
import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  caption?: string | null;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list in a sheet. */
export function RadioRow({
  label,
  caption,
  leading,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && getTintStyle('accent')]}
    >
      {leading}
      <Column fill gap={0}>
        <Text preset="bodyBold">{label}</Text>
        {Boolean(caption) && (
          <Text preset="caption" color="foregroundMuted">
            {caption}
          </Text>
        )}
      </Column>
      {isSelected && <Check size={18} color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.control,
  },
});
