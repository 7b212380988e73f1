import { printColors } from '../../constants/theme';
import { drawBarcode } from '../documents/drawBarcode';
import type { Shape } from '../documents/drawing';
import { drawText } from '../documents/drawText';
import { CORNER_RADIUS, PAGE_SIZE } from '../documents/page';
import { joinDetails } from '../format';
import type { Sticker } from './buildSticker';
import { CONTENT, TEXT_STYLES } from './stickerLayout';

export const HEADER_HEIGHT = 114;
export const FOOTER_Y = 630;

const BARCODE_WIDTH = 365;
const DISCLAIMER =
  'Made by the seller with Lotlight. Not the factory label or an FTC Buyers Guide.';

/** Draws the paper, its outline and the header. */
export function drawHeader({ title, vin, mileage }: Sticker): Shape[] {
  const { paper, header, headerAccent } = printColors;
  const { width, height } = PAGE_SIZE;
  const subtitle = joinDetails([`VIN ${vin}`, mileage]);
  // Inset, so that the outer half of the stroke stays inside the drawing.
  const outline = { kind: 'rect', x: 1, y: 1, width: width - 2, stroke: header } as const;
  return [
    { ...outline, height: height - 2, rx: CORNER_RADIUS, fill: paper },
    { ...outline, height: 3 * CORNER_RADIUS, rx: CORNER_RADIUS, fill: header },
    { ...outline, y: CORNER_RADIUS, height: HEADER_HEIGHT - CORNER_RADIUS, fill: header },
    ...drawText('FOR SALE', { ...CONTENT, ...TEXT_STYLES.overline, y: 17, fill: headerAccent }),
    ...drawText(title, { ...CONTENT, ...TEXT_STYLES.title, y: 35, height: 44, fill: paper }),
    ...drawText(subtitle, { ...CONTENT, ...TEXT_STYLES.vin, y: 81, fill: paper }),
  ];
}

export function drawFooter({ vin, sources }: Sticker): Shape[] {
  const barcodeX = (PAGE_SIZE.width - BARCODE_WIDTH) / 2;
  return [
    drawBarcode(vin, { x: barcodeX, y: FOOTER_Y, width: BARCODE_WIDTH, height: 42 }),
    ...drawText(DISCLAIMER, { ...CONTENT, ...TEXT_STYLES.disclaimer, y: FOOTER_Y + 49 }),
    ...drawText(`Sources: ${joinDetails(sources)}`, {
      ...CONTENT,
      ...TEXT_STYLES.footnote,
      y: FOOTER_Y + 62,
      height: 20,
      fill: printColors.foregroundMuted,
    }),
  ];
}
