import { expect, SAMPLE_VINS, test } from './support/test';

const HEADINGS_BY_MODULE = {
  recalls: /^\d+ recalls?$/,
  complaints: /owner complaints$/,
  safetyEquipment: /^Safety equipment$/,
  emissions: /^Emissions$/,
};

for (const [moduleKey, name] of Object.entries(HEADINGS_BY_MODULE)) {
  test(`the ${moduleKey} card opens its detail screen at its own part`, async ({ app, page }) => {
    await app.signIn();
    await app.openReport(SAMPLE_VINS.accord);

    await (await app.scrollToCard(moduleKey)).click();

    await expect(page.getByRole('heading', { name })).toBeInViewport();
  });
}
