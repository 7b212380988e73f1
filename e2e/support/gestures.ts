import type { Locator } from '@playwright/test';

/** Covers `Pressable`'s press-in delay, after which a drag handle starts its drag. */
const PRESS_DURATION_MS = 300;

/** Presses the center of `target` and moves by the offsets, leaving the pointer down. */
export async function startDrag(target: Locator, { offsetX = 0, offsetY = 0 }) {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');

  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, {
    steps: 20,
  });
}

export async function swipeLeft(target: Locator) {
  await startDrag(target, { offsetX: -150 });
  await target.page().mouse.up();
}
