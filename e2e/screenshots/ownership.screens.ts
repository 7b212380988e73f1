import type { AppDriver } from '../support/AppDriver';
import { SAMPLE_VINS, test } from '../support/test';
import { captureCards, captureFullScreen, captureScreen } from './capture';

const TAB_NAMES = ['Payment', 'Insurance', 'Maintenance', 'Warranty', 'Total cost'];
const MODULE_KEYS = [
  'ownershipCost',
  'payment',
  'warranty',
  'maintenance',
  'insurance',
  'fuelCost',
  'depreciation',
  'taxesAndFees',
];

async function openReport(app: AppDriver, vin: string, zip?: string) {
  await app.signIn({ zip });
  await app.openReport(vin);
}

async function captureTabs(app: AppDriver, name: string, tabNames = TAB_NAMES) {
  await app.getButton('Open Ownership').click();
  for (const tabName of tabNames) {
    await app.openTab(tabName);
    await captureFullScreen(
      app.page,
      `ownership-${name}-${tabName.replace(' ', '-').toLowerCase()}`,
    );
  }
}

test('a gasoline car', async ({ app, page }) => {
  await openReport(app, SAMPLE_VINS.accord);
  await captureCards(app, 'gasoline', MODULE_KEYS);
  await captureTabs(app, 'gasoline');

  await app.getButton('How we estimate this').click();
  await captureScreen(page, 'ownership-method');
});

test('a plug-in hybrid in a territory', async ({ app }) => {
  await openReport(app, SAMPLE_VINS.rav4Prime, '00901');
  await captureTabs(app, 'plug-in', ['Warranty', 'Total cost']);
});

test('an EV in California', async ({ app, page }) => {
  await openReport(app, SAMPLE_VINS.model3, '94103');
  await captureTabs(app, 'electric', ['Total cost']);

  await app.openTab('Payment');
  await app.getField('Trade-in').fill('5000');
  await captureFullScreen(page, 'ownership-state-rule');
  await app.getField('Trade-in').fill('95000');
  await captureScreen(page, 'ownership-excess-trade-in');
  await app.getField('APR').fill('35');
  await captureScreen(page, 'ownership-invalid');
});

test('a vehicle under warranty', async ({ app, page }) => {
  await openReport(app, SAMPLE_VINS.telluride);
  await app.scrollToCard('warranty');
  await captureScreen(page, 'ownership-warranty-card');
  await captureTabs(app, 'active', ['Warranty']);

  await app.getButton(/^In service:/).click();
  await app.getField('In-service date').fill('1/1/2001');
  await app.getButton('Done').click();
  await captureScreen(page, 'ownership-date-sheet');
});

test('a vehicle with no price, rating or averages', async ({ app, page }) => {
  const json = { status: 'unavailable', reason: 'We have no figures for this vehicle.' };
  await page.route(/\/report\/\w+\/(market|fuelEconomy|insurance)/, route =>
    route.fulfill({ json }),
  );
  await openReport(app, SAMPLE_VINS.f150);
  await captureCards(app, 'partial', MODULE_KEYS);
  await captureTabs(app, 'partial', ['Payment', 'Insurance', 'Total cost']);
});

test('loading, failed and offline sections', async ({ app, page }) => {
  await page.route('**/report/*/costRates*', route => route.fulfill({ status: 503 }));
  await page.route('**/report/*/warranty*', () => {});
  await openReport(app, SAMPLE_VINS.accord);
  await captureTabs(app, 'missing', ['Payment', 'Warranty']);

  await app.setDevSettings({ isOffline: true });
  await app.openTab('Insurance');
  await captureScreen(page, 'ownership-offline');
});
