import type { AppDriver } from './support/AppDriver';
import { compareAllSaved, getComparisonRow } from './support/compare';
import { getMarkButton, shareReport } from './support/decision';
import { openLastDocument, readPdf } from './support/documents';
import { expect, SAMPLE_VINS, test } from './support/test';

const MODULE_COUNT = 32;

/** Tall enough that the Report's virtualized list renders every card. */
const FULL_REPORT_VIEWPORT = { width: 390, height: 14_000 };

async function saveVehicle(app: AppDriver, vin: string, mileage: string, askingPrice: string) {
  await app.openReport(vin);
  await app.enterNumber('Mileage', mileage);
  await app.enterNumber('Asking price', askingPrice);
  await app.getButton('Save report').click();
  await expect(app.getButton('Edit saved report')).toBeVisible();
}

test('a buyer inspects, compares, reads the offer and shares the report', async ({ app, page }) => {
  test.slow();
  await app.signIn();
  await saveVehicle(app, SAMPLE_VINS.camry, '41,000', '$23,500');
  await app.getButton('Back').click();
  await saveVehicle(app, SAMPLE_VINS.accord, '58,200', '$20,400');

  await app.getButton('Open Checklist').click();
  await getMarkButton(app, 'Problem: Brakes').click();
  await app.getButton(/^Problem note/).click();
  await app.getField('Problem note').fill('Pedal <b>pulses</b>');
  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  await compareAllSaved(app);
  await expect(getComparisonRow(app, 'Asking price')).toContainText(/\$20,400.*\$23,500/);
  await page.getByTestId('comparison').getByRole('button', { name: 'Accord' }).click();

  await app.getButton('Open Offer').click();
  const offer = page.getByTestId('offer');
  await expect(offer.getByLabel('Target $19,750, Walk-away $20,400, Asking $20,400')).toBeVisible();
  await expect(offer.getByRole('button', { name: 'Problem: Brakes' })).toContainText(
    'Pedal <b>pulses</b>',
  );
  await app.getButton('Back').click();

  const { text } = await readPdf(await shareReport(app));
  expect(text).toContain(SAMPLE_VINS.accord);
  expect(text).toContain('Problems: Brakes');
});

test('a seller reads the values and exports a sticker at the list price', async ({ app, page }) => {
  await app.signIn();
  await app.openReport(SAMPLE_VINS.accord);
  await app.enterNumber('Mileage', '58200');
  const valueCard = await app.scrollToCard('localValue');
  await expect(valueCard).toContainText('Retail estimate');
  await expect(valueCard).not.toContainText('Assumes');
  await expect(valueCard).toContainText(/Trade-in\$[\d,]+/);

  await app.getButton('Open Offer').click();
  await page.getByRole('radio', { name: "I'm selling" }).click();
  const offer = page.getByTestId('offer');
  await expect(offer).toContainText(
    /over a trade-in.*In Georgia, a trade-in saves \$[\d,]+ of tax/,
  );
  const listPrice = await offer
    .getByText(/^\$[\d,]+$/)
    .first()
    .innerText();
  await app.enterNumber('Asking price', listPrice);
  await app.getButton('Make a window sticker').click();
  await app.getButton('Export PDF').click();

  const { pageCount, text } = await readPdf((await openLastDocument(page)).documentPage);
  expect(pageCount).toBe(1);
  expect(text).toContain(listPrice);
});

for (const name of ['accord', 'rav4Prime', 'model3', 'telluride', 'accord2003'] as const) {
  test(`all ${MODULE_COUNT} modules show distinct content for the sample ${name}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(FULL_REPORT_VIEWPORT);
    await app.signIn();
    await app.openReport(SAMPLE_VINS[name]);
    const cards = page.getByTestId(/^module-/);
    await expect(cards).toHaveCount(MODULE_COUNT);
    await expect(cards.getByLabel('Loading')).toHaveCount(0);

    const cardTexts = await cards.allInnerTexts();
    const bodies = cardTexts.map(text => text.slice(text.indexOf('\n')));

    expect(cardTexts.filter(text => /Not available for this|couldn't load/.test(text))).toEqual([]);
    expect(bodies).toEqual([...new Set(bodies)]);
  });
}
