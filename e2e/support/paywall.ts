import type { AppDriver } from './AppDriver';
import { expect, SAMPLE_VINS } from './test';

export const YEARLY_BUTTON = 'Subscribe for $49.99 a year';

/** Uses up the signed-in user's quota, then searches a new VIN. */
export async function searchPastQuota(app: AppDriver) {
  await app.callApi('POST', '/dev/quota', { email: app.email, freeSearchesUsed: 3 });
  await app.submitVin(SAMPLE_VINS.accord);
  await expect(app.getText('Your 3 free searches are used')).toBeVisible();
}
