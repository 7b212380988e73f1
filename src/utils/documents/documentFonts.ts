import { fonts } from '../../constants/theme';

/** The fonts of printed documents. `renderDocument` defines a CSS class for each key. */
export const DOCUMENT_FONTS = {
  regular: { family: fonts.medium, weight: 500, fallback: 'sans-serif' },
  bold: { family: fonts.extraBold, weight: 800, fallback: 'sans-serif' },
  mono: { family: fonts.monoBold, weight: 700, fallback: 'Menlo, monospace' },
} as const;

export type DocumentFont = keyof typeof DOCUMENT_FONTS;
