import { API_URL } from '../support/addresses';
import { editOffline } from '../support/editOffline';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

test('provider sign-in', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getField('Email')).toBeVisible();
  await captureFullScreen(page, 'provider-buttons');
  for (const identityOutcome of ['fail', 'cancel'] as const) {
    await app.setDevSettings({ identityOutcome });
    await app.getButton('Continue with Google').click();
    await captureScreen(page, `provider-${identityOutcome}`);
  }

  const identityEmail = `alexandria.montgomery-richardson.${app.email}`;
  await app.setDevSettings({ identityOutcome: 'succeed', identityEmail });
  await page.route('**/auth/apple', async route => {
    await captureScreen(page, 'provider-pending');
    await route.continue();
  });
  await app.getButton('Continue with Apple').click();
  await app.getField('ZIP code').fill('92688');
  await captureScreen(page, 'provider-onboarding');
  await app.getButton('Continue').click();
  await app.openTab('Account');
  await captureScreen(page, 'account-long-text');
});

test('Account plans and deletion', async ({ app, page }) => {
  await app.signIn({ searchedVins: [SAMPLE_VINS.accord] });
  await app.openTab('Account');
  await captureFullScreen(page, 'account-free');

  await app.callApi('POST', '/dev/quota', { email: app.email, freeSearchesUsed: 3 });
  await app.callApi('POST', '/saved', { vin: SAMPLE_VINS.accord });
  await app.restart();
  await app.openTab('Account');
  await captureScreen(page, 'account-quota-spent');

  const { id: userId } = await app.callApi('GET', '/profile');
  await app.callApi('PUT', '/dev/tier', { userId, tier: 'tier2' });
  await app.restart();
  await app.openTab('Account');
  await captureScreen(page, 'account-subscribed');

  await app.getButton(/Delete my data/).click();
  await captureScreen(page, 'account-delete');
  await app.setDevSettings({ isOffline: true });
  await app.getButton('Delete everything').click();
  await captureScreen(page, 'account-delete-offline');
});

test('sign-out with an unsent edit', async ({ app, page }) => {
  await app.signIn();
  await editOffline(app);
  await app.getButton('Sign out').click();
  await captureScreen(page, 'account-unsent-edits');
});

test('launch error', async ({ app, page }) => {
  await page.route(`${API_URL}/profile`, route => route.abort());
  await page.addInitScript(() =>
    localStorage.setItem('dev:session', JSON.stringify({ sessionToken: 'token', userId: 'id' })),
  );
  await page.goto('/');
  await expect(app.getButton('Sign out')).toBeVisible();
  await captureScreen(page, 'launch-error');
});

test('public pages', async ({ page }) => {
  for (const path of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${API_URL}/${path}`);
    await captureScreen(page, `page-${path}`);
  }
});
