import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, type Tone } from '../../constants/theme';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { clamp } from '../../utils/math';

export interface ProgressBarProps {
  /** The filled share, from 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** A decorative bar. The text beside it must state its value. */
export function ProgressBar({ fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const progress = useEntranceProgress(420);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { width, backgroundColor: colors[tone] }, growStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  fill: { height: 6, borderRadius: radii.pill, transformOrigin: 'left' },
});
