import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii } from '../constants/theme';
import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RadioRowProps {
  label: string;
  caption?: string | null;
  leading?: ReactNode;
  /** `checkbox` for a list that allows several choices. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a list in a sheet. */
export function RadioRow({
  label,
  caption,
  leading,
  role = 'radio',
  disabled,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      disabled={disabled}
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
      {!isSelected && role === 'checkbox' && <Square size={18} color={colors.neutral} />}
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
