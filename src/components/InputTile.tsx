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
  const isNumeric = valuePreset === 'numeric';

  return (
    <Touchable aria-label={`${label}: ${spokenValue}`} onPress={onPress} style={styles.tile}>
      <Row gap={4} align="flex-start">
        <Text fill preset="overline" color="foregroundMuted">
          {label}
        </Text>
        <Icon size={14} color={value === null ? colors.accent : colors.neutral} />
      </Row>
      <Row wrap align="baseline" gap={6} rowGap={0}>
        <Text
          numberOfLines={isNumeric ? 1 : 3}
          adjustsFontSizeToFit={isNumeric}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});
