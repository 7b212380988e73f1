import { fonts } from '../src/constants/theme';

/** The URL at which Metro serves each font to the browser, by font family. */
export const FONT_URLS: Record<string, string> = {
  [fonts.medium]: require('../src/assets/fonts/Manrope-Medium.ttf'),
  [fonts.bold]: require('../src/assets/fonts/Manrope-Bold.ttf'),
  [fonts.extraBold]: require('../src/assets/fonts/Manrope-ExtraBold.ttf'),
  [fonts.monoMedium]: require('../src/assets/fonts/JetBrainsMono-Medium.ttf'),
  [fonts.monoBold]: require('../src/assets/fonts/JetBrainsMono-Bold.ttf'),
};
