import { STUB_SECTIONS } from '../../dev/stubApi/sections';
import type { AppDriver } from './AppDriver';
import { expect } from './test';

/** Signs in with reports that another device saved, oldest first, and waits for their download. */
export async function signInWithSavedReports(app: AppDriver, labelsByVin: Record<string, string>) {
  const vins = Object.keys(labelsByVin);
  await app.signIn({ searchedVins: vins });
  for (const vin of vins) await app.callApi('POST', '/saved', { vin, label: labelsByVin[vin] });
  await app.restart();
  for (const vin of vins) await waitUntilStored(app, vin);
}

export async function waitUntilStored(app: AppDriver, vin: string) {
  for (const name of Object.keys(STUB_SECTIONS)) {
    await expect
      .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
      .toContain(JSON.stringify(['report', vin, name]));
  }
}

export function getSavedRows(app: AppDriver, label: string | RegExp) {
  return app.page.getByTestId('saved').getByRole('button', { name: label });
}
