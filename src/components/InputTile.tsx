import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { colors, radii, type TextPreset } from '../constants/theme';
import { cardSurface } from './Card';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const inputTileSurface: ViewStyle = {
  ...cardSurface,
  flex: 1,
  alignSelf: 'stretch',
  justifyContent: 'space-between',
  paddingLeft: 14,
  paddingRight: 12,
  paddingVertical: 10,
  borderRadius: radii.control,
};

interface InputTileLabelProps {
  label: string;
  isEmpty: boolean;
}

export function InputTileLabel({ label, isEmpty }: InputTileLabelProps): ReactElement {
  const Icon = isEmpty ? Plus : Pencil;
  return (
    <Row aria-hidden gap={4} align="flex-start">
      <Text fill preset="overline" color="foregroundMuted">
        {label}
      </Text>
      <Icon size={14} color={isEmpty ? colors.accent : colors.neutral} />
    </Row>
  );
}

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
  const spokenValue = `${value ?? 'not entered'}${isAssumed ? ', assumed' : ''}`;
  const isNumeric = valuePreset === 'numeric';

  return (
    <Touchable aria-label={`${label}: ${spokenValue}`} onPress={onPress} style={inputTileSurface}>
      <InputTileLabel label={label} isEmpty={value === null} />
      <Row wrap align="baseline" justify="space-between" gap={6} rowGap={0}>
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
