import type { AppDriver } from './support/AppDriver';
import { expect, SAMPLE_VINS, test } from './support/test';

/** Longer than the app's 15 s request timeout. */
const RETRY_TIMEOUT_MS = 30_000;

// The Report's virtualized list renders every card in a viewport of this height.
test.use({ viewport: { width: 390, height: 12_000 } });

function setRecallsFault(app: AppDriver, mode: 'none' | 'failing' | 'slow') {
  return app.callApi('PUT', '/dev/faults', { email: app.email, section: 'recalls', mode });
}

async function openReportWithFault(app: AppDriver, mode: 'failing' | 'slow') {
  await app.signIn();
  await setRecallsFault(app, mode);
  await app.openReport(SAMPLE_VINS.accord);
  await app.scrollToCard('vinBreakdown');
  return app.page.getByTestId('module-recalls');
}

test('acceptance check 8: a 503 for recalls shows Retry, and all other cards load', async ({
  app,
  page,
}) => {
  const recallsCard = await openReportWithFault(app, 'failing');

  await expect(recallsCard.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(app.getButton('Retry')).toHaveCount(1);
  await expect(page.getByTestId('module-fuelEconomy')).toContainText('MPG combined');
});

test('Retry loads a section that has recovered', async ({ app }) => {
  const recallsCard = await openReportWithFault(app, 'failing');
  await expect(app.getButton('Retry')).toBeVisible();
  await setRecallsFault(app, 'none');

  await app.getButton('Retry').click();

  await expect(recallsCard).toContainText('for this model year');
});

test('a section that exceeds the request timeout shows Retry after the others load', async ({
  app,
  page,
}) => {
  const recallsCard = await openReportWithFault(app, 'slow');

  await expect(page.getByTestId('module-fuelEconomy')).toContainText('MPG combined');
  await expect(recallsCard.getByRole('button', { name: 'Retry' })).toBeVisible({
    timeout: RETRY_TIMEOUT_MS,
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(app.getButton('Retry')).toHaveCount(1);
});
