import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { ChartLabel } from './ChartLabel';
import type { Plot } from './createPlot';

const PIXELS_PER_X_TICK = 80;

/** A centered x label closer than this to the right edge would be clipped. */
const EDGE_DISTANCE = 16;

export interface AxisProps {
  formatX: (value: number) => string;
  formatY: (value: number) => string;
  /** Defaults to round values that fit the width. */
  xTicks?: number[];
}

interface ChartAxesProps extends AxisProps {
  plot: Plot;
}

/** The grid lines and tick labels of a `Plot`. */
export function ChartAxes({ plot, formatX, formatY, xTicks }: ChartAxesProps): ReactElement {
  const { scaleX, scaleY, yTicks, left, right, bottom } = plot;
  return (
    <G>
      {yTicks.map(tick => (
        <G key={tick}>
          <Line x1={left} x2={right} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.outline} />
          <ChartLabel x={0} y={scaleY(tick) + 4} textAnchor="start">
            {formatY(tick)}
          </ChartLabel>
        </G>
      ))}
      {(xTicks ?? scaleX.ticks((right - left) / PIXELS_PER_X_TICK)).map(tick => {
        const isAtEdge = right - scaleX(tick) < EDGE_DISTANCE;
        return (
          <ChartLabel
            key={tick}
            x={isAtEdge ? right + 8 : scaleX(tick)}
            y={bottom + 20}
            textAnchor={isAtEdge ? 'end' : 'middle'}
          >
            {formatX(tick)}
          </ChartLabel>
        );
      })}
    </G>
  );
}
