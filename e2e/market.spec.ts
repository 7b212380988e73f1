import { expect, SAMPLE_VINS, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openReport(SAMPLE_VINS.accord);
});

test('the price check rates inputs entered inside its card', async ({ app }) => {
  const card = await app.scrollToCard('priceCheck');

  for (const [label, text] of Object.entries({ Mileage: '58200', 'Asking price': '45000' })) {
    await card.getByRole('button', { name: `Add ${label}` }).click();
    await app.getField(label).click();
    await app.getField(label).fill(text);
    await app.getButton('Done').click();
  }

  await expect(card.getByRole('img', { name: 'High price' })).toBeVisible();
});

test('the Nearby listings card opens Market at the comparables', async ({ app, page }) => {
  const card = await app.scrollToCard('comparables');
  await expect(card.getByRole('link').first()).toBeVisible();

  await app.getButton('Nearby listings').click();

  await expect(page.getByTestId('comparable').first()).toBeInViewport();
});

test('a ZIP code far from every listing shows national values', async ({ app }) => {
  await app.getButton('Open Market').click();

  await app.getButton(/^Change ZIP code/).click();
  await app.getField('ZIP code').fill('99701');
  await app.getButton('Save').click();

  await expect(app.getText('Not enough local data').last()).toBeVisible();
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.getButton('Open Listings').click();
    await app.getButton(/^Photo 2 of/).click();
    await expect(app.getText(/^2 of \d+$/)).toBeVisible();
  });

  test('pages to the next photo', async ({ app }) => {
    await app.getButton('Next photo').click();

    await expect(app.getText(/^3 of \d+$/)).toBeVisible();
  });

  test('stops paging after a double tap zooms in', async ({ app, page }) => {
    await page.getByRole('dialog').dblclick({ delay: 30 });

    await expect(app.getButton('Next photo')).toBeDisabled();
  });

  test('closes', async ({ app, page }) => {
    await app.getButton('Close').click();

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
