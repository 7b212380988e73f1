import type { Shape } from '../documents/drawing';

/** US Letter inside half-inch margins, in points. */
export const STICKER_SIZE = { width: 540, height: 720 };

export const CORNER_RADIUS = 12;

/** The horizontal extent of the content. */
export const CONTENT = { x: 24, width: 492 };

export const TEXT_STYLES = {
  title: { font: 'bold', maxFontSize: 34, letterSpacingEm: -0.01 },
  overline: { font: 'bold', maxFontSize: 14, letterSpacingEm: 0.08, maxLineCount: 1 },
  heading: { font: 'bold', maxFontSize: 12, letterSpacingEm: 0.08 },
  price: { font: 'mono', maxFontSize: 58, letterSpacingEm: -0.05, maxLineCount: 1 },
  vin: { font: 'mono', maxFontSize: 16 },
  contact: { font: 'bold', maxFontSize: 20, textAnchor: 'middle' },
  body: { font: 'regular', maxFontSize: 14 },
  caption: { font: 'regular', maxFontSize: 12 },
  disclaimer: { font: 'regular', maxFontSize: 10.5, textAnchor: 'middle' },
  footnote: { font: 'regular', maxFontSize: 8.5, textAnchor: 'middle' },
} as const;

/** A full-width part of the sticker. */
export interface Block {
  height: number;
  /** `y` is the top edge of the block. */
  drawShapes: (y: number) => Shape[];
}
