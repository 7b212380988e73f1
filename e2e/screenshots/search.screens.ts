import type { Route } from '@playwright/test';
import { API_URL } from '../support/addresses';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

test('sign-in and onboarding', async ({ app, page }) => {
  await page.goto('/auth/open?token=expired');
  await expect(app.getText('That link has expired')).toBeVisible();
  await captureFullScreen(page, 'sign-in-expired-link');
  await page.goto('/');
  await expect(app.getField('Email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await app.getField('Email').fill(app.email);
  await app.getButton('Send link').click();
  await expect(app.getText('Check your email')).toBeVisible();
  await captureScreen(page, 'sign-in-check-email');

  await app.getField('6-digit code').fill((await app.readLatestEmail()).code);
  await expect(app.getField('ZIP code')).toBeVisible();
  await captureScreen(page, 'onboarding');
});

test('Home without searches', async ({ app, page }) => {
  await app.signIn();
  await expect(app.getText('Scan or type a VIN to start')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await app.submitVin('1HGCV1F39KA01234S');
  await captureScreen(page, 'home-mistyped');

  await app.getButton('Where is my VIN?').click();
  await captureScreen(page, 'home-vin-help');
});

test('Home while recent searches load, and after they fail', async ({ app, page }) => {
  const heldRoutes: Route[] = [];
  await page.route(`${API_URL}/searches`, route => heldRoutes.push(route));
  await app.signIn();
  await captureScreen(page, 'home-loading');

  for (const route of heldRoutes) await route.abort();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureFullScreen(page, 'home-error');
});

test('Home, Report and Decode', async ({ app, page }) => {
  await app.signIn({ searchedVins: [SAMPLE_VINS.outback, SAMPLE_VINS.f150] });
  await app.openReport(SAMPLE_VINS.accord);
  await app.enterNumber('Mileage', '58200');
  await app.getButton(/^Asking price:/).click();
  await app.getField('Asking price').fill('20400');
  await captureScreen(page, 'report-price-sheet');
  await app.getButton('Done').click();
  await page.getByTestId('report').evaluate(list => (list.scrollTop = 0));
  await captureScreen(page, 'report');
  await app.scrollToCard('localValue');
  await captureScreen(page, 'report-scrolled');
  await captureFullScreen(page, 'report-full');

  await app.getButton('Open Decode').click();
  await expect(app.getText('Body style')).toBeVisible();
  await captureFullScreen(page, 'decode');

  await app.restart();
  await captureScreen(page, 'home');
  await captureFullScreen(page, 'home-full');
});

test('Report placeholders', async ({ app, page }) => {
  const headerUrl = new RegExp(`${API_URL}/report/${SAMPLE_VINS.accord}(\\?|$)`);
  await page.route(headerUrl, () => {});
  await page.route(`${API_URL}/search`, () => {});
  await app.signIn({ searchedVins: [SAMPLE_VINS.accord] });
  await app.getButton(/Honda Accord/).click();
  await captureScreen(page, 'report-loading');

  await page.route(headerUrl, route =>
    route.fulfill({ status: 402, json: { code: 'reportAccessDenied' } }),
  );
  await page.route(`${API_URL}/search`, route => route.abort());
  await app.restart();
  await app.getButton(/Honda Accord/).click();
  await captureScreen(page, 'report-closed');
  await app.getButton('Search again').click();
  await expect(app.getText("We can't reach Lotlight")).toBeVisible();
  await captureScreen(page, 'report-closed-error');
});

test('dev panel', async ({ app, page }) => {
  await app.signIn();
  await app.getButton('Dev panel').click();
  await expect(app.getButton('Reset quota')).toBeAttached();
  await captureFullScreen(page, 'dev-panel');
});
