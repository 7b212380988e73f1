import { expect, test } from '../support/test';
import { captureScreen } from './capture';

test('Scanner', async ({ app, page }) => {
  await app.signIn();
  // With the time fixed, a VIN that fails its check digit is never confirmed.
  await page.clock.setFixedTime(Date.now());
  await app.getButton('Scan').click();
  await app.getButton('Bad check digit').click();
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  await captureScreen(page, 'scanner');

  await app.getButton('Turn flashlight on').click();
  await page.getByRole('radio', { name: 'Zoom 3×' }).click();
  await captureScreen(page, 'scanner-torch-zoom');

  await app.setDevSettings({ isCameraFailing: true });
  await captureScreen(page, 'scanner-error');

  for (const cameraAccess of ['undetermined', 'denied', 'blocked', 'unavailable'] as const) {
    await app.getButton('Close').click();
    await app.setDevSettings({ cameraAccess });
    await app.getButton('Scan').click();
    await captureScreen(page, `scanner-${cameraAccess}`);
  }
});
