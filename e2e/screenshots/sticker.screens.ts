import { openLastDocument } from '../support/documents';
import {
  buildMaximalInputs,
  LONG_VEHICLE_NAMES,
  openSticker,
  type StickerSetup,
} from '../support/sticker';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

const SECTION_URL = /\/report\/\w+\/(fuelEconomy|safetyRatings)/;
const PRICED_INPUTS = { askingPrice: 20_400, mileage: 58_200 };
const FILLED_INPUTS = {
  ...PRICED_INPUTS,
  sticker: {
    equipment: [
      'Adaptive cruise control',
      'Lane keeping assist',
      'Backup camera',
      'Apple CarPlay',
      'New tires',
    ].map(name => ({ name })),
    contact: 'Call or text Dana: (404) 555-0142',
    description:
      'One owner, always garaged, with every service record. New brakes last spring. Clean title in hand and two keys.',
  },
};

const SETUPS: Record<string, StickerSetup> = {
  priced: { inputs: PRICED_INPUTS },
  filled: { inputs: FILLED_INPUTS },
  electric: { vin: SAMPLE_VINS.model3, inputs: PRICED_INPUTS },
  'plug-in': { vin: SAMPLE_VINS.rav4Prime },
  'pre-2011': { vin: SAMPLE_VINS.accord2003 },
  unavailable: { vin: SAMPLE_VINS.f150, vehicle: { safetyFeatures: [] } },
  limits: { inputs: buildMaximalInputs('W'), vehicle: LONG_VEHICLE_NAMES },
  'line-breaks': { inputs: buildMaximalInputs('W\n'), vehicle: LONG_VEHICLE_NAMES },
};

for (const [name, setup] of Object.entries(SETUPS)) {
  test(`sticker and PDF: ${name}`, async ({ app, page }) => {
    if (name === 'unavailable') {
      const json = { status: 'unavailable', reason: 'Not listed.' };
      await page.route(SECTION_URL, route => route.fulfill({ json }));
    }
    await openSticker(app, setup);
    await expect(app.getButton('Export PDF')).toBeEnabled();
    await captureFullScreen(page, `sticker-${name}`);

    await app.getButton('Export PDF').click();
    const { documentPage } = await openLastDocument(page);
    const path = `screenshots/documents/sticker-${name}.pdf`;
    await documentPage.pdf({ path, preferCSSPageSize: true });
  });
}

test('sticker sheets, offline state and card', async ({ app, page }) => {
  await openSticker(app, { inputs: FILLED_INPUTS });
  await captureScreen(page, 'sticker-top');
  for (const label of ['Equipment', 'Contact', 'Description', 'Export']) {
    await app.getButton(new RegExp(`^${label}`)).click();
    await captureScreen(page, `sticker-sheet-${label.toLowerCase()}`);
    await app.getButton('Close').click();
  }
  await app.setDevSettings({ isOffline: true });
  await captureScreen(page, 'sticker-offline');

  await app.getButton('Back').click();
  await app.scrollToCard('windowSticker');
  await captureScreen(page, 'sticker-card');
});

test('sticker while loading', async ({ app, page }) => {
  await page.route(SECTION_URL, () => {});
  await openSticker(app);
  await captureScreen(page, 'sticker-loading');
});

test('sticker with failed sections', async ({ app, page }) => {
  await page.route(SECTION_URL, route => route.fulfill({ status: 503, json: {} }));
  await openSticker(app);
  await captureScreen(page, 'sticker-error');
});
