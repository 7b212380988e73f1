import type { ScanReading } from '../../src/utils/vin/createScanConfirmer';
import { readBarcodes } from './zxing';

async function loadPixels(imageUrl: string): Promise<ImageData> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Reads the image at `imageUrl` in the barcode formats that the phone reads. */
export async function decodeImage(imageUrl: string): Promise<ScanReading[]> {
  const barcodes = await readBarcodes(await loadPixels(imageUrl), {
    formats: ['Code39', 'Code128', 'DataMatrix', 'QRCode', 'PDF417'],
    textMode: 'Plain',
  });
  return barcodes.map(({ symbology, text }) => ({
    kind: symbology === 'Code39' ? 'code39' : 'checksummedBarcode',
    content: text,
  }));
}
