import { type ScaleLinear, scaleLinear } from 'd3-scale';

/** Room for the axis labels, and for a marker at the edge of the plot. */
const MARGINS = { top: 12, right: 10, bottom: 26, left: 52 };

const Y_TICK_COUNT = 3;

export interface ChartPoint {
  x: number;
  y: number;
}

/** The scales of a chart, and the edges of its plot area in pixels. */
export interface Plot {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  yTicks: number[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface PlotOptions {
  /** Every point that must fit. At least one. */
  points: ChartPoint[];
  width: number;
  height: number;
  /** Starts the y axis at 0. */
  isZeroBased?: boolean;
}

/** Returns the extent of `values`, widened at each end by `paddingShare` of its span. */
function getDomain(values: number[], paddingShare: number): [number, number] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const padding =
    minimum === maximum ? Math.abs(maximum) * 0.05 || 1 : (maximum - minimum) * paddingShare;
  return [minimum < 0 ? minimum - padding : Math.max(0, minimum - padding), maximum + padding];
}

export function createPlot({ points, width, height, isZeroBased }: PlotOptions): Plot {
  const { left, top } = MARGINS;
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const scaleX = scaleLinear(getDomain(xValues, 0), [left, right]);
  const scaleY = scaleLinear(getDomain(isZeroBased ? [0, ...yValues] : yValues, 0.1), [
    bottom,
    top,
  ]);
  return { scaleX, scaleY, yTicks: scaleY.ticks(Y_TICK_COUNT), left, right, top, bottom };
}
