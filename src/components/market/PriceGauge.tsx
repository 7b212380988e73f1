import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../constants/theme';
import { PRICE_RATINGS, type PriceVerdict, SCORE_LIMITS } from '../../utils/market/priceVerdict';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const SEGMENT_RATINGS = ['great', 'good', 'fair', 'high'] as const;
const SEGMENT_HEIGHT = 8;
const THUMB_SIZE = 22;

/** Maps a score to a percentage of the width, so that each rating takes one quarter. */
const getThumbPercent = scaleLinear(
  [SCORE_LIMITS.unusuallyLow, SCORE_LIMITS.great, SCORE_LIMITS.good, SCORE_LIMITS.fair, 4],
  [3, 25, 50, 75, 97],
).clamp(true);

interface PriceGaugeProps {
  /** Null draws the scale alone. */
  verdict: PriceVerdict | null;
}

export function PriceGauge({ verdict }: PriceGaugeProps): ReactElement {
  return (
    <Row
      accessible
      role="img"
      aria-label={verdict?.label ?? 'Price not rated yet'}
      gap={3}
      style={styles.gauge}
    >
      {SEGMENT_RATINGS.map(rating => {
        const { tone } = PRICE_RATINGS[rating];
        const isActive = rating === verdict?.rating;
        const backgroundColor = applyOpacity(colors[tone], isActive ? 1 : 0.3);
        return (
          <Column key={rating} fill gap={11}>
            <View style={[styles.segment, { backgroundColor }]} />
            <Text preset="overline" color={isActive ? tone : 'foregroundMuted'} align="center">
              {rating}
            </Text>
          </Column>
        );
      })}
      {verdict && (
        <View style={[styles.thumb, { left: `${getThumbPercent(verdict.score)}%` }]}>
          <View style={styles.thumbCenter} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  gauge: { paddingTop: (THUMB_SIZE - SEGMENT_HEIGHT) / 2 },
  segment: { height: SEGMENT_HEIGHT, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    top: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.foreground,
    backgroundColor: colors.card,
  },
  thumbCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.foreground },
});
