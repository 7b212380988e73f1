import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** The gap between wrapped lines. Defaults to `gap`. */
  rowGap?: number;
}

/** Lays out its children horizontally. */
export function Row({
  gap = 10,
  align = 'center',
  justify,
  wrap,
  rowGap = gap,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layout = { columnGap: gap, rowGap, alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
