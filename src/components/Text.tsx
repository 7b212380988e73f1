import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import {
  type ColorName,
  colors,
  MAX_FONT_SCALE,
  type TextPreset,
  textPresets,
} from '../constants/theme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row and wraps within it. */
  fill?: boolean;
}

export function Text({
  preset = 'body',
  color = 'foreground',
  align,
  fill,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textPresets[preset],
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
