import { test, type Page } from '@playwright/test';

/** Lets layout measurement and image decoding finish. */
const SETTLE_DELAY_MS = 350;

/** Saves the viewport as `screenshots/<size>/<name>.png`, without the dev panel. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '[data-testid="dev-overlay"] { display: none }',
  });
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
