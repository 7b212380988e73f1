import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/theme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  overline?: string;
  tone?: Tone;
  /** A control at the trailing edge, usually a `Chip`. It wraps before `title` does. */
  action?: ReactNode;
}

export function SectionHeading({
  title,
  overline,
  tone = 'accent',
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <Row wrap rowGap={0} justify="space-between" style={styles.heading}>
      <Column gap={3} style={styles.titles}>
        {overline !== undefined && (
          <Text preset="overline" color={tone}>
            {overline}
          </Text>
        )}
        <Text role="heading" preset="sectionTitle">
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, paddingHorizontal: 4 },
  titles: { flexShrink: 1 },
});
