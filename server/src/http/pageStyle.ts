/** The app's colors, made opaque because mail clients handle transparency inconsistently. */
export const COLORS = {
  background: '#08090C',
  card: '#13151B',
  cardRaised: '#1C1F28',
  foreground: '#F6F7FB',
  foregroundMuted: '#A0A1A6',
  accent: '#4DA3FF',
  onAccent: '#04101F',
} as const;

/** System fonts, so that a page or email loads nothing from another host. */
export const FONT_FAMILY = 'system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif';
