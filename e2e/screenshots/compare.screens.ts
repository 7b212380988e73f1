import { API_URL } from '../support/addresses';
import { compareAllSaved, signInWithShortlist, UNMATCHED_VIN } from '../support/compare';
import { getSavedRows } from '../support/savedReports';
import { expect, SAMPLE_VINS, test } from '../support/test';
import { captureFullScreen, captureScreen } from './capture';

const SHORTLIST = {
  [SAMPLE_VINS.accord]: { mileage: 58_200, askingPrice: 20_400 },
  [SAMPLE_VINS.outback]: { mileage: 67_300, askingPrice: 24_900 },
  [SAMPLE_VINS.telluride]: {},
  [UNMATCHED_VIN]: {},
};

test('compare', async ({ app, page }) => {
  async function chooseVehicles(names: string[]) {
    await app.getButton('Compare').click();
    for (const name of names) await page.getByRole('checkbox', { name }).click();
    await captureScreen(page, 'compare-sheet');
    await app.getButton(`Compare ${names.length} vehicles`).click();
  }

  await signInWithShortlist(app, SHORTLIST);
  await captureScreen(page, 'highlights-home');
  await app.openTab('Saved');
  await chooseVehicles(['Accord', 'Outback']);
  await captureFullScreen(page, 'compare-two');
  await app.getButton('Back').click();
  await app.setDevSettings({ isOffline: true });
  await chooseVehicles(['Accord', 'Telluride', 'Mazda']);
  await captureFullScreen(page, 'compare-three-offline');
  await page.getByTestId('comparison').evaluate(list => (list.scrollTop = 420));
  await captureScreen(page, 'compare-scrolled');
});

test('compare placeholders', async ({ app, page }) => {
  const vins = [SAMPLE_VINS.model3, SAMPLE_VINS.grandCherokee];
  await app.signIn({ searchedVins: vins });
  for (const vin of vins) await app.callApi('POST', '/saved', { vin });
  await page.route(`${API_URL}/report/*/*`, () => {});
  await app.restart();
  await compareAllSaved(app);
  await captureScreen(page, 'compare-loading');
  await page.route(`${API_URL}/report/*/*`, route => route.abort());
  await app.restart();
  await compareAllSaved(app);
  await captureScreen(page, 'compare-error');
});

test('report updates', async ({ app, page }) => {
  await signInWithShortlist(app, SHORTLIST);
  await page.route(`${API_URL}/report/${SAMPLE_VINS.accord}/{recalls,listings}`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    const { recalls, currentListing } = json.data;
    if (recalls) recalls.unshift({ ...recalls[0], campaignNumber: 'SAMPLE999' });
    else currentListing.price -= 1050;
    await route.fulfill({ response, json });
  });
  await app.restart();
  await app.openTab('Saved');
  await expect(getSavedRows(app, 'Price cut')).toBeVisible();
  await captureScreen(page, 'updates-saved');
  await getSavedRows(app, 'Accord').click();
  await captureFullScreen(page, 'updates-report', 900);
});
