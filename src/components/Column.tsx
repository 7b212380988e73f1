import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Lays out its children vertically. */
export function Column({
  gap = spacing.gap,
  align,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return <View style={[{ gap, alignItems: align }, fill && styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
