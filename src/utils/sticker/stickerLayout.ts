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
