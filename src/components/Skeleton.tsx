import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { colors } from '../constants/theme';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = 8 }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.block, { height, width, borderRadius: radius }, !isMotionReduced && PULSE]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.cardRaised },
});
