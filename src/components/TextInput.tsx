import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, sizes } from '../constants/theme';

export interface TextInputProps extends NativeTextInputProps {
  isMonospaced?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Its parent draws the border and the focus state. */
export function TextInput({ isMonospaced, style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.foregroundMuted}
      selectionColor={colors.accent}
      style={[styles.input, isMonospaced && styles.monospaced, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.foreground,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  monospaced: { fontFamily: fonts.monoBold },
});
