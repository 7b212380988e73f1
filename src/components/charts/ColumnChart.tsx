import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { type ColorName, colors } from '../../constants/theme';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { sumValues } from '../../utils/math';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const MIN_SEGMENT_HEIGHT = 2;
/** Seven four-character labels fit a 320-point screen up to this text scale. */
const MAX_LABEL_SCALE = 1.15;

export interface ChartColumn {
  /** Shown under the column. Unique within the chart. */
  label: string;
  /** Shown above the column. */
  valueLabel: string;
  /** Stacked from the bottom up. A segment with a `value` of 0 or less is not drawn. */
  segments: { value: number; color: ColorName }[];
  /** Mutes `valueLabel`, for a column that only gives context to another. */
  isMuted?: boolean;
}

interface ColumnChartProps {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  columns: ChartColumn[];
  /** The height of the tallest column, without its labels. */
  height?: number;
}

export function ColumnChart({ summary, columns, height = 120 }: ColumnChartProps): ReactElement {
  const progress = useEntranceProgress(420);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  const maxTotal = Math.max(
    ...columns.map(({ segments }) => sumValues(segments.map(({ value }) => Math.max(value, 0)))),
  );

  function getSegmentHeight(value: number): number {
    return Math.max(MIN_SEGMENT_HEIGHT, (value / maxTotal) * height);
  }

  return (
    <Row accessible role="img" aria-label={summary} align="flex-end" gap={0}>
      {columns.map(({ label, valueLabel, segments, isMuted }) => (
        <Column key={label} fill align="center" gap={5}>
          <Text
            preset="footnote"
            color={isMuted ? 'foregroundMuted' : 'foreground'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {valueLabel}
          </Text>
          <Animated.View style={[styles.stack, growStyle]}>
            {segments
              .filter(({ value }) => value > 0)
              .map(({ value, color }, index) => (
                <View
                  key={index}
                  style={[
                    styles.segment,
                    { height: getSegmentHeight(value), backgroundColor: colors[color] },
                  ]}
                />
              ))}
          </Animated.View>
          <Text preset="footnote" color="foregroundMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexDirection: 'column-reverse',
    gap: 2,
    width: '68%',
    maxWidth: 48,
    transformOrigin: 'bottom',
  },
  segment: { borderRadius: 5 },
});
