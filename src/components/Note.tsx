import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

/** Muted text between cards, aligned with `SectionHeading`. */
export function Note(textProps: TextProps): ReactElement {
  return <Text color="foregroundMuted" style={styles.note} {...textProps} />;
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});
