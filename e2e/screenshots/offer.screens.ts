import { STUB_MARKET } from '../../dev/stubApi/market';
import type { AppDriver } from '../support/AppDriver';
import { UNMATCHED_VIN } from '../support/compare';
import {
  getMarkButton,
  LONG_RECALLS,
  MAXIMAL_INPUTS,
  openPreparedReport,
  type ReportSetup,
  SECTION_URL,
  shareReport,
} from '../support/decision';
import { SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

const MAX_HEIGHT = 1500;

const SETUPS: Record<string, ReportSetup> = {
  filled: {
    inputs: {
      askingPrice: 22_900,
      mileage: 58_200,
      checklist: {
        recallLookup: { status: 'pass', note: '' },
        lights: { status: 'pass', note: '' },
        tires: { status: 'pass', note: '' },
        engine: { status: 'problem', note: 'Rattles for a few seconds on a cold start.' },
      },
    },
  },
  assumed: { vin: SAMPLE_VINS.model3 },
  unavailable: { vin: UNMATCHED_VIN },
  limits: {
    inputs: MAXIMAL_INPUTS,
    sections: { recalls: { recalls: LONG_RECALLS }, market: { ...STUB_MARKET, mileage: 999_999 } },
  },
};

async function captureDetailScreens(app: AppDriver, stateName: string) {
  for (const route of ['Offer', 'Checklist']) {
    await app.getButton(`Open ${route}`).click();
    await captureFullScreen(app.page, `${route.toLowerCase()}-${stateName}`, MAX_HEIGHT);
    await app.getButton('Back').click();
  }
}

for (const [name, setup] of Object.entries(SETUPS)) {
  test(`offer, checklist and PDF: ${name}`, async ({ app }) => {
    await openPreparedReport(app, setup);
    await captureDetailScreens(app, name);

    const documentPage = await shareReport(app);
    await documentPage.pdf({
      path: `screenshots/documents/report-${name}.pdf`,
      preferCSSPageSize: true,
    });
  });
}

test('seller types, sheets, offline state and cards', async ({ app, page }) => {
  await openPreparedReport(app, SETUPS.filled);
  await app.getButton('Open Offer').click();
  await page.getByRole('radio', { name: 'Private seller' }).click();
  await captureScreen(page, 'offer-private');
  await page.getByRole('radio', { name: "I'm selling" }).click();
  await captureFullScreen(page, 'offer-selling');
  await app.getButton(/^How we set/).click();
  await captureScreen(page, 'offer-method');
  await app.getButton('Close').click();
  await app.getButton('Back').click();

  await app.setDevSettings({ isOffline: true });
  await app.getButton('Open Checklist').click();
  await getMarkButton(app, 'Problem: Recall repairs').click();
  await captureScreen(page, 'checklist-offline');
  await app
    .getButton(/^Problem note/)
    .first()
    .click();
  await captureScreen(page, 'checklist-note');
  await app.getButton('Close').click();
  await app.getButton('Back').click();

  await app.scrollToCard('offerGuide');
  await captureScreen(page, 'offer-card');
  await app.scrollToCard('inspectionChecklist');
  await captureScreen(page, 'checklist-card');
});

test('offer and checklist while loading', async ({ app, page }) => {
  await page.route(SECTION_URL, () => {});
  await openPreparedReport(app);
  await captureDetailScreens(app, 'loading');
});

test('offer and checklist with failed sections', async ({ app, page }) => {
  await page.route(SECTION_URL, route => route.fulfill({ status: 503, json: {} }));
  await openPreparedReport(app);
  await captureDetailScreens(app, 'error');
});
