import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { illustrationColors as colors } from './illustrationColors';

const SPOKE_ANGLES = [14, 86, 158, 230, 302];
const RIM_RATIO = 0.72;
const BRAKE_DISC_RATIO = 0.49;

interface VehicleWheelProps {
  x: number;
  y: number;
  radius: number;
}

export function VehicleWheel({ x, y, radius }: VehicleWheelProps): ReactElement {
  const rimRadius = radius * RIM_RATIO;
  const spokeEndY = 1 - rimRadius;
  const spokePath = `M-1.5 -3 L-4.5 ${spokeEndY} M1.5 -3 L4.5 ${spokeEndY}`;

  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} fill={colors.tire} stroke={colors.tireOutline} strokeWidth={1.2} />
      <Circle r={rimRadius} fill={colors.rim} stroke={colors.rimOutline} strokeWidth={1.6} />
      <Circle r={radius * BRAKE_DISC_RATIO} fill={colors.brakeDisc} />
      {SPOKE_ANGLES.map(angle => (
        <Path
          key={angle}
          d={spokePath}
          transform={`rotate(${angle})`}
          stroke={colors.spoke}
          strokeWidth={2.2}
        />
      ))}
      <Circle r={5} fill={colors.spoke} />
      <Circle r={2.4} fill={colors.rim} />
    </G>
  );
}
