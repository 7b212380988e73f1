import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, type Tone } from '../../constants/theme';
import { type AxisProps, ChartAxes } from './ChartAxes';
import { ChartFrame } from './ChartFrame';
import { type ChartPoint, createPlot, type Plot } from './createPlot';

export interface LineSeries {
  /** In ascending order of `x`. */
  points: ChartPoint[];
  /** Unique within a chart. */
  tone: Tone;
  /** Draws a dashed line with no fill, so that color alone does not tell two series apart. */
  isDashed?: boolean;
  /** Holds each value until the next point, as a price does. */
  isStepped?: boolean;
}

interface SeriesLineProps extends LineSeries {
  plot: Plot;
}

function SeriesLine({ plot, points, tone, isDashed, isStepped }: SeriesLineProps): ReactElement {
  const pixels = points.map(({ x, y }): [number, number] => [plot.scaleX(x), plot.scaleY(y)]);
  const curve = isStepped ? curveStepAfter : curveMonotoneX;
  const drawArea = area()
    .curve(curve)
    .y0(plot.bottom)
    .y1(([, y]) => y);
  const stroke = { stroke: colors[tone], strokeWidth: 2 };

  return (
    <G>
      {!isDashed && <Path d={drawArea(pixels) ?? ''} fill={colors[tone]} fillOpacity={0.1} />}
      <Path
        d={line().curve(curve)(pixels) ?? ''}
        fill="none"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '5 5' : undefined}
        {...stroke}
      />
      {pixels.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.card} {...stroke} />
      ))}
    </G>
  );
}

interface LineChartProps extends AxisProps {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  series: LineSeries[];
  height?: number;
  isZeroBased?: boolean;
  /** A shaded range of the x axis. */
  highlight?: { startX: number; endX: number; tone: Tone };
}

/** One or more lines on shared axes. */
export function LineChart({
  summary,
  series,
  height = 170,
  isZeroBased,
  highlight,
  ...axisProps
}: LineChartProps): ReactElement {
  const points = series.flatMap(oneSeries => oneSeries.points);
  return (
    <ChartFrame summary={summary} height={height}>
      {width => {
        const plot = createPlot({ points, width, height, isZeroBased });
        return (
          <>
            <ChartAxes plot={plot} {...axisProps} />
            {highlight && (
              <Rect
                x={plot.scaleX(highlight.startX)}
                y={plot.top}
                width={plot.scaleX(highlight.endX) - plot.scaleX(highlight.startX)}
                height={plot.bottom - plot.top}
                fill={colors[highlight.tone]}
                fillOpacity={0.18}
              />
            )}
            {series.map(oneSeries => (
              <SeriesLine key={oneSeries.tone} plot={plot} {...oneSeries} />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
