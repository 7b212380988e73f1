import Palette from 'lucide-react-native/icons/palette';
import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { IconTile } from '../IconTile';

interface PaintSwatchProps {
  /** Null draws a neutral icon. */
  hex: string | null;
  size: number;
}

export function PaintSwatch({ hex, size }: PaintSwatchProps): ReactElement {
  const gradientId = useId();
  if (hex === null) return <IconTile icon={Palette} tone="neutral" size={size} />;

  const shape = { x: 0.5, y: 0.5, width: size - 1, height: size - 1, rx: size / 3 };
  return (
    <Svg aria-hidden width={size} height={size}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={colors.foreground} stopOpacity={0.3} />
          <Stop offset={0.5} stopColor={colors.foreground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...shape} fill={hex} />
      <Rect {...shape} fill={`url(#${gradientId})`} stroke={colors.outlineStrong} />
    </Svg>
  );
}
