import JsBarcode from 'jsbarcode';
import type { AppDriver } from './support/AppDriver';
import { expect, SAMPLE_VINS, test } from './support/test';

/** Returns an SVG image of `payload` from an encoder that shares no code with the decoder. */
function drawCode39(payload: string) {
  const barcode = { encodings: [{ data: '' }] };
  JsBarcode(barcode, payload, { format: 'CODE39' });
  const modules = barcode.encodings.flatMap(({ data }) => [...data]);
  const bars = modules.map((value, index) => (value === '1' ? `M${40 + index * 2} 20v140` : ''));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${80 + modules.length * 2}" height="180">
    <path d="${bars.join('')}" stroke="black" stroke-width="2"/>
  </svg>`;
}

async function showImageToCamera(app: AppDriver, svg: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose an image').click();
  const file = { name: 'label.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) };
  await (await fileChooser).setFiles(file);
}

// Scanning has to work with no host but the app's own servers.
test.beforeEach(async ({ page }) => {
  await page.route(
    url => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    route => route.abort(),
  );
});

test('acceptance check 4: a Code 39 barcode fills in the VIN and opens its Report', async ({
  app,
  page,
}) => {
  await app.signIn();
  let fieldValueAtSearch = '';
  await page.route('**/search', async route => {
    fieldValueAtSearch = await app.getField('VIN').inputValue();
    await route.continue();
  });
  await app.getButton('Scan').click();

  await showImageToCamera(app, drawCode39(`I${SAMPLE_VINS.camry}`));

  await expect(page.getByRole('heading', { name: 'Toyota Camry' })).toBeVisible();
  expect(fieldValueAtSearch).toBe(SAMPLE_VINS.camry);
  expect(await app.callApi('GET', '/profile')).toMatchObject({ freeSearchesUsed: 1 });
});

test('acceptance check 5: denied camera access offers Settings and manual entry', async ({
  app,
}) => {
  await app.signIn();
  await app.setDevSettings({ cameraAccess: 'denied' });

  await app.getButton('Scan').click();

  await expect(app.getText('Lotlight needs the camera to read a VIN')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.getButton('Type it instead').click();
  await expect(app.getField('VIN')).toBeFocused();
});

test("a GM label's QR code fills the Paint card after a purchase", async ({ app }) => {
  await app.signIn({ searchedVins: [SAMPLE_VINS.camry, SAMPLE_VINS.rav4, SAMPLE_VINS.f150] });
  await app.getButton('Scan').click();

  await app.getButton('GM label').click();
  await app.getButton(/^Subscribe for/).click();

  await expect(app.page.getByRole('heading', { name: 'Chevrolet Malibu' })).toBeVisible();
  await expect(await app.scrollToCard('paint')).toContainText('Silver Ice Metallic');
});

test('a steadily read VIN with a wrong check digit warns and charges nothing', async ({ app }) => {
  await app.signIn();
  await app.getButton('Scan').click();

  await app.getButton('Bad check digit').click();

  await expect(app.getButton('Search anyway')).toBeVisible();
  expect(await app.callApi('GET', '/profile')).toMatchObject({ freeSearchesUsed: 0 });
});
