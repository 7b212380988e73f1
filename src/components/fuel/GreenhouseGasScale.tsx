import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { EpaConfiguration } from '../../services/api/generated/schema';
import { formatEpaRange, getEpaRange } from '../../utils/fuelEconomy';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function getScore(configuration: EpaConfiguration): number | null {
  return configuration.greenhouseGasScore;
}

function getScoreColor(score: number): string {
  if (score >= 7) return colors.success;
  return score >= 4 ? colors.warning : colors.error;
}

interface GreenhouseGasScaleProps {
  candidates: EpaConfiguration[];
}

/** EPA's ten-step rating. Renders nothing for a model year that has none. */
export function GreenhouseGasScale({ candidates }: GreenhouseGasScaleProps): ReactElement | null {
  const range = getEpaRange(candidates, getScore);
  if (!range) return null;

  const [minScore, maxScore] = range;
  return (
    <Column accessible gap={6}>
      <Row>
        <Text fill preset="bodyBold">
          Greenhouse gas rating
        </Text>
        <Text preset="numericSmall">{formatEpaRange(candidates, getScore)}/10</Text>
      </Row>
      <Row aria-hidden gap={3}>
        {SCORES.map(score => {
          const isInRange = score >= minScore && score <= maxScore;
          return (
            <View
              key={score}
              style={[
                styles.step,
                isInRange && styles.activeStep,
                { backgroundColor: getScoreColor(score) },
              ]}
            />
          );
        })}
      </Row>
      <Row aria-hidden justify="space-between">
        <Text preset="overline" color="foregroundMuted">
          Worst
        </Text>
        <Text preset="overline" color="foregroundMuted">
          Best
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 8, borderRadius: 4, opacity: 0.3 },
  activeStep: { height: 18, borderRadius: 6, opacity: 1 },
});
