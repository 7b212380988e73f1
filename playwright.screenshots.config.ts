import { defineConfig } from '@playwright/test';
import type { PhoneOptions } from './e2e/support/emulatePhone';
import baseConfig from './playwright.config';

export default defineConfig<{ phone: PhoneOptions }>({
  ...baseConfig,
  testMatch: '*.screens.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    {
      name: '390x844',
      use: {
        viewport: { width: 390, height: 844 },
        phone: { safeAreaInsets: { top: 47, bottom: 34 }, fontScale: 1 },
      },
    },
    {
      // The hardest case: the smallest phone with large text.
      name: '320x568',
      use: {
        viewport: { width: 320, height: 568 },
        phone: { safeAreaInsets: { top: 20, bottom: 0 }, fontScale: 1.3 },
      },
    },
  ],
});
