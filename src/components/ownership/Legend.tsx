import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '../../constants/theme';
import { Row } from '../Row';
import { Text } from '../Text';
import { Caption } from '../Caption';

export interface LegendItem {
  label: string;
  tone: Tone;
  value?: string;
}

interface LegendProps {
  items: LegendItem[];
}

/** Names a chart's colors. An item with a `value` takes a whole row; the others wrap. */
export function Legend({ items }: LegendProps): ReactElement {
  return (
    <Row wrap gap={14} rowGap={4}>
      {items.map(({ label, tone, value }) => (
        <Row
          key={label}
          accessible
          gap={value === undefined ? 6 : 10}
          style={value !== undefined && styles.valueRow}
        >
          <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
          {value === undefined ? (
            <Caption>{label}</Caption>
          ) : (
            <>
              <Text fill preset="bodyBold">
                {label}
              </Text>
              <Text preset="numericSmall">{value}</Text>
            </>
          )}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  valueRow: { width: '100%', paddingVertical: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
