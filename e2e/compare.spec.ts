import {
  compareAllSaved,
  getComparisonRow,
  signInWithShortlist,
  UNMATCHED_VIN,
} from './support/compare';
import { getSavedRows } from './support/savedReports';
import { expect, SAMPLE_VINS, test } from './support/test';

test('compares saved vehicles offline after a restart', async ({ app }) => {
  await signInWithShortlist(app, {
    [SAMPLE_VINS.accord]: { mileage: 58_200, askingPrice: 20_400 },
    [SAMPLE_VINS.f150]: { mileage: 70_000, askingPrice: 31_000 },
  });
  await app.setDevSettings({ isOffline: true });
  await app.restart();

  await compareAllSaved(app);

  await expect(app.getText(/You're offline · as of/).last()).toBeVisible();
  for (const label of ['Asking price', 'Cost a month', 'Combined economy']) {
    await expect(getComparisonRow(app, label).getByLabel(/^2019 Accord: .*, best$/)).toBeVisible();
  }
});

test('a vehicle without data is compared as unknown and is not ranked', async ({ app }) => {
  await signInWithShortlist(app, {
    [SAMPLE_VINS.accord]: { mileage: 58_200, askingPrice: 20_400 },
    [UNMATCHED_VIN]: { mileage: 72_000, askingPrice: 14_300 },
  });

  await compareAllSaved(app);

  for (const label of ['Against retail', 'Combined economy', 'Crash rating', 'Recalls']) {
    await expect(getComparisonRow(app, label)).toContainText('Not available');
    await expect(getComparisonRow(app, label).getByLabel(/best$/)).toHaveCount(0);
  }
  await expect(getComparisonRow(app, 'Cost a month')).toContainText('Without fuel');
});

test('a vehicle without data has only a warranty highlight', async ({ app, page }) => {
  await signInWithShortlist(app, { [UNMATCHED_VIN]: { mileage: 72_000, askingPrice: 14_300 } });

  await app.openTab('Saved');
  await getSavedRows(app, 'Mazda').click();

  await expect(page.getByTestId('highlights')).toHaveText('Out of warranty');
});
