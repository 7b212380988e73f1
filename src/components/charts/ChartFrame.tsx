import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';

interface ChartFrameProps {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  height: number;
  /** Returns the SVG elements for the measured width. */
  children: (width: number) => ReactNode;
}

/** An SVG canvas as wide as its parent. */
export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
