import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintStyle, radii, type Tone } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Vehicle } from '../../services/api/generated/schema';
import { formatPlant } from '../../utils/vehicleNames';
import { hasValidCheckDigit } from '../../utils/vin/checkDigit';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

interface VinSegment {
  characters: string;
  meaning: string;
  tone: Tone;
}

function splitVin(vehicle: Vehicle): VinSegment[] {
  const { vin } = vehicle;
  const plant = formatPlant(vehicle);
  const checkResult = hasValidCheckDigit(vin) ? 'matches' : "doesn't match";
  return [
    {
      characters: vin.slice(0, 3),
      meaning: `Made by ${vehicle.manufacturer ?? vehicle.displayMake}`,
      tone: 'accent',
    },
    { characters: vin.slice(3, 8), meaning: 'Model, body and engine', tone: 'chartViolet' },
    { characters: vin.slice(8, 9), meaning: `Check digit ${checkResult}`, tone: 'neutral' },
    { characters: vin.slice(9, 10), meaning: `Model year ${vehicle.year}`, tone: 'success' },
    {
      characters: vin.slice(10, 11),
      meaning: plant === null ? 'Assembly plant' : `Built in ${plant}`,
      tone: 'warning',
    },
    { characters: vin.slice(11), meaning: 'Serial number', tone: 'neutral' },
  ];
}

interface VinSegmentsProps {
  vehicle: Vehicle;
}

/** The VIN in its six parts, with what each one says. */
export function VinSegments({ vehicle }: VinSegmentsProps): ReactElement {
  const segments = splitVin(vehicle);
  const isNarrow = useIsNarrow();
  return (
    <>
      <Row aria-hidden gap={3}>
        {segments.map(({ characters, meaning, tone }) => (
          <View key={meaning} style={[styles.segment, getTintStyle(tone)]}>
            <Text preset={isNarrow ? 'numericSmall' : 'numeric'} color={tone}>
              {characters}
            </Text>
          </View>
        ))}
      </Row>
      <Column gap={4}>
        {segments.map(({ characters, meaning, tone }) => (
          <Row key={meaning} accessible align="flex-start">
            <Text preset="numericSmall" color={tone} style={styles.characters}>
              {characters}
            </Text>
            <Text fill>{meaning}</Text>
          </Row>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  characters: { minWidth: '27%' },
});
