import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Text } from './Text';

interface TabHeadingProps {
  title: string;
  overline?: string;
}

/** The headline at the top of a tab. */
export function TabHeading({ title, overline }: TabHeadingProps): ReactElement {
  return (
    <Column gap={6} style={styles.heading}>
      {overline !== undefined && (
        <Text preset="overline" color="foregroundMuted">
          {overline}
        </Text>
      )}
      <Text role="heading" preset="headline">
        {title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 22, paddingBottom: 10 },
});
