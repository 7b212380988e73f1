import { API_URL } from './support/addresses';
import type { AppDriver } from './support/AppDriver';
import { editOffline } from './support/editOffline';
import { expect, SAMPLE_VINS, test } from './support/test';

async function continueWith(app: AppDriver, providerName: string) {
  await expect(app.getField('Email')).toBeVisible();
  await app.setDevSettings({ identityEmail: app.email });
  await app.getButton(`Continue with ${providerName}`).click();
}

async function completeOnboarding(app: AppDriver) {
  await app.getField('ZIP code').fill('30301');
  await app.getButton('Continue').click();
}

async function deleteAccount(app: AppDriver) {
  await app.openTab('Account');
  await app.getButton(/Delete my data/).click();
  await expect(app.getText(/cancel it in the App Store or Google Play/)).toBeVisible();
  await app.getButton('Delete everything').click();
  await expect(app.getText('Your data was deleted.')).toBeVisible();
}

test('acceptance check 11: deletion signs out, and the next sign-in has no history', async ({
  app,
}) => {
  await app.signIn({ searchedVins: [SAMPLE_VINS.accord] });
  await expect(app.getText('Recent searches')).toBeVisible();

  await deleteAccount(app);
  await app.getField('Email').fill(app.email);
  await app.getButton('Send link').click();
  await expect(app.getText('Check your email')).toBeVisible();
  await app.getField('6-digit code').fill((await app.readLatestEmail()).code);
  await completeOnboarding(app);

  await expect(app.getText('Scan or type a VIN to start')).toBeVisible();
  await expect(app.getText('3 free searches left')).toBeVisible();
});

test("deletion leaves no id, email or VIN in the device's storage", async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.signIn({ searchedVins: [SAMPLE_VINS.accord] });
  const { id } = await app.callApi('GET', '/profile');
  await expect.poll(readStorage).toContain(SAMPLE_VINS.accord);

  await deleteAccount(app);

  const storedText = await readStorage();
  expect([id, app.email, SAMPLE_VINS.accord].filter(text => storedText.includes(text))).toEqual([]);
});

test('the web form deletes an account through its emailed link', async ({ app, page }) => {
  await app.signIn();
  await page.goto(`${API_URL}/delete-account`);

  await app.getField('The email address of your account').fill(app.email);
  await app.getButton('Email me a link').click();
  await expect.poll(async () => (await app.readLatestEmail()).link).toContain('/delete-account/');
  await page.goto((await app.readLatestEmail()).link);
  await app.getButton('Delete everything').click();

  await expect(app.getText('Your data is deleted')).toBeVisible();
  await expect(app.callApi('GET', '/profile')).rejects.toThrow('401');
});

test('the email field stays in view when the viewport shortens', async ({ app, page }) => {
  await page.goto('/');
  await app.getField('Email').click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(app.getField('Email')).toBeInViewport({ ratio: 1 });
});

for (const providerName of ['Apple', 'Google']) {
  test(`${providerName} sign-in creates an account`, async ({ app, page }) => {
    await page.goto('/');

    await continueWith(app, providerName);
    await completeOnboarding(app);
    await app.openTab('Account');

    await expect(app.getText(`Signed in with ${providerName}`)).toBeVisible();
  });
}

test('Google sign-in reaches the history of an account made by email', async ({ app }) => {
  await app.signIn({ searchedVins: [SAMPLE_VINS.accord] });
  await app.openTab('Account');
  await app.getButton('Sign out').click();

  await continueWith(app, 'Google');

  await expect(app.getText('2 free searches left')).toBeVisible();
});

test('the Account tab changes the ZIP code', async ({ app }) => {
  await app.signIn();
  await app.openTab('Account');

  await app.getButton(/Your area/).click();
  await app.getField('ZIP code').fill('60601');
  await app.getButton('Save').click();

  await expect(app.getButton(/Your area/)).toContainText('Chicago, IL · 60601');
});

test('sign-out revokes the session on the server', async ({ app }) => {
  await app.signIn();
  await app.openTab('Account');

  await app.getButton('Sign out').click();

  await expect(() => expect(app.callApi('GET', '/profile')).rejects.toThrow('401')).toPass();
});

test('sign-out sends an unsent edit first', async ({ app, page }) => {
  await app.signIn();
  await editOffline(app);
  await page.route('**/inputs', route => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.method() === 'PATCH'),
    app.setDevSettings({ isOffline: false }),
  ]);

  await app.getButton('Sign out').click();
  await continueWith(app, 'Apple');
  await app.openReport(SAMPLE_VINS.accord);

  await expect(app.getButton(/^Mileage:/).first()).toContainText('61,234');
});

test('sign-out asks before discarding an edit that cannot be sent', async ({ app }) => {
  await app.signIn();
  await editOffline(app);

  await app.getButton('Sign out').click();
  await app.getButton('Discard and sign out').click();

  await expect(app.getField('Email')).toBeVisible();
});
