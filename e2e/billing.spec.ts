import { AppDriver } from './support/AppDriver';
import { searchPastQuota, YEARLY_BUTTON } from './support/paywall';
import { expect, test } from './support/test';

const QUOTA_COUNTER = /free search(es)? left/;
const VERIFY_ROUTE = '**/entitlements/verify';

test.beforeEach(({ app }) => app.signIn());

for (const sandboxStore of ['appStore', 'googlePlay'] as const) {
  test(`acceptance check 3: a sandbox purchase in ${sandboxStore} opens the pending report and hides the counter`, async ({
    app,
  }) => {
    await app.setDevSettings({ sandboxStore });
    await searchPastQuota(app);

    await app.getButton(YEARLY_BUTTON).click();

    await expect(app.getText('Your report')).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getField('VIN')).toBeVisible();
    await expect(app.getText(QUOTA_COUNTER)).toBeHidden();
    expect(await app.callApi('GET', '/profile')).toMatchObject({
      tier: 'tier2',
      entitlement: { source: sandboxStore },
    });
  });
}

test('a purchase continues a search whose check digit warning was already answered', async ({
  app,
}) => {
  await app.callApi('POST', '/dev/quota', { email: app.email, freeSearchesUsed: 3 });
  await app.submitVin('1HGCV1F30KA012345');
  await app.getButton('Search anyway').click();

  await app.getButton(YEARLY_BUTTON).click();

  await expect(app.getText('Your report')).toBeVisible();
});

test('buying from Account returns there with the new plan', async ({ app }) => {
  await app.openTab('Account');
  await app.getButton('Get unlimited searches').click();

  await app.getButton(YEARLY_BUTTON).click();

  await expect(app.getText(/^Yearly plan$/)).toBeVisible();
});

test('buying the monthly tier from the counter returns to Home', async ({ app, page }) => {
  await app.getButton('3 free searches left').click();

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await app.getButton('Subscribe for $9.99 a month').click();

  await expect(app.getField('VIN')).toBeVisible();
  expect((await app.callApi('GET', '/profile')).tier).toBe('tier1');
});

for (const [purchaseOutcome, expectedNotice] of [
  ['canceled', 'Purchase canceled'],
  ['failed', "The purchase didn't go through"],
] as const) {
  test(`a ${purchaseOutcome} purchase is explained and grants nothing`, async ({ app }) => {
    await app.setDevSettings({ purchaseOutcome });
    await searchPastQuota(app);

    await app.getButton(YEARLY_BUTTON).click();

    await expect(app.getText(expectedNotice)).toBeVisible();
    expect((await app.callApi('GET', '/profile')).tier).toBe('free');
  });
}

test('a pending purchase continues the search once it is approved', async ({ app }) => {
  await app.setDevSettings({ purchaseOutcome: 'pending' });
  await searchPastQuota(app);
  await app.getButton(YEARLY_BUTTON).click();
  await expect(app.getText('Waiting for approval')).toBeVisible();

  await app.setDevSettings({ purchaseOutcome: 'purchased' });

  await expect(app.getText('Your report')).toBeVisible();
});

test('an interrupted purchase is verified at the next launch', async ({ app, page }) => {
  await searchPastQuota(app);
  await page.route(VERIFY_ROUTE, route => route.abort());
  await app.getButton(YEARLY_BUTTON).click();
  await expect(app.getText("We're confirming your purchase")).toBeVisible();
  await page.unroute(VERIFY_ROUTE);

  await app.restart();

  await expect(app.getText(QUOTA_COUNTER)).toBeHidden();
  expect((await app.callApi('GET', '/profile')).tier).toBe('tier2');
});

test('Restore says when there is nothing to restore', async ({ app }) => {
  await searchPastQuota(app);

  await app.getButton('Restore purchases').click();

  await expect(app.getText('Nothing to restore')).toBeVisible();
});

test('a second account restores a purchase only after the first is deleted', async ({
  app,
  page,
}) => {
  await searchPastQuota(app);
  await app.getButton(YEARLY_BUTTON).click();
  await expect(app.getText('Your report')).toBeVisible();
  const secondApp = new AppDriver(page);
  await secondApp.signIn();
  await searchPastQuota(secondApp);
  await secondApp.getButton('Restore purchases').click();
  await expect(secondApp.getText('That plan is on another account')).toBeVisible();

  await app.callApi('POST', '/account/delete');
  await secondApp.getButton('Restore purchases').click();

  await expect(secondApp.getText('Your report')).toBeVisible();
});

test('Try again loads the prices once the store is available', async ({ app }) => {
  await app.setDevSettings({ storeStatus: 'unavailable' });
  await searchPastQuota(app);
  await expect(app.getText("We can't reach the store")).toBeVisible();
  await app.setDevSettings({ storeStatus: 'available' });

  await app.getButton('Try again').click();

  await expect(app.getButton(YEARLY_BUTTON)).toBeVisible();
});
