import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { submitVinOnHome } from '../../navigation/submitVinOnHome';
import type { CameraCapabilities } from '../../services/camera/Camera';
import { createScanConfirmer, type ScanReading } from '../../utils/vin/createScanConfirmer';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ManualEntryButton } from './ManualEntryButton';
import { ScannerHeader } from './ScannerHeader';
import { Viewfinder } from './Viewfinder';
import { ZoomControl } from './ZoomControl';

const SCANNING_HINT = {
  title: 'Point at the barcode',
  message: "Try the driver's door jamb, or the VIN under the windshield.",
};
const INTERRUPTED_HINT = {
  title: 'The camera is busy',
  message: 'End your video call, or close the app that is using it.',
};

interface LiveScannerProps {
  onError: () => void;
}

export function LiveScanner({ onError }: LiveScannerProps): ReactElement {
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [confirmScan] = useState(createScanConfirmer);
  // Frames keep arriving until the camera has stopped.
  const hasSubmitted = useRef(false);

  function handleFrame(readings: ScanReading[]): void {
    if (!isActive || hasSubmitted.current) return;
    const result = confirmScan(readings, Date.now());
    if (!result) return;
    hasSubmitted.current = true;
    haptics.playFeedback('success');
    submitVinOnHome(result.vin, result.paintCode ?? undefined);
  }

  function toggleTorch(): void {
    haptics.playFeedback('impact');
    setIsTorchOn(!isTorchOn);
  }

  function changeZoom(level: number): void {
    haptics.playFeedback('selection');
    setZoom(level);
  }

  const hint = isInterrupted ? INTERRUPTED_HINT : SCANNING_HINT;
  const torchButton = capabilities?.hasTorch && (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
      isActive={isTorchOn}
      onPress={toggleTorch}
    />
  );

  return (
    <View style={styles.screen}>
      <camera.Preview
        isActive={isActive}
        isTorchOn={isTorchOn}
        zoom={zoom}
        onStarted={setCapabilities}
        onFrame={handleFrame}
        onInterruptionChange={setIsInterrupted}
        onError={onError}
      />
      <Viewfinder header={<ScannerHeader action={torchButton} />}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.hint}>
          <Text preset="sectionTitle" align="center">
            {hint.title}
          </Text>
          <Text color="foregroundMuted" align="center" style={styles.hintMessage}>
            {hint.message}
          </Text>
        </ScrollView>
        <ZoomControl zoom={zoom} maxZoom={capabilities?.maxZoom ?? 1} onChange={changeZoom} />
        <ManualEntryButton />
      </Viewfinder>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  hint: { alignItems: 'center', gap: 6, paddingTop: 24 },
  hintMessage: { maxWidth: 290 },
});
