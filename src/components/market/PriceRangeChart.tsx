import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { formatDollars } from '../../utils/format';
import { ChartFrame } from '../charts/ChartFrame';
import { ChartLabel } from '../charts/ChartLabel';

const TRACK_RADIUS = 8;
const TRACK_CENTER_Y = 13;
const LABEL_Y = 41;

interface PriceRangeChartProps {
  minimum: number;
  median: number;
  maximum: number;
  /** Drawn as dots. */
  prices: number[];
}

/** Asking prices on one axis, with the median marked. */
export function PriceRangeChart({
  minimum,
  median,
  maximum,
  prices,
}: PriceRangeChartProps): ReactElement {
  const summary = `Asking prices range from ${formatDollars(minimum)} to ${formatDollars(maximum)}.`;
  return (
    <ChartFrame summary={summary} height={44}>
      {width => {
        const scaleX = scaleLinear([minimum, maximum], [TRACK_RADIUS, width - TRACK_RADIUS]);
        return (
          <>
            <Rect
              y={TRACK_CENTER_Y - TRACK_RADIUS}
              width={width}
              height={2 * TRACK_RADIUS}
              rx={TRACK_RADIUS}
              fill={colors.accent}
              fillOpacity={0.13}
            />
            {[...new Set([minimum, ...prices, maximum])].map(price => (
              <Circle
                key={price}
                cx={scaleX(price)}
                cy={TRACK_CENTER_Y}
                r={3.5}
                fill={colors.accent}
                fillOpacity={0.6}
              />
            ))}
            <Rect
              x={scaleX(median) - 1.5}
              width={3}
              height={2 * TRACK_CENTER_Y}
              rx={1.5}
              fill={colors.foreground}
            />
            <ChartLabel
              x={0}
              y={LABEL_Y}
              textAnchor="start"
            >{`Low ${formatDollars(minimum)}`}</ChartLabel>
            <ChartLabel
              x={width}
              y={LABEL_Y}
              textAnchor="end"
            >{`High ${formatDollars(maximum)}`}</ChartLabel>
          </>
        );
      }}
    </ChartFrame>
  );
}
