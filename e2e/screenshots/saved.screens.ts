import { API_URL } from '../support/addresses';
import { startDrag, swipeLeft } from '../support/gestures';
import { getSavedRows, signInWithSavedReports } from '../support/savedReports';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureScreen } from './capture';

test('saved reports', async ({ app, page }) => {
  await signInWithSavedReports(app, {
    [SAMPLE_VINS.grandCherokee]: 'The one from the Marietta lot with new tires and a tow hitch',
    [SAMPLE_VINS.f150]: "Dad's pick",
    [SAMPLE_VINS.accord]: '',
  });
  await app.getButton('More options').first().click();
  await captureScreen(page, 'saved-recent-options');
  await app.getButton('Keep it').click();
  await app.openTab('Saved');
  await captureScreen(page, 'saved-list');
  await startDrag(getSavedRows(app, "Dad's pick"), { offsetX: -140 });
  await captureScreen(page, 'saved-swipe');
  await page.mouse.up();
  await app.getButton('Undo').click();
  await app.setDevSettings({ isOffline: true });
  await swipeLeft(getSavedRows(app, "Dad's pick"));
  await captureScreen(page, 'saved-offline-undo');
  await app.getButton('Undo').click();
  await getSavedRows(app, 'Accord').click();
  await captureScreen(page, 'saved-offline-report');
  await app.getButton('Edit saved report').click();
  await captureScreen(page, 'saved-sheet');
});

test('saved placeholders', async ({ app, page }) => {
  await page.route(`${API_URL}/saved`, () => {});
  await app.signIn();
  await app.openTab('Saved');
  await captureScreen(page, 'saved-loading');
  await page.route(`${API_URL}/saved`, route => route.abort());
  await app.restart();
  await app.openTab('Saved');
  await captureScreen(page, 'saved-error');
  await page.unrouteAll();
  await app.getButton('Retry').click();
  await expect(app.getText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'saved-empty');
});

test('module layout', async ({ app, page }) => {
  await app.signIn();
  await app.openReport(SAMPLE_VINS.accord);
  await app.getButton('Edit layout').click();
  await page.getByLabel('Show Local value').click();
  await startDrag(app.getButton('Reorder Safety'), { offsetY: -120 });
  await captureScreen(page, 'layout-dragging');
  await page.mouse.up();
  for (const toggle of await page.getByRole('switch').all()) await toggle.uncheck();
  await app.getButton('Back').click();
  await captureScreen(page, 'layout-unsaved');
  await app.getButton('Save changes').click();
  await app.getButton('Choose cards').scrollIntoViewIfNeeded();
  await captureScreen(page, 'layout-all-hidden');
});
