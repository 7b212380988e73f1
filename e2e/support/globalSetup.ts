import { chromium, expect, type FullConfig } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle(config: FullConfig): Promise<void> {
  const browser = await chromium.launch(config.projects[0]?.use.launchOptions);
  try {
    const page = await browser.newPage();
    // `webServer` waits for the API only.
    await expect(() => page.request.get(`${PREVIEW_URL}/status`)).toPass({ timeout: 120_000 });
    await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
