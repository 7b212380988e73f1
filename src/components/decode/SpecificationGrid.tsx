import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const TILE_GAP = 8;

export interface Specification {
  icon: LucideIcon;
  label: string;
  /** A specification with a null value is left out. */
  value: string | number | null;
}

interface SpecificationGridProps {
  specifications: Specification[];
}

/** Two tiles a row. A tile whose value needs more room takes the whole row. */
export function SpecificationGrid({ specifications }: SpecificationGridProps): ReactElement | null {
  const knownSpecifications = specifications.filter(({ value }) => value !== null);
  if (knownSpecifications.length === 0) return null;

  return (
    <Row wrap gap={0} align="stretch" style={styles.grid}>
      {knownSpecifications.map(({ icon: Icon, label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <Column gap={1} style={styles.tile}>
            <Row gap={6}>
              <Icon size={14} color={colors.accent} />
              <Caption>{label}</Caption>
            </Row>
            <Text preset="cardTitle">{value}</Text>
          </Column>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_GAP / 2 },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: TILE_GAP / 2 },
  tile: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.control,
    backgroundColor: colors.cardRaised,
  },
});
