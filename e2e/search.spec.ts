import { expect, SAMPLE_VINS, test } from './support/test';

test('acceptance check 1: a valid VIN opens its Report and uses one search', async ({ app }) => {
  await app.page.goto('/');
  await app.getField('Email').fill(app.email);
  await app.getButton('Send link').click();
  await expect(app.getText('Check your email')).toBeVisible();
  await app.getField('6-digit code').fill((await app.readLatestEmail()).code);
  await app.getField('ZIP code').fill('30301');
  await app.getButton('Continue').click();
  await expect(app.getButton('3 free searches left')).toBeVisible();

  await app.openReport(SAMPLE_VINS.accord2003);

  await expect(app.page.getByRole('heading', { name: 'Honda Accord' })).toBeVisible();
  await expect(app.getText(/^2003 · /)).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('2 free searches left')).toBeVisible();
});

test('acceptance check 2: a wrong check digit warns and charges nothing', async ({ app }) => {
  await app.signIn();

  await app.submitVin('1HGCM82643A004352');

  await expect(app.getText('This VIN may be mistyped')).toBeVisible();
  await expect(app.getButton('Search anyway')).toBeVisible();
  expect(await app.callApi('GET', '/profile')).toMatchObject({ freeSearchesUsed: 0 });
});

test('a real VIN that is not a sample decodes', async ({ app }) => {
  await app.signIn();

  await app.openReport('vin: yv4a221k9 l1537777');

  await expect(app.page.getByRole('heading', { name: 'Volvo XC90' })).toBeVisible();
});

test('the emailed link signs in from a cold start', async ({ app }) => {
  await app.callApi('POST', '/auth/magic', { email: app.email });
  const { pathname, search } = new URL((await app.readLatestEmail()).link);

  await app.page.goto(pathname + search);

  await expect(app.getField('ZIP code')).toBeVisible();
});

test('the dev panel opens the Report of a sample VIN', async ({ app }) => {
  await app.signIn();

  await app.getButton('Dev panel').click();
  await app.getButton('2021 Tesla Model 3').click();

  await expect(app.page.getByRole('heading', { name: 'Tesla Model 3' })).toBeVisible();
});
