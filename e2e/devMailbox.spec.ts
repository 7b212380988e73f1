import { expect, test } from './support/test';

test("the dev mailbox's link signs in", async ({ app, page }) => {
  await app.callApi('POST', '/auth/magic', { email: app.email });
  // Other tests share the mailbox, so its latest email could be theirs.
  const latestEmail = await app.readLatestEmail();
  await page.route('**/dev/status', route => route.fulfill({ json: { latestEmail } }));
  await page.goto('/');

  await app.getButton('Open link').click();

  await expect(app.getField('ZIP code')).toBeVisible();
});
