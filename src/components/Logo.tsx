import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

// The mark matches the app icon (src/assets/logo.svg), so it does not follow the theme.
const LOGO_COLORS = { tileStart: '#4DA3FF', tileEnd: '#1C5FC4', light: '#FFFFFF', bars: '#04101F' };

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const tileId = useId();
  const beamId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={tileId} x1="0%" y1="0%" x2="100%" y2="100%">
          <Stop offset={0} stopColor={LOGO_COLORS.tileStart} />
          <Stop offset={1} stopColor={LOGO_COLORS.tileEnd} />
        </LinearGradient>
        <LinearGradient id={beamId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={LOGO_COLORS.light} stopOpacity={0.7} />
          <Stop offset={1} stopColor={LOGO_COLORS.light} stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={17} fill={`url(#${tileId})`} />
      <Path d="M27 15h10l18 37H9z" fill={`url(#${beamId})`} />
      <Rect x={24} y={10} width={16} height={5} rx={2.5} fill={LOGO_COLORS.light} />
      <Path d="M20 37v13M25 37v13M39 37v13M44 37v13" stroke={LOGO_COLORS.bars} strokeWidth={2.4} />
      <Path d="M32 37v13" stroke={LOGO_COLORS.bars} strokeWidth={5} />
    </Svg>
  );
}
