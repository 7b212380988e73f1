import { expect, test } from '../support/test';
import { captureScreen } from './capture';

test('Scanner', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.getButton('Scan').click();
  await expect(app.getButton('Door label')).toBeVisible();
  // With the clock paused, the camera reports no frame and the label stays on screen.
  await page.clock.pauseAt(Date.now() + 10_000);
  await app.getButton('Door label').click();
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await page.clock.runFor(100);
  await captureScreen(page, 'scanner');

  await app.getButton('Turn flashlight on').click();
  await page.getByRole('radio', { name: 'Zoom 3×' }).click();
  await captureScreen(page, 'scanner-torch-zoom');

  await app.setDevSettings({ isCameraFailing: true });
  await page.clock.resume();
  await captureScreen(page, 'scanner-error');

  for (const cameraAccess of ['undetermined', 'denied', 'blocked', 'unavailable'] as const) {
    await app.getButton('Close').click();
    await app.setDevSettings({ cameraAccess });
    await app.getButton('Scan').click();
    await captureScreen(page, `scanner-${cameraAccess}`);
  }
});
