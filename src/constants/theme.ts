import type { TextStyle } from 'react-native';

export const colors = {
  background: '#08090C',
  card: '#13151B',
  cardRaised: '#1C1F28',
  outline: 'rgba(255, 255, 255, 0.06)',
  outlineStrong: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  foreground: '#F6F7FB',
  foregroundMuted: 'rgba(246, 247, 251, 0.62)',
  accent: '#4DA3FF',
  accentDark: '#1C5FC4',
  onAccent: '#04101F',
  success: '#67E8B6',
  warning: '#FFD166',
  error: '#FF7A8E',
  chartViolet: '#A78BFA',
  /** The tone of something that is neither good nor bad, or not known. */
  neutral: '#A3A7B3',
  glow: '#2B4A7A',
  /** The paint of an illustration whose vehicle has no known color. */
  defaultPaint: '#7C8CA6',
  brandPaint: '#3B73D1',
  /** Apple and Google prescribe the colors of their sign-in buttons. */
  appleButton: '#FFFFFF',
  onAppleButton: '#000000',
  googleButton: '#131314',
  googleButtonOutline: '#8E918F',
  onGoogleButton: '#E3E3E3',
} as const;

/** The colors of printed documents. Each pairing keeps its contrast in grayscale. */
export const printColors = {
  paper: '#FFFFFF',
  /** A monochrome printer halftones any other shade, which leaves gaps in a barcode's bars. */
  foreground: '#000000',
  foregroundMuted: '#4A4F5A',
  header: '#0F2547',
  headerAccent: '#8CC4FF',
  tile: '#EBF0F7',
  alert: '#B3122E',
} as const;

export type ColorName = keyof typeof colors;

/** The colors that carry a meaning and can tint a surface. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'chartViolet' | 'neutral';

/** Returns the six-digit `hexColor` with an alpha channel of `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the fill and border of a pill, tile or banner in `tone`. */
export function getTintStyle(tone: Tone): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: applyOpacity(colors[tone], 0.13),
    borderColor: applyOpacity(colors[tone], 0.28),
  };
}

export const spacing = { screen: 18, card: 16, gap: 12 } as const;

export const radii = { header: 24, card: 22, row: 17, control: 16, tile: 10, pill: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, dock: 64 } as const;

/** Each value is both the file name in `src/assets/fonts` and the font's PostScript name. */
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  monoMedium: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const textPresets = {
  display: { fontFamily: fonts.extraBold, fontSize: 35, lineHeight: 41, letterSpacing: -1.2 },
  headline: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 35, letterSpacing: -1.05 },
  sectionTitle: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.62 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.45 },
  cardTitle: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.3 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  smallBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  numericLarge: { fontFamily: fonts.monoBold, fontSize: 32, lineHeight: 40, letterSpacing: -1.6 },
  numeric: { fontFamily: fonts.monoBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.51 },
  numericSmall: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.4 },
  caption: { fontFamily: fonts.monoMedium, fontSize: 12, lineHeight: 17, letterSpacing: -0.2 },
  footnote: { fontFamily: fonts.monoMedium, fontSize: 11, lineHeight: 16, letterSpacing: -0.3 },
} as const satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof textPresets;

/** The largest system text scale that is applied. */
export const MAX_FONT_SCALE = 1.5;
