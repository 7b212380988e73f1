import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface TabHeadingProps {
  title: string;
  overline?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
}

/** The headline at the top of a tab. */
export function TabHeading({ title, overline, action }: TabHeadingProps): ReactElement {
  return (
    <Row align="flex-end" style={styles.heading}>
      <Column fill gap={6}>
        {overline !== undefined && (
          <Text preset="overline" color="foregroundMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" preset="headline">
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 22, paddingBottom: 10 },
});
