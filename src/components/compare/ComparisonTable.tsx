import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import type { ComparisonRow } from '../../utils/compare/buildComparison';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { ComparisonFigure } from './ComparisonFigure';

interface ComparisonTableProps {
  vins: string[];
  rows: ComparisonRow[];
  isCompact: boolean;
}

export function ComparisonTable({ vins, rows, isCompact }: ComparisonTableProps): ReactElement {
  return (
    <Card style={styles.table}>
      {rows.map(({ label, cells, bestIndex }, rowIndex) => (
        <Column
          key={label}
          testID={`comparison-${label}`}
          gap={4}
          style={[styles.row, rowIndex > 0 && styles.dividedRow]}
        >
          <Text role="heading" preset="overline" color="foregroundMuted" align="center">
            {label}
          </Text>
          <Row gap={4} align="flex-start">
            {vins.map((vin, index) => (
              <ComparisonFigure
                key={vin}
                vin={vin}
                cell={cells[index] ?? null}
                isBest={index === bestIndex}
                isCompact={isCompact}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingHorizontal: 8, paddingVertical: 4 },
  row: { paddingTop: 9, paddingBottom: 7 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
});
