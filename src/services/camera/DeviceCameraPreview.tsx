import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, useCameraDevice } from 'react-native-vision-camera';
import type { CameraPreviewProps } from './Camera';
import { useBarcodeOutput } from './useBarcodeOutput';
import { useTextOutput } from './useTextOutput';

export function DeviceCameraPreview({
  isActive,
  isTorchOn,
  zoom,
  onStarted,
  onFrame,
  onInterruptionChange,
  onError,
}: CameraPreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const isRunning = isActive && hasStarted;
  const barcodeOutput = useBarcodeOutput(onFrame);
  const textOutput = useTextOutput(isRunning, onFrame);

  // CameraX rejects a torch or zoom request that is superseded or precedes the session's start.
  // The `torchMode` and `zoom` props would report that to `onError`, like a session failure.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isRunning || !controller) return;
    void Promise.allSettled([
      controller.setTorchMode(isTorchOn ? 'on' : 'off'),
      controller.setZoom(zoom),
    ]);
  }, [isRunning, isTorchOn, zoom]);

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[barcodeOutput, textOutput]}
      // Text that lies along the viewfinder is then upright, however the phone is tilted.
      orientationSource="interface"
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onStarted={() => {
        setHasStarted(true);
        onInterruptionChange(false);
        onStarted({ hasTorch: device.hasTorch, maxZoom: device.maxZoom });
      }}
      onStopped={() => setHasStarted(false)}
      onInterruptionStarted={() => onInterruptionChange(true)}
      onInterruptionEnded={() => onInterruptionChange(false)}
      onError={onError}
    />
  );
}
