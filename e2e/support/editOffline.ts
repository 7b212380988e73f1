import type { AppDriver } from './AppDriver';
import { SAMPLE_VINS } from './test';

/** Queues an unsent mileage edit for the Accord, then opens the Account tab. */
export async function editOffline(app: AppDriver) {
  await app.openReport(SAMPLE_VINS.accord);
  await app.setDevSettings({ isOffline: true });
  await app.enterNumber('Mileage', '61234');
  await app.getButton('Back').click();
  await app.openTab('Account');
}
