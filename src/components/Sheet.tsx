import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { cardSurface } from './Card';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

const SLIDE_DISTANCE = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Called once the sheet can take focus. Android ignores `autoFocus` before that. */
  onShow?: () => void;
  /** An action that stays visible while `children` scroll. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted, so its state resets on each opening. */
export function Sheet({ title, onClose, onShow, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const bottomInset = { paddingBottom: insets.bottom + spacing.screen };
  const progress = useEntranceProgress(200);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Overlay onRequestClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.screen }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <Row style={styles.header}>
            <Text fill role="heading" preset={isNarrow ? 'screenTitle' : 'sectionTitle'}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomInset]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomInset]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: { ...cardSurface, flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.card, paddingBottom: 10 },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
