import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where a heading already names the field. */
  isLabelHidden?: boolean;
  /** Shown under the field in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** A unit or a button at the trailing edge. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text aria-hidden preset="overline" color="foregroundMuted">
          {label}
        </Text>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </Row>
      {note !== undefined && (
        <Text aria-live="polite" preset="small" color={error ? 'error' : 'foregroundMuted'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 4,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
