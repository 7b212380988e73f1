import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from './ListCard';
import { Row } from './Row';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

export interface DetailRow {
  label: string;
  /** A row with a null value is left out. */
  value: string | number | null;
}

interface DetailTableProps {
  rows: DetailRow[];
  title?: string;
  /** Sets the values in the monospaced font. */
  isNumeric?: boolean;
}

/** A card of labels and values for detail screens. Renders nothing when no row has a value. */
export function DetailTable({ rows, title, isNumeric }: DetailTableProps): ReactElement | null {
  const knownRows = rows.filter(row => row.value !== null);
  if (knownRows.length === 0) return null;

  return (
    <>
      {title !== undefined && <SectionHeading title={title} />}
      <ListCard>
        {knownRows.map(({ label, value }) => (
          <Row key={label} accessible gap={16} justify="space-between" style={styles.row}>
            <Text color="foregroundMuted" style={styles.label}>
              {label}
            </Text>
            <Text preset={isNumeric ? 'numericSmall' : 'bodyBold'} align="right">
              {value}
            </Text>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  label: { flexShrink: 0, maxWidth: '60%' },
});
