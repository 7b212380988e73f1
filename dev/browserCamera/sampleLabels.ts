import { STUB_VIN } from '../stubApi/fixtures';
import { writeBarcode } from './zxing';

interface SampleLabel {
  name: string;
  format: 'Code39' | 'QRCode';
  vin: string;
  payload: string;
}

const GM_VIN = '1G1ZD5ST4LF104873';
const INVALID_VIN = '1HGCV1F34KA012345';

export const SAMPLE_LABELS: SampleLabel[] = [
  { name: 'Door label', format: 'Code39', vin: STUB_VIN, payload: `I${STUB_VIN}` },
  {
    name: 'GM label',
    format: 'QRCode',
    vin: GM_VIN,
    payload: `${GM_VIN},2020,1ZD69,02,20,N,XKPRTW,AR9 FE9 LFV,636R,,,,`,
  },
  { name: 'Bad check digit', format: 'Code39', vin: INVALID_VIN, payload: INVALID_VIN },
];

/** Returns an SVG image of a label with the barcode above its printed VIN. */
export async function drawLabel({ format, vin, payload }: SampleLabel): Promise<Blob> {
  const { svg } = await writeBarcode(payload, { format });
  // Without a viewBox, the barcode is stretched to the shape of its <image>.
  const scalableSvg = svg.replace(/width="(\d+)" height="(\d+)"/, 'viewBox="0 0 $1 $2"');
  const barcodeUrl = `data:image/svg+xml,${encodeURIComponent(scalableSvg)}`;
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="600">
    <rect width="1800" height="600" rx="30" fill="white"/>
    <image x="60" y="50" width="1680" height="380" href="${barcodeUrl}"/>
    <text x="900" y="530" text-anchor="middle" font-family="monospace" font-weight="bold"
      font-size="92" letter-spacing="12">${vin}</text>
  </svg>`;
  return new Blob([label], { type: 'image/svg+xml' });
}
