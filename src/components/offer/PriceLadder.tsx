import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import { colors, fonts, type Tone } from '../../constants/theme';
import { formatDollars } from '../../utils/format';
import { ChartFrame } from '../charts/ChartFrame';
import { ChartLabel } from '../charts/ChartLabel';

const STEP_GAP = 6;
const STEP_RADIUS = 12;
/** Holds a step's price and label. */
const MIN_STEP_HEIGHT = 58;
const MARKER_LABEL_HEIGHT = 24;
/** Keeps the marker's line visible above a step of the same price. */
const MARKER_OFFSET = 3;

interface LabeledPrice {
  label: string;
  price: number;
}

interface PriceLadderProps {
  steps: (LabeledPrice & { tone: Tone })[];
  /** Drawn as a line across the steps. Its price is at least that of the highest step. */
  marker?: LabeledPrice | null;
  height: number;
}

function describePrice({ label, price }: LabeledPrice): string {
  return `${label} ${formatDollars(price)}`;
}

/** Steps whose tops are to scale with each other. The axis starts at the lowest price, not at 0. */
export function PriceLadder({ steps, marker, height }: PriceLadderProps): ReactElement {
  const labeledPrices = marker ? [...steps, marker] : steps;
  const prices = labeledPrices.map(({ price }) => price);
  const minPrice = Math.min(...prices);
  const priceSpan = Math.max(1, Math.max(...prices) - minPrice);
  const scaleHeight = height - MIN_STEP_HEIGHT - (marker ? MARKER_LABEL_HEIGHT : 1);

  function scaleY(price: number): number {
    return height - MIN_STEP_HEIGHT - ((price - minPrice) / priceSpan) * scaleHeight;
  }

  return (
    <ChartFrame summary={labeledPrices.map(describePrice).join(', ')} height={height}>
      {width => (
        <>
          {steps.map(({ label, price, tone }, index) => {
            const stepWidth = (width - 2 - STEP_GAP * (steps.length - 1)) / steps.length;
            const left = 1 + index * (stepWidth + STEP_GAP);
            const top = scaleY(price);
            const center = left + stepWidth / 2;
            return (
              <G key={label}>
                <Rect
                  x={left}
                  y={top}
                  width={stepWidth}
                  height={height - top - 1}
                  rx={STEP_RADIUS}
                  fill={colors[tone]}
                  fillOpacity={0.15}
                  stroke={colors[tone]}
                  strokeOpacity={0.45}
                />
                <ChartLabel
                  x={center}
                  y={top + 25}
                  fill={colors.foreground}
                  fontFamily={fonts.monoBold}
                  fontSize={Math.min(17, stepWidth / 5.6)}
                >
                  {formatDollars(price)}
                </ChartLabel>
                <ChartLabel
                  x={center}
                  y={top + 43}
                  fill={colors[tone]}
                  fontFamily={fonts.extraBold}
                  fontSize={12}
                >
                  {label}
                </ChartLabel>
              </G>
            );
          })}
          {marker && (
            <G transform={`translate(0 ${scaleY(marker.price) - MARKER_OFFSET})`}>
              <Line
                x1={1}
                x2={width}
                stroke={colors.neutral}
                strokeWidth={1.5}
                strokeDasharray="5 4"
              />
              <ChartLabel
                x={1}
                y={-7}
                textAnchor="start"
                fill={colors.foreground}
                fontFamily={fonts.monoBold}
                fontSize={12}
              >
                {describePrice(marker)}
              </ChartLabel>
            </G>
          )}
        </>
      )}
    </ChartFrame>
  );
}
