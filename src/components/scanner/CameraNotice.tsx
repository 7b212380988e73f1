import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../Button';
import { Column } from '../Column';
import { Glow } from '../Glow';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { ScreenScroll } from '../ScreenScroll';
import { Text } from '../Text';
import { showToast } from '../toast';
import { ManualEntryButton } from './ManualEntryButton';
import { ScannerHeader } from './ScannerHeader';

const PURPOSE = 'Lotlight needs the camera to read a VIN. Pictures never leave your phone.';

const NOTICES = {
  undetermined: { icon: Camera, tone: 'accent', title: 'Skip the typing', message: PURPOSE },
  denied: { icon: CameraOff, tone: 'accent', title: 'Camera access is off', message: PURPOSE },
  blocked: {
    icon: CameraOff,
    tone: 'accent',
    title: 'Camera access is off',
    message: `${PURPOSE} Turn on Camera in Settings, then come back.`,
  },
  unavailable: {
    icon: CameraOff,
    tone: 'neutral',
    title: 'No camera found',
    message:
      "This device has no camera that we can use. Type the VIN and you'll get the same report.",
  },
  failed: {
    icon: TriangleAlert,
    tone: 'warning',
    title: "The camera isn't responding",
    message: 'Try it again, or type the 17 characters from the label.',
  },
} as const;

interface CameraNoticeProps {
  status: keyof typeof NOTICES;
  onRetry: () => void;
}

/** Explains why the camera is not running, and offers the ways to continue. */
export function CameraNotice({ status, onRetry }: CameraNoticeProps): ReactElement {
  const { camera } = useServices();
  const { icon, tone, title, message } = NOTICES[status];

  function openSettings(): void {
    camera
      .openSettings()
      .catch(() => showToast({ message: 'Open Settings from your home screen.', isError: true }));
  }

  return (
    <Screen
      footer={
        <>
          {status === 'failed' && <Button label="Try again" onPress={onRetry} />}
          {status === 'denied' && <Button icon={Camera} label="Allow camera" onPress={onRetry} />}
          {(status === 'denied' || status === 'blocked') && (
            <Button
              variant={status === 'blocked' ? 'primary' : 'secondary'}
              icon={Settings}
              label="Open Settings"
              onPress={openSettings}
            />
          )}
          <ManualEntryButton variant={status === 'unavailable' ? 'primary' : 'secondary'} />
        </>
      }
    >
      <ScannerHeader />
      <ScreenScroll>
        <View style={styles.body}>
          <Glow />
          <IconTile icon={icon} tone={tone} size={76} />
          <Column role="alert" gap={6} style={styles.copy}>
            <Text preset="sectionTitle" align="center">
              {title}
            </Text>
            <Text color="foregroundMuted" align="center">
              {message}
            </Text>
          </Column>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    marginHorizontal: -spacing.screen,
  },
  copy: { maxWidth: 284 },
});
