import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface FigureProps {
  value: string;
  /** Shown above the value. */
  label?: string;
  /** Shown after the value: a unit or a short phrase. */
  suffix?: string;
  color?: ColorName;
}

/** The leading figure of a card. */
export function Figure({ value, label, suffix, color }: FigureProps): ReactElement {
  return (
    <Column accessible gap={0} style={styles.figure}>
      {label !== undefined && (
        <Text preset="overline" color="foregroundMuted">
          {label}
        </Text>
      )}
      <Row wrap align="baseline" gap={8} rowGap={0}>
        <Text preset="numericLarge" color={color}>
          {value}
        </Text>
        {suffix !== undefined && <Text preset="bodyBold">{suffix}</Text>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
