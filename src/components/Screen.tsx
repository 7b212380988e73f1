import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';

interface ScreenProps {
  /** Usually a `ScreenHeader`, then a `ScreenScroll` or a `ScreenList`. */
  children: ReactNode;
  /** Actions that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {children}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.gap }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});
