import { signInWithShortlist } from './support/compare';
import { getSavedRows } from './support/savedReports';
import { expect, SAMPLE_VINS, test } from './support/test';

// Tests share one catalog, so no other test may assert the recalls of the Prius.
test.afterEach(({ app }) => app.callApi('PUT', '/dev/recalls', {}));

test('an imported campaign badges exactly the saved vehicles that it covers', async ({
  app,
  page,
}) => {
  const savedTab = page.getByRole('tab', { name: 'Saved' });
  // The Accord shares the model year of the Prius, and the Camry shares its make.
  const vins = [SAMPLE_VINS.accord, SAMPLE_VINS.camry, SAMPLE_VINS.prius];
  await signInWithShortlist(app, Object.fromEntries(vins.map(vin => [vin, {}])));
  await expect(savedTab).toHaveAccessibleName('Saved');

  await app.callApi('PUT', '/dev/recalls', { extraRecallModel: 'prius' });
  const recallResponses = vins.map(vin => page.waitForResponse(`**/report/${vin}/recalls`));
  await Promise.all([app.restart(), ...recallResponses]);

  await expect(savedTab).toHaveAccessibleName('Saved, 1 updated');
  await savedTab.click();
  await expect(getSavedRows(app, '1 new recall')).toHaveText([/2019 Toyota Prius/]);

  await test.step('the report leads to the campaign', async () => {
    await getSavedRows(app, 'Prius').click();
    await app.getButton(/^Recall: Fuel system/).click();
    await expect(app.getText(/SAMPLE999/).last()).toBeInViewport();
  });

  await test.step('viewing the report cleared the badges', async () => {
    await app.restart();
    await savedTab.click();
    await expect(getSavedRows(app, 'Prius')).toContainText('2 recalls');
    await expect(getSavedRows(app, 'new recall')).toHaveCount(0);
    await expect(savedTab).toHaveAccessibleName('Saved');
  });
});
