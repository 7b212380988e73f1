import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '../../constants/theme';
import { formatDollars, formatOptional } from '../../utils/format';
import { Column } from '../Column';
import { Row } from '../Row';
import { Legend } from './Legend';

interface ShareBarProps {
  /** In dollars. A null `amount` has not been entered. */
  shares: { label: string; tone: Tone; amount: number | null }[];
}

/** One bar divided among amounts, with a legend that states each. */
export function ShareBar({ shares }: ShareBarProps): ReactElement {
  return (
    <Column gap={8}>
      <Row aria-hidden gap={2}>
        {shares.map(({ label, tone, amount }) =>
          amount ? (
            <View
              key={label}
              style={[styles.segment, { flex: amount, backgroundColor: colors[tone] }]}
            />
          ) : null,
        )}
      </Row>
      <Legend
        items={shares.map(({ label, tone, amount }) => ({
          label,
          tone,
          value: formatOptional(amount, formatDollars) ?? 'Not entered',
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { height: 14, minWidth: 4, borderRadius: 5 },
});
