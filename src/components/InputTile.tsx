import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, type TextPreset } from '../constants/theme';
import { cardSurface } from './Card';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InputTileProps {
  label: string;
  /** Null shows "Add". */
  value: string | null;
  onPress: () => void;
  /** Marks a value that the user did not enter. */
  isAssumed?: boolean;
  valuePreset?: TextPreset;
}

/** Shows an editable value. It shares the width of a `Row` with its siblings. */
export function InputTile({
  label,
  value,
  onPress,
  isAssumed,
  valuePreset = 'numeric',
}: InputTileProps): ReactElement {
  const Icon = value === null ? Plus : Pencil;
  const spokenValue = `${value ?? 'not entered'}${isAssumed ? ', assumed' : ''}`;

  return (
    <Touchable aria-label={`${label}: ${spokenValue}`} onPress={onPress} style={styles.tile}>
      <Text preset="overline" color="foregroundMuted">
        {label}
      </Text>
      <Row gap={4}>
        <Row wrap align="baseline" gap={6} rowGap={0} style={styles.value}>
          <Text
            numberOfLines={3}
            preset={valuePreset}
            color={value === null ? 'accent' : 'foreground'}
          >
            {value ?? 'Add'}
          </Text>
          {isAssumed && (
            <Text preset="small" color="warning">
              assumed
            </Text>
          )}
        </Row>
        <Icon size={15} color={value === null ? colors.accent : colors.neutral} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  value: { flex: 1 },
});
