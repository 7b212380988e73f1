import type { AppDriver } from './support/AppDriver';
import { expect, SAMPLE_VINS, test } from './support/test';

const PAYMENT_ENTRIES = {
  Price: '$30,000',
  'Trade-in': '5,000',
  'Tax rate': '6%',
  Fees: '500',
  'Down payment': '0',
  APR: '6',
  'Term, months': '60',
};

async function enterPayment(app: AppDriver, zip?: string) {
  await app.signIn({ zip });
  await app.openReport(SAMPLE_VINS.accord);
  await app.getButton('Open Ownership').click();
  for (const [label, text] of Object.entries(PAYMENT_ENTRIES)) await app.getField(label).fill(text);
  return app.page.getByTestId('payment-summary');
}

test('acceptance check 6: $27,000 financed costs $521.99 a month', async ({ app }) => {
  const summary = await enterPayment(app);

  await expect(summary).toContainText('$27,000');
  await expect(summary).toContainText('$521.99');
});

test("California's rule finances $27,300 at $527.79 a month", async ({ app, page }) => {
  const summary = await enterPayment(app, '94103');
  await expect(summary).toContainText('$521.99');

  await page.getByRole('switch', { name: "Use California's rule" }).click();

  await expect(summary).toContainText('$27,300');
  await expect(summary).toContainText('$527.79');
  await expect(summary).not.toContainText('$521.99');
});

test('the cards use the payment inputs after a restart', async ({ app }) => {
  await expect(await enterPayment(app)).toContainText('$521.99');

  await app.restart();
  await app.openReport(SAMPLE_VINS.accord);

  await expect(await app.scrollToCard('payment')).toContainText('$521.99');
  await expect(await app.scrollToCard('taxesAndFees')).toContainText('$32,000');
});

test('the Fuel cost card opens Total cost at the driving inputs', async ({ app, page }) => {
  await app.signIn();
  await app.openReport(SAMPLE_VINS.model3);
  await app.scrollToCard('fuelCost');

  await app.getButton('Fuel cost').click();

  await expect(page.getByRole('tab', { name: 'Total cost', selected: true })).toBeInViewport();
  await expect(app.getField('Price a kWh')).toBeInViewport();
});
