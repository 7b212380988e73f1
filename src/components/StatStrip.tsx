import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../constants/theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  /** A stat with a null value is left out. */
  value: string | number | null;
  color?: ColorName;
}

interface StatStripProps {
  stats: Stat[];
}

/** Up to three small figures side by side. Renders nothing when no stat has a value. */
export function StatStrip({ stats }: StatStripProps): ReactElement | null {
  const knownStats = stats.filter(stat => stat.value !== null);
  if (knownStats.length === 0) return null;

  return (
    <View style={styles.strip}>
      {knownStats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <Text preset="overline" color="foregroundMuted" align="center" style={styles.label}>
            {label}
          </Text>
          <Text preset="numericSmall" color={color} align="center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  cell: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 3, paddingVertical: 9 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  label: { fontSize: 10, letterSpacing: 0.6 },
});
