import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { illustrationColors as colors } from './illustrationColors';
import { type VehicleGeometry, VIEW_BOX } from './vehicleGeometries';

const ARCH_CLEARANCE = 7;
const CLAD_ARCH = { stroke: colors.cladding, strokeWidth: 8 };
const PAINTED_ARCH = { stroke: colors.highlight, strokeOpacity: 0.13, strokeWidth: 6 };

interface VehicleBodyProps {
  geometry: VehicleGeometry;
  color: string;
}

export function VehicleBody({ geometry, color }: VehicleBodyProps): ReactElement {
  const shadeId = useId();
  const clipId = useId();
  const { body, wheels } = geometry;
  const archProps = {
    cy: wheels.y,
    r: wheels.radius + ARCH_CLEARANCE,
    fill: 'none',
    ...(geometry.hasCladding ? CLAD_ARCH : PAINTED_ARCH),
  };

  return (
    <>
      <Defs>
        <LinearGradient id={shadeId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={colors.highlight} stopOpacity={0.34} />
          <Stop offset={0.38} stopColor={colors.highlight} stopOpacity={0.2} />
          <Stop offset={0.52} stopColor={colors.highlight} stopOpacity={0} />
          <Stop offset={0.53} stopColor={colors.shadow} stopOpacity={0} />
          <Stop offset={0.78} stopColor={colors.shadow} stopOpacity={0.34} />
          <Stop offset={0.86} stopColor={colors.shadow} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.shadow} stopOpacity={0.6} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path d={body} />
        </ClipPath>
      </Defs>
      <Path d={body} fill={color} />
      <Path
        d={body}
        fill={`url(#${shadeId})`}
        stroke={colors.highlight}
        strokeOpacity={0.2}
        strokeWidth={0.8}
      />
      <G clipPath={`url(#${clipId})`}>
        <Rect y={geometry.sillY} width={VIEW_BOX.width} height={20} fill={colors.cladding} />
        <Circle cx={wheels.rearX} {...archProps} />
        <Circle cx={wheels.frontX} {...archProps} />
        <Path d={geometry.shoulderLine} fill="none" stroke={colors.highlight} strokeOpacity={0.3} />
        <Path
          d={geometry.doorSeams}
          fill="none"
          stroke={colors.shadow}
          strokeOpacity={0.42}
          strokeWidth={0.9}
        />
        <Path d={geometry.tintedPanels} fill={colors.tintedPanel} />
        <Path d={geometry.headlight} fill={colors.headlight} stroke={colors.headlightOutline} />
        <Path d={geometry.taillight} fill={colors.taillight} stroke={colors.taillightOutline} />
        <Path d={geometry.grille} fill={colors.grille} />
      </G>
      {geometry.handles.map(handle => (
        <Rect
          key={handle.x}
          {...handle}
          width={17}
          height={4}
          rx={2}
          fill={colors.highlight}
          fillOpacity={0.4}
          stroke={colors.shadow}
          strokeOpacity={0.35}
          strokeWidth={0.7}
        />
      ))}
    </>
  );
}
