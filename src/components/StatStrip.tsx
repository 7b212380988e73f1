import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../constants/theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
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

/** Up to three small figures, stacked on a narrow screen. Renders nothing when none has a value. */
export function StatStrip({ stats }: StatStripProps): ReactElement | null {
  const isNarrow = useIsNarrow();
  const knownStats = stats.filter(stat => stat.value !== null);
  if (knownStats.length === 0) return null;

  const cellStyle = isNarrow ? styles.row : styles.column;
  const dividerStyle = isNarrow ? styles.rowDivider : styles.columnDivider;
  return (
    <View style={[styles.strip, isNarrow ? styles.stacked : styles.sideBySide]}>
      {knownStats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[cellStyle, index > 0 && dividerStyle]}>
          <Text
            preset="overline"
            color="foregroundMuted"
            align={isNarrow ? undefined : 'center'}
            fill={isNarrow}
            style={styles.label}
          >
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
  strip: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.control },
  label: { fontSize: 10, letterSpacing: 0.6 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 4, paddingVertical: 9 },
  columnDivider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  stacked: { paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  rowDivider: { borderTopWidth: 1, borderTopColor: colors.outline },
});
