import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { type AxisProps, ChartAxes } from './ChartAxes';
import { ChartFrame } from './ChartFrame';
import { ChartMarker, type Marker } from './ChartMarker';
import { type ChartPoint, createPlot, type Plot } from './createPlot';

/** A point of a trend line, with the edges of the band around it. */
interface TrendPoint extends ChartPoint {
  yLow: number;
  yHigh: number;
}

interface TrendBandProps {
  plot: Plot;
  trend: TrendPoint[];
}

function TrendBand({ plot: { scaleX, scaleY }, trend }: TrendBandProps): ReactElement {
  const drawBand = area<TrendPoint>(
    point => scaleX(point.x),
    point => scaleY(point.yLow),
    point => scaleY(point.yHigh),
  ).curve(curveMonotoneX);
  const drawLine = line<TrendPoint>(
    point => scaleX(point.x),
    point => scaleY(point.y),
  ).curve(curveMonotoneX);

  return (
    <G>
      <Path d={drawBand(trend) ?? ''} fill={colors.accent} fillOpacity={0.1} />
      <Path d={drawLine(trend) ?? ''} fill="none" stroke={colors.accent} strokeWidth={1.75} />
    </G>
  );
}

interface ScatterChartProps extends AxisProps {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  points: ChartPoint[];
  /** In ascending order of `x`. */
  trend: TrendPoint[];
  marker: Marker;
}

const HEIGHT = 176;

/** Points around a trend line, with one point marked. */
export function ScatterChart({
  summary,
  points,
  trend,
  marker,
  ...axisProps
}: ScatterChartProps): ReactElement {
  const bandEdges = trend.flatMap(({ x, yLow, yHigh }) => [
    { x, y: yLow },
    { x, y: yHigh },
  ]);

  return (
    <ChartFrame summary={summary} height={HEIGHT}>
      {width => {
        const plot = createPlot({
          points: [...points, ...bandEdges, marker],
          width,
          height: HEIGHT,
        });
        return (
          <>
            <ChartAxes plot={plot} {...axisProps} />
            <TrendBand plot={plot} trend={trend} />
            <G fill={colors.accent} fillOpacity={0.6}>
              {points.map(({ x, y }, index) => (
                <Circle key={index} cx={plot.scaleX(x)} cy={plot.scaleY(y)} r={3.5} />
              ))}
            </G>
            <ChartMarker plot={plot} {...marker} />
          </>
        );
      }}
    </ChartFrame>
  );
}
