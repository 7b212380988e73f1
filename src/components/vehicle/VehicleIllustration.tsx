import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { illustrationColors as colors } from './illustrationColors';
import { VehicleBody } from './VehicleBody';
import { VEHICLE_GEOMETRIES, type VehicleShape, VIEW_BOX } from './vehicleGeometries';
import { VehicleGlass } from './VehicleGlass';
import { VehicleWheel } from './VehicleWheel';

export type { VehicleShape };

const MIRROR_PATH = 'M0 1 C0 -4 4 -5 9 -4 C14 -3 17 2 17 7 L4 7 C1 7 0 5 0 1Z';

interface VehicleIllustrationProps {
  shape: VehicleShape;
  /** The paint color. */
  color: string;
  width: number;
}

function VehicleSvg({ shape, color, width }: VehicleIllustrationProps): ReactElement {
  const shadowId = useId();
  const geometry = VEHICLE_GEOMETRIES[shape];
  const { interior, mirror, pillars, roofRail, sideGlass, wheels } = geometry;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <RadialGradient id={shadowId}>
          <Stop offset={0.5} stopColor={colors.shadow} stopOpacity={0.85} />
          <Stop offset={1} stopColor={colors.shadow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={240} cy={186} rx={238} ry={11} fill={`url(#${shadowId})`} />
      <Rect {...geometry.wheelWell} rx={6} fill={colors.wheelWell} />
      {interior !== undefined && <Path d={interior} fill={colors.interior} />}
      <VehicleBody geometry={geometry} color={color} />
      {sideGlass !== undefined && <VehicleGlass outline={sideGlass} pillars={pillars} />}
      {roofRail !== undefined && (
        <Path
          d={roofRail}
          fill="none"
          stroke={colors.roofRail}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      )}
      <Path
        d={MIRROR_PATH}
        transform={`translate(${mirror.x} ${mirror.y})`}
        fill={colors.cladding}
        stroke={colors.highlight}
        strokeOpacity={0.25}
        strokeWidth={0.7}
      />
      <VehicleWheel x={wheels.rearX} y={wheels.y} radius={wheels.radius} />
      <VehicleWheel x={wheels.frontX} y={wheels.y} radius={wheels.radius} />
    </Svg>
  );
}

/** A decorative side view of a vehicle; screen readers skip it. */
export const VehicleIllustration = memo(VehicleSvg);
