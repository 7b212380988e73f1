import { startDrag } from './support/gestures';
import { expect, SAMPLE_VINS, test } from './support/test';

test('acceptance check 7: Safety dragged to the top is still first after a restart', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openReport(SAMPLE_VINS.accord);
  await app.getButton('Edit layout').click();
  await startDrag(app.getButton('Reorder Safety'), { offsetY: -195 });
  await page.mouse.up();
  await expect(app.getButton(/^Reorder/).first()).toHaveAccessibleName('Reorder Safety');
  await app.getButton('Save layout').click();

  await app.restart();
  await app.openReport(SAMPLE_VINS.accord);

  await expect(page.getByTestId(/^module-/).first()).toHaveAttribute(
    'data-testid',
    'module-safety',
  );
  await expect.poll(async () => (await app.callApi('GET', '/layout')).order[0]).toBe('safety');
});
