import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { Row } from '../../src/components/Row';
import { VIEWFINDER_CENTER, VIEWFINDER_HEIGHT } from '../../src/components/scanner/Viewfinder';
import { showToast } from '../../src/components/toast';
import { colors } from '../../src/constants/theme';
import type { CameraPreviewProps } from '../../src/services/camera/Camera';
import type { ScanReading } from '../../src/utils/vin/createScanConfirmer';
import { FakeCameraPreview } from '../camera.fake';
import { decodeImage } from './decodeImage';
import { drawLabel, SAMPLE_LABELS } from './sampleLabels';

const FRAME_INTERVAL_MS = 500;
const IMAGE_HEIGHT = VIEWFINDER_HEIGHT - 40;

function chooseImageFile(onChosen: (file: Blob) => void): void {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.onchange = () => input.files?.[0] && onChosen(input.files[0]);
  input.click();
}

/** Shows a chosen image behind the viewfinder and reports its barcodes. It recognizes no text. */
export function BrowserCameraPreview(props: CameraPreviewProps): ReactElement {
  const { isActive, zoom, onFrame } = props;
  const [image, setImage] = useState<{ url: string; readings: ScanReading[] } | null>(null);

  async function showImage(file: Blob): Promise<void> {
    const url = URL.createObjectURL(file);
    const readings = await decodeImage(url).catch(() => []);
    if (readings.length === 0) showToast({ message: 'No barcode in that file.', isError: true });
    setImage({ url, readings });
  }

  const reportFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isActive || !image) return;
    const timer = setInterval(() => reportFrame(image.readings), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, image]);

  return (
    <>
      <FakeCameraPreview {...props} />
      <LinearGradient
        colors={[colors.glow, colors.card, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      {image && (
        <Image
          source={{ uri: image.url }}
          resizeMode="contain"
          style={[styles.image, { transform: [{ rotate: '-2deg' }, { scale: zoom }] }]}
        />
      )}
      <Row testID="dev-overlay" wrap gap={6} rowGap={0} justify="center" style={styles.choices}>
        {SAMPLE_LABELS.map(label => (
          <Chip
            key={label.name}
            tone="chartViolet"
            label={label.name}
            onPress={() => drawLabel(label).then(showImage)}
          />
        ))}
        <Chip
          tone="chartViolet"
          label="Choose an image"
          onPress={() => chooseImageFile(showImage)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    top: VIEWFINDER_CENTER,
    left: '12%',
    width: '76%',
    height: IMAGE_HEIGHT,
    marginTop: -IMAGE_HEIGHT / 2,
  },
  choices: { position: 'absolute', top: 68, left: 40, right: 40, zIndex: 2 },
});
