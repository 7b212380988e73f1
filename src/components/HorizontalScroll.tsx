import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

interface HorizontalScrollProps {
  children: ReactNode;
  /** The parent's horizontal padding, which the row scrolls through. */
  inset?: number;
  ref?: Ref<ScrollView>;
}

export function HorizontalScroll({
  children,
  inset = spacing.screen,
  ref,
}: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8 },
});
