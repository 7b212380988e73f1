import { searchPastQuota, YEARLY_BUTTON } from '../support/paywall';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureScreen } from './capture';

test('paywall offers and outcomes', async ({ app, page }) => {
  await app.signIn();
  await app.getButton('3 free searches left').click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await captureScreen(page, 'paywall-searches-left');
  await app.getButton('Close').click();

  await searchPastQuota(app);
  await captureScreen(page, 'paywall');

  await app.getButton('Restore purchases').click();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await app.setDevSettings({ isOffline: true });
  await app.getButton(YEARLY_BUTTON).click();
  await captureScreen(page, 'paywall-offline');
  await app.setDevSettings({ isOffline: false });

  for (const purchaseOutcome of ['canceled', 'failed', 'pending'] as const) {
    await app.setDevSettings({ purchaseOutcome });
    await app.getButton(YEARLY_BUTTON).click();
    await captureScreen(page, `paywall-${purchaseOutcome}`);
  }

  await app.setDevSettings({ purchaseOutcome: 'purchased', sandboxPurchase: null });
  await page.route('**/entitlements/verify', route => route.abort());
  await app.getButton(YEARLY_BUTTON).click();
  await expect(app.getText("We're confirming your purchase")).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');

  await app.setDevSettings({ storeStatus: 'hanging' });
  await app.getButton(YEARLY_BUTTON).click();
  await captureScreen(page, 'paywall-purchasing');
});

test('paywall without prices', async ({ app, page }) => {
  await app.signIn();
  await app.setDevSettings({ storeStatus: 'unavailable' });
  await searchPastQuota(app);
  await captureScreen(page, 'paywall-store-unavailable');

  await app.setDevSettings({ storeStatus: 'hanging' });
  await app.getButton('Try again').click();
  await captureScreen(page, 'paywall-loading');
});

test('paywall of a subscriber', async ({ app, page }) => {
  await app.signIn({ tier: 'tier2' });
  await page.route('**/search', route =>
    route.fulfill({ status: 402, json: { code: 'quotaExceeded' } }),
  );
  await app.submitVin(SAMPLE_VINS.accord);
  await expect(app.getButton('Manage subscription')).toBeVisible();
  await captureScreen(page, 'paywall-subscriber');
});
