import type { Route } from '@playwright/test';
import { STUB_LISTINGS } from '../dev/stubApi/listings';
import { STUB_MARKET } from '../dev/stubApi/market';
import { UNMATCHED_VIN } from './support/compare';
import {
  getMarkButton,
  LONG_RECALLS,
  MAXIMAL_INPUTS,
  openPreparedReport,
  shareReport,
} from './support/decision';
import { readPdf } from './support/documents';
import { waitUntilStored } from './support/savedReports';
import { expect, SAMPLE_VINS, test } from './support/test';

test('an offer without an entered mileage says that it is assumed', async ({ app, page }) => {
  await openPreparedReport(app);

  await app.getButton('Open Offer').click();

  await expect(page.getByTestId('offer')).toContainText('Estimate at an assumed');
});

test('a live listing below the entered price caps the walk-away price', async ({ app, page }) => {
  await openPreparedReport(app, {
    inputs: { askingPrice: 24_000, mileage: 58_200 },
    sections: { market: STUB_MARKET, listings: STUB_LISTINGS },
  });

  await app.getButton('Open Offer').click();

  await expect(
    page.getByTestId('offer').getByLabel('Walk-away $20,400, Listed at $20,400'),
  ).toBeVisible();
});

test('a mark made offline survives a restart and then reaches the server', async ({ app }) => {
  await openPreparedReport(app);
  await waitUntilStored(app, SAMPLE_VINS.accord);
  await app.setDevSettings({ isOffline: true });
  await app.getButton('Open Checklist').click();
  await getMarkButton(app, 'Problem: Brakes').click();

  await app.restart();
  await app
    .getButton(/2019 Honda Accord/)
    .first()
    .click();
  await app.getButton('Open Checklist').click();
  await expect(getMarkButton(app, 'Problem: Brakes')).toBeChecked();
  await app.setDevSettings({ isOffline: false });

  await expect
    .poll(() => app.callApi('GET', `/report/${SAMPLE_VINS.accord}`))
    .toMatchObject({ inputs: { checklist: { brakes: { status: 'problem' } } } });
});

test('a mark stays on its item when complaints reorder the list', async ({ app, page }) => {
  const complaintsRoute = new Promise<Route>(resolve =>
    page.route('**/report/*/complaints*', resolve),
  );
  await openPreparedReport(app);
  await app.getButton('Open Checklist').click();
  await getMarkButton(app, 'Pass: Brakes').click();

  await (await complaintsRoute).continue();

  await expect(page.getByTestId('checklist')).toContainText(/Brakes.*Walk-around/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Pass: Brakes');
});

test.describe('a vehicle without listings or a government match', () => {
  test.beforeEach(({ app }) => openPreparedReport(app, { vin: UNMATCHED_VIN }));

  test('gets a checklist and talking points, but no prices', async ({ app, page }) => {
    await app.getButton('Open Checklist').click();
    await expect(page.getByTestId('checklist')).toContainText("records aren't available");
    await getMarkButton(app, 'Problem: Lights').click();

    await app.getButton('Plan your offer').click();

    await expect(page.getByTestId('offer')).toContainText(/Find your own range.*Problem: Lights/);
    await expect(page.getByTestId('offer')).not.toContainText('$');
  });

  test('gets a one-page PDF that names what is missing', async ({ app }) => {
    const { pageCount, text } = await readPdf(await shareReport(app));

    expect(pageCount).toBe(1);
    expect(text).toMatch(/Not in this report[^]*Estimated value:[^]*Recalls:/);
  });
});

test('the PDF has three pages with 30 recalls and maximal inputs', async ({ app }) => {
  await openPreparedReport(app, {
    inputs: MAXIMAL_INPUTS,
    sections: { recalls: { recalls: LONG_RECALLS } },
  });

  const { pageCount, text } = await readPdf(await shareReport(app));

  expect(pageCount).toBe(3);
  expect(text).toContain('30 recalls on file');
});

test('the PDF omits offer prices, notes and payment inputs', async ({ app }) => {
  await openPreparedReport(app, {
    inputs: {
      ...MAXIMAL_INPUTS,
      mileage: 58_200,
      askingPrice: 26_000,
      ownership: { price: 18_765, down: 4321 },
    },
    sections: { market: STUB_MARKET, listings: { ...STUB_LISTINGS, currentListing: null } },
  });
  await expect(await app.scrollToCard('offerGuide')).toContainText(/\$20,200.*\$22,750/);

  const { text } = await readPdf(await shareReport(app));

  expect(text).toContain('$26,000');
  expect(text).not.toMatch(/20,200|22,750|walk-away|Confidential|18,765|4,321/i);
});
