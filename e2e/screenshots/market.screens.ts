import { STUB_DEALER_LISTING, STUB_LISTINGS } from '../../dev/stubApi/listings';
import { STUB_SPARSE_MARKET } from '../../dev/stubApi/market';
import { STUB_PAINT } from '../../dev/stubApi/paint';
import type { AppDriver } from '../support/AppDriver';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

const MAX_HEIGHT = 3200;

async function captureDetailScreens(app: AppDriver, stateName: string) {
  for (const route of ['Market', 'Listings', 'Decode']) {
    await app.getButton(`Open ${route}`).click();
    await captureFullScreen(app.page, `${route.toLowerCase()}-${stateName}`, MAX_HEIGHT);
    await app.getButton('Back').click();
  }
}

async function replaceSection(app: AppDriver, name: string, data: object) {
  await app.page.route(`**/report/*/${name}*`, route =>
    route.fulfill({
      json: { status: 'available', source: 'Sample data', asOf: '2027-01-04', data },
    }),
  );
}

test.beforeEach(({ app }) => app.signIn());

test('filled and offline', async ({ app, page }) => {
  await app.openReport(SAMPLE_VINS.accord);
  await app.getButton(/^Use \$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'market-price-prompt');
  await app.getButton(/^Use \$/).click();
  await expect(app.getText(/local retail$/)).toBeVisible();
  await captureFullScreen(page, 'market-cards');
  await captureDetailScreens(app, 'filled');

  await app.setDevSettings({ isOffline: true });
  await app.enterNumber('Mileage', '31000');
  await captureDetailScreens(app, 'offline');
});

test('sheets and the photo viewer', async ({ app, page }) => {
  await app.openReport(SAMPLE_VINS.accord);
  const overlays = [
    { route: 'Market', button: /^Sort:/, name: 'market-sort' },
    { route: 'Market', button: /^How we estimate/, name: 'market-method' },
    { route: 'Listings', button: /^Photo 2 of/, name: 'listings-viewer' },
    { route: 'Decode', button: /^Change paint/, name: 'paint-sheet' },
  ];
  for (const { route, button, name } of overlays) {
    await app.getButton(`Open ${route}`).click();
    await app.getButton(button).click();
    await captureScreen(page, name);
    await app.getButton('Close').click();
    await app.getButton('Back').click();
  }
});

test('sparse data, long names and warnings', async ({ app, page }) => {
  const source = 'Example Chrysler Dodge Jeep Ram Certified Pre-Owned Center of North Atlanta';
  const listing = {
    ...STUB_DEALER_LISTING,
    source,
    isLive: false,
    url: null,
    price: null,
    totalPriceCut: 0,
    priceHistory: [{ seenAt: STUB_DEALER_LISTING.listedAt, price: null, mileage: 58_200 }],
  };
  await replaceSection(app, 'market', { ...STUB_SPARSE_MARKET, mileage: 50_000 });
  await replaceSection(app, 'paint', {
    ...STUB_PAINT,
    paintName: null,
    paintCode: null,
    paintHex: null,
  });
  await replaceSection(app, 'listings', {
    ...STUB_LISTINGS,
    currentListing: null,
    dealerListings: [listing],
    historyReports: [],
  });

  await app.openReport(SAMPLE_VINS.accord);
  await app.enterNumber('Mileage', '50000');
  await app.enterNumber('Asking price', '12500');
  await captureFullScreen(page, 'market-cards-sparse');
  await captureDetailScreens(app, 'sparse');
});

test('unavailable', async ({ app, page }) => {
  await page.route(/\/report\/\w+\/(market|listings)/, route =>
    route.fulfill({ json: { status: 'unavailable', reason: 'No dealer has listed this model.' } }),
  );
  await app.openReport(SAMPLE_VINS.accord);
  await captureDetailScreens(app, 'unavailable');
});

for (const [stateName, mode] of Object.entries({ error: 'failing', loading: 'slow' })) {
  test(stateName, async ({ app }) => {
    await app.callApi('PUT', '/dev/faults', { email: app.email, section: null, mode });
    await app.openReport(SAMPLE_VINS.accord);
    await captureDetailScreens(app, stateName);
  });
}
