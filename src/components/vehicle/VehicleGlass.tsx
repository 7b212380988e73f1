import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { illustrationColors as colors } from './illustrationColors';

interface VehicleGlassProps {
  outline: string;
  pillars?: string;
}

export function VehicleGlass({ outline, pillars }: VehicleGlassProps): ReactElement {
  const gradientId = useId();
  const clipId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="100%" y2="60%">
          <Stop offset={0} stopColor={colors.glassStart} />
          <Stop offset={0.55} stopColor={colors.glassReflection} />
          <Stop offset={1} stopColor={colors.glassEnd} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path
        d={outline}
        fill={`url(#${gradientId})`}
        stroke={colors.glassTrim}
        strokeOpacity={0.7}
        strokeWidth={1.1}
      />
      {pillars !== undefined && (
        <G clipPath={`url(#${clipId})`}>
          <Path d={pillars} fill={colors.pillar} />
        </G>
      )}
    </>
  );
}
