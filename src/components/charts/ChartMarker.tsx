import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { type ColorName, colors, fonts } from '../../constants/theme';
import { clamp } from '../../utils/math';
import { ChartLabel } from './ChartLabel';
import type { ChartPoint, Plot } from './createPlot';

const LABEL_HEIGHT = 22;
const LABEL_OFFSET = 18;
const LABEL_PADDING = 11;

/** SVG text cannot be measured before it is drawn. */
const AVERAGE_CHARACTER_WIDTH = 5.6;

export interface Marker extends ChartPoint {
  label: string;
  color: ColorName;
}

interface ChartMarkerProps extends Marker {
  plot: Plot;
}

/** A highlighted point with a label that stays inside the plot. */
export function ChartMarker({ plot, x, y, label, color }: ChartMarkerProps): ReactElement {
  const center = { cx: plot.scaleX(x), cy: plot.scaleY(y) };
  const labelWidth = label.length * AVERAGE_CHARACTER_WIDTH + 2 * LABEL_PADDING;
  const labelLeft = clamp(center.cx - labelWidth / 2, plot.left, plot.right - labelWidth);
  const fitsBelow = center.cy + LABEL_OFFSET + LABEL_HEIGHT <= plot.bottom;
  const labelTop = center.cy + (fitsBelow ? LABEL_OFFSET : -LABEL_OFFSET - LABEL_HEIGHT);

  return (
    <G fill={colors[color]}>
      <Circle {...center} r={10} fillOpacity={0.25} />
      <Circle {...center} r={5.5} stroke={colors.card} strokeWidth={2} />
      <Rect
        x={labelLeft}
        y={labelTop}
        width={labelWidth}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
      />
      <ChartLabel
        x={labelLeft + labelWidth / 2}
        y={labelTop + 15}
        fill={colors.onAccent}
        fontFamily={fonts.extraBold}
      >
        {label}
      </ChartLabel>
    </G>
  );
}
