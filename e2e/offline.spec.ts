import { API_URL } from './support/addresses';
import type { AppDriver } from './support/AppDriver';
import { getSavedRows, signInWithSavedReports, waitUntilStored } from './support/savedReports';
import { expect, SAMPLE_VINS, test } from './support/test';

const { accord, camry, rav4 } = SAMPLE_VINS;
const DOWNLOAD_TIME = '2027-01-04T15:00:00Z';
const RESTART_TIME = '2027-01-07T15:00:00Z';

const OUTAGES = [
  {
    name: 'in airplane mode',
    banner: "You're offline · as of Jan 4, 2027",
    disconnect: (app: AppDriver) => app.setDevSettings({ isOffline: true }),
    reconnect: (app: AppDriver) => app.setDevSettings({ isOffline: false }),
  },
  {
    name: 'with an unreachable server',
    banner: "Couldn't refresh · as of Jan 4, 2027",
    disconnect: (app: AppDriver) => app.page.route(`${API_URL}/**`, route => route.abort()),
    reconnect: (app: AppDriver) => app.page.unrouteAll(),
  },
];

async function restartAndOpenSavedReport(app: AppDriver) {
  await app.page.clock.setSystemTime(RESTART_TIME);
  await app.restart();
  await app.openTab('Saved');
  await getSavedRows(app, '2019 Honda Accord').click();
}

test.beforeEach(({ page }) => page.clock.setSystemTime(DOWNLOAD_TIME));

for (const { name, banner, disconnect, reconnect } of OUTAGES) {
  test(`acceptance check 9: a saved report opens with its date ${name}`, async ({ app }) => {
    await signInWithSavedReports(app, { [accord]: '' });
    await disconnect(app);

    await restartAndOpenSavedReport(app);

    await expect(await app.scrollToCard('localValue')).toContainText(/\$\d/);
    await expect(app.getText(banner)).toBeVisible();
  });

  test(`a recent report's detail screens open ${name}`, async ({ app }) => {
    await app.signIn();
    await app.openReport(accord);
    await waitUntilStored(app, accord);
    await disconnect(app);
    await app.page.clock.setSystemTime(RESTART_TIME);
    await app.restart();
    await app.getButton(/2019 Honda Accord/).click();

    for (const screenName of ['Market', 'Safety', 'Ownership', 'Decode', 'Listings', 'Sticker']) {
      await app.getButton(`Open ${screenName}`).click();
      await expect(app.getText('Your report')).toBeHidden();
      await expect(app.getText(banner)).toBeVisible();
      await expect(app.getButton('Retry')).toHaveCount(0);
      await app.getButton('Back').click();
    }
  });

  test(`values name their ZIP after a ZIP change ${name}`, async ({ app, page }) => {
    await signInWithSavedReports(app, { [accord]: '' });
    await app.callApi('PATCH', '/profile', { zip: '94103' });
    await page.route(/zip=94103/, route => route.abort());
    await app.restart();
    await expect(app.getText(/94103/)).toBeVisible();
    await disconnect(app);

    await restartAndOpenSavedReport(app);

    await expect(await app.scrollToCard('localValue')).toContainText('Computed for ZIP 30301');
  });

  test(`a mileage entered ${name} marks the values, and is sent later`, async ({ app }) => {
    await signInWithSavedReports(app, { [accord]: '' });
    await disconnect(app);
    await restartAndOpenSavedReport(app);

    await app.enterNumber('Mileage', '91000');
    await expect(await app.scrollToCard('localValue')).toContainText(
      'Computed for ZIP 30301 · typical mileage',
    );
    await reconnect(app);
    await restartAndOpenSavedReport(app);

    await expect(await app.scrollToCard('localValue')).toContainText(/\$\d/);
    await expect(app.getText(/Computed for/)).toHaveCount(0);
    await expect
      .poll(() => app.callApi('GET', `/report/${accord}`))
      .toMatchObject({ inputs: { mileage: 91_000 } });
  });
}

test('a cold start requests only the recalls and listings of fresh reports', async ({
  app,
  page,
}) => {
  await signInWithSavedReports(app, { [accord]: '', [camry]: '', [rav4]: '' });
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await page.clock.setSystemTime('2027-01-04T17:00:00Z');
  await Promise.all([page.waitForResponse(`${API_URL}/saved`), app.restart()]);
  await app.openTab('Saved');
  await expect(getSavedRows(app, '2019 Honda Accord')).toContainText('Sport');

  const expectedUrls = [accord, camry, rav4].flatMap(vin =>
    ['recalls', 'listings'].map(name => `${API_URL}/report/${vin}/${name}`),
  );
  await expect
    .poll(() => requestedUrls.filter(url => url.startsWith(`${API_URL}/report/`)).sort())
    .toEqual(expectedUrls.sort());
});

test('an open report recomputes its values on reconnect', async ({ app }) => {
  await app.signIn();
  await app.openReport(accord);
  await waitUntilStored(app, accord);
  await app.setDevSettings({ isOffline: true });
  await app.enterNumber('Mileage', '91000');
  await expect(await app.scrollToCard('localValue')).toContainText('Computed for');

  await app.setDevSettings({ isOffline: false });

  await expect(app.getText(/Computed for| · as of /)).toHaveCount(0);
});
