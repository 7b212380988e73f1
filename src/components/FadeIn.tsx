import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '../hooks/useEntranceProgress';

export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useEntranceProgress(220);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
