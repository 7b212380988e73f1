import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors, fonts, type Tone } from '../../constants/theme';
import type { CrashTest } from '../../services/api/generated/schema';
import { listSeatRatings, type Seat } from '../../utils/safety/seatRatings';
import { ChartLabel } from '../charts/ChartLabel';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { Stars } from './Stars';

const SEAT_SIZE = 24;
const SEAT_POSITIONS: Record<Seat, { x: number; y: number }> = {
  driver: { x: 21, y: 64 },
  frontPassenger: { x: 49, y: 64 },
  rearPassenger: { x: 21, y: 95 },
};
const WHEELS_PATH = 'M12 26v16M82 26v16M12 112v16M82 112v16';
const MIRRORS_PATH = 'M11 55l-6 3M83 55l6 3';
const BODY_PATH = 'M47 2C24 2 12 9 12 30v98c0 20 10 26 35 26s35-6 35-26V30C82 9 70 2 47 2z';
const GLASS_PATH = 'M19 43q28-14 56 0l-5 15q-23-7-46 0zM24 125q23 5 46 0l3 11q-26 9-52 0z';
const HEADLIGHTS_PATH = 'M19 18q3-7 11-9M75 18q-3-7-11-9';

function getSeatTone(stars: number | null): Tone {
  if (stars === null) return 'neutral';
  if (stars >= 4) return 'success';
  return stars === 3 ? 'warning' : 'error';
}

interface SeatDiagramProps {
  crashTests: CrashTest[];
}

/** A vehicle from above, with each seat's lowest crash test result. */
export function SeatDiagram({ crashTests }: SeatDiagramProps): ReactElement {
  const seatRatings = listSeatRatings(crashTests);
  return (
    <Row gap={22}>
      <Svg aria-hidden width={94} height={156}>
        <Path d={WHEELS_PATH} stroke={colors.outlineStrong} strokeWidth={8} strokeLinecap="round" />
        <Path
          d={MIRRORS_PATH}
          stroke={colors.outlineStrong}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={BODY_PATH}
          fill={colors.cardRaised}
          stroke={colors.outlineStrong}
          strokeWidth={1.5}
        />
        <Path d={GLASS_PATH} fill={colors.glow} />
        <Path
          d={HEADLIGHTS_PATH}
          fill="none"
          stroke={colors.neutral}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {seatRatings.map(({ seat, lowestStars }) => {
          const { x, y } = SEAT_POSITIONS[seat];
          return (
            <G key={seat}>
              <Rect
                x={x}
                y={y}
                width={SEAT_SIZE}
                height={SEAT_SIZE}
                rx={8}
                fill={colors[getSeatTone(lowestStars)]}
              />
              <ChartLabel
                x={x + SEAT_SIZE / 2}
                y={y + 17}
                fill={colors.onAccent}
                fontFamily={fonts.monoBold}
                fontSize={14}
              >
                {lowestStars ?? '–'}
              </ChartLabel>
            </G>
          );
        })}
      </Svg>
      <Column fill gap={10}>
        {seatRatings.map(({ seat, label, lowestStars }) => (
          <Column key={seat} accessible gap={2}>
            <Text preset="bodyBold">{label}</Text>
            <Stars stars={lowestStars} />
          </Column>
        ))}
      </Column>
    </Row>
  );
}
