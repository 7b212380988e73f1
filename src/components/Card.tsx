import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

/** The fill and outline of a card, for surfaces with their own radius and padding. */
export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.outline,
  borderWidth: 1,
} satisfies ViewStyle;

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.gap, padding: spacing.card, borderRadius: radii.card },
});
