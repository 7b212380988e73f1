import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { FrameListener } from './Camera';

const FORMATS: TargetBarcodeFormat[] = ['code-39', 'code-128', 'data-matrix', 'qr-code', 'pdf-417'];

/** Reads barcodes with ML Kit's bundled model. */
export function useBarcodeOutput(onFrame: FrameListener): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // The default 720p does not resolve the narrow bars of a 17-character Code 39.
    outputResolution: 'full',
    onBarcodeScanned: barcodes =>
      onFrame(
        barcodes.map(barcode => ({
          kind: barcode.format === 'code-39' ? 'code39' : 'checksummedBarcode',
          content: barcode.rawValue ?? '',
        })),
      ),
    // The error concerns one frame; the session keeps running.
    onError: () => onFrame([]),
  });
}
