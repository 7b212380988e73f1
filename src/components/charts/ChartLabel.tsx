import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';

/** An axis or value label inside a `ChartFrame`, centered on `x` by default. */
export function ChartLabel(textProps: TextProps): ReactElement {
  return (
    <Text
      fill={colors.neutral}
      fontFamily={fonts.monoMedium}
      fontSize={11}
      textAnchor="middle"
      {...textProps}
    />
  );
}
