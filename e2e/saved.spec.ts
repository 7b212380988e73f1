import { swipeLeft } from './support/gestures';
import { getSavedRows, signInWithSavedReports } from './support/savedReports';
import { expect, SAMPLE_VINS, test } from './support/test';

const { accord, camry, rav4 } = SAMPLE_VINS;

test('a label edited on the Report shows in Saved', async ({ app }) => {
  await app.signIn();
  await app.openReport(accord);
  await app.getButton('Save report').click();

  await app.getButton('Edit saved report').click();
  await app.getField('Label').fill('Blue one');
  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await app.openTab('Saved');

  await expect(getSavedRows(app, 'Blue one')).toContainText('2019 Honda Accord');
});

test('Undo restores a swiped report with its label and position', async ({ app }) => {
  await signInWithSavedReports(app, { [accord]: 'Car A', [camry]: 'Car B', [rav4]: 'Car C' });
  await app.openTab('Saved');
  await swipeLeft(getSavedRows(app, 'Car B'));
  await expect(getSavedRows(app, /Car/)).toContainText(['Car C', 'Car A']);

  await app.getButton('Undo').click();
  await app.restart();
  await app.openTab('Saved');

  await expect(getSavedRows(app, /Car/)).toContainText(['Car C', 'Car B', 'Car A']);
});

test('a swipe deletes a saved report on the server', async ({ app }) => {
  await signInWithSavedReports(app, { [accord]: 'Car A' });
  await app.openTab('Saved');

  await swipeLeft(getSavedRows(app, 'Car A'));

  await expect(app.getText('Nothing saved yet')).toBeVisible();
  await expect.poll(() => app.callApi('GET', '/saved')).toEqual({ savedReports: [] });
});

test('a swipe deletes a recent search on the server', async ({ app }) => {
  await app.signIn({ searchedVins: [accord] });

  await swipeLeft(app.getButton(/2019 Honda Accord/));

  await expect(app.getText('Scan or type a VIN to start')).toBeVisible();
  await expect.poll(() => app.callApi('GET', '/searches')).toEqual({ searches: [] });
});
