import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { Drivetrain } from '../../services/api/generated/schema';

const FRONT_AXLE_Y = 22;
const REAR_AXLE_Y = 72;

interface AxleProps {
  y: number;
  isDriven: boolean;
}

function Axle({ y, isDriven }: AxleProps): ReactElement {
  const color = isDriven ? colors.accent : colors.outlineStrong;
  return (
    <G fill={color}>
      <Line x1={10} x2={50} y1={y} y2={y} stroke={color} strokeWidth={2.5} />
      <Rect x={2} y={y - 9} width={8} height={18} rx={3} />
      <Rect x={50} y={y - 9} width={8} height={18} rx={3} />
    </G>
  );
}

interface DrivetrainDiagramProps {
  drivetrain: Exclude<Drivetrain, '2WD'>;
}

/** A vehicle from above, front up, with its driven wheels highlighted. Decorative. */
export function DrivetrainDiagram({ drivetrain }: DrivetrainDiagramProps): ReactElement {
  const isRearDriven = drivetrain !== 'FWD';
  return (
    <Svg aria-hidden width={60} height={94}>
      <Path
        d="M13 18Q13 2 30 2T47 18V82Q47 92 37 92H23Q13 92 13 82Z"
        fill={colors.cardRaised}
        stroke={colors.outlineStrong}
      />
      <Path d="M17 35Q30 28 43 35L41 44Q30 40 19 44Z" fill={colors.outlineStrong} />
      {isRearDriven && (
        <Path d={`M30 ${FRONT_AXLE_Y}V${REAR_AXLE_Y}`} stroke={colors.accent} strokeWidth={2.5} />
      )}
      <Axle y={FRONT_AXLE_Y} isDriven={drivetrain !== 'RWD'} />
      <Axle y={REAR_AXLE_Y} isDriven={isRearDriven} />
    </Svg>
  );
}
