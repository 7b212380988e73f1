import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Wraps `Chip`s onto several lines. Their touch targets already space the lines. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
