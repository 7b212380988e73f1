import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface Notice {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Called once, when the notice is hidden or replaced by another. */
  onDismiss?: () => void;
}

// The library reports a hidden toast but not a replaced one.
let currentNotice: Notice | null = null;

function replaceCurrentNotice(notice: Notice | null): void {
  currentNotice?.onDismiss?.();
  currentNotice = notice;
}

/** Shows a brief notice above the dock and reads it to screen readers. */
export function showToast(notice: Notice): void {
  replaceCurrentNotice(notice);
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: notice.action ? 6000 : 3000,
    onHide: () => replaceCurrentNotice(null),
  });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

export function hideToast(): void {
  Toast.hide();
}

function renderNotice({ props, hide, isVisible }: ToastConfigParams<Notice>): ReactElement {
  const { message, isError, action } = props;
  const Icon = isError ? CircleAlert : CircleCheck;
  return (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <Icon size={18} color={isError ? colors.error : colors.success} />
      <Text fill preset="bodyBold">
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: renderNotice };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + sizes.dock + 2 * spacing.gap;
  return (
    <Toast type="notice" config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.card,
    paddingVertical: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.cardRaised,
  },
});
