import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { FrameListener } from './Camera';

const OBJECT_TYPES: ScannedObjectType[] = ['code-39', 'code-128', 'data-matrix', 'qr', 'pdf-417'];

/** Reads barcodes with AVFoundation on iOS. Android resolves `useBarcodeOutput.android.ts`. */
export function useBarcodeOutput(onFrame: FrameListener): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onFrame(
        objects.filter(isScannedCode).map(code => ({
          kind: code.type === 'code-39' ? 'code39' : 'checksummedBarcode',
          content: code.value ?? '',
        })),
      ),
  });
}
