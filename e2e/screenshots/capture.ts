import { expect, type Locator, type Page, test } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';

/** Holds the tallest card with large text. */
const CARD_VIEWPORT_HEIGHT = 1000;

/** Lets layout measurement and image decoding finish. */
const SETTLE_DELAY_MS = 350;

/** Saves `target` as `screenshots/<size>/<name>.png`, without the dev panel. */
async function saveScreenshot(target: Page | Locator, name: string) {
  await target.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '[data-testid="dev-overlay"] { display: none }',
  });
}

export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await saveScreenshot(page, name);
}

/** Saves each of the Report's cards `moduleKeys` on its own. */
export async function captureCards(app: AppDriver, name: string, moduleKeys: string[]) {
  const viewport = app.page.viewportSize()!;
  await app.page.setViewportSize({ ...viewport, height: CARD_VIEWPORT_HEIGHT });
  for (const moduleKey of moduleKeys) {
    const card = await app.scrollToCard(moduleKey);
    await expect(card.getByRole('progressbar')).toHaveCount(0);
    await saveScreenshot(card, `card-${name}-${moduleKey}`);
  }
  await app.page.setViewportSize(viewport);
}

/** Returns how far the visible screen can scroll vertically, in pixels. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Saves a scrolling screen whole, by growing the viewport up to `maxHeight`. */
export async function captureFullScreen(page: Page, name: string, maxHeight = 10_000) {
  const viewport = page.viewportSize()!;
  let { height } = viewport;
  do {
    height = Math.min(maxHeight, height + (await measureOverflow(page)));
    await page.setViewportSize({ ...viewport, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } while (height < maxHeight && (await measureOverflow(page)) > 0);

  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}
