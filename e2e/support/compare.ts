import type { AppDriver } from './AppDriver';
import { waitUntilStored } from './savedReports';

/** A 2017 Mazda3, which decodes but is in no sample feed or government file. */
export const UNMATCHED_VIN = 'JM1BN1U72H1123456';

export async function signInWithShortlist(app: AppDriver, inputsByVin: Record<string, object>) {
  await app.signIn({ tier: 'tier1' });
  // The list is newest first, so this keeps the order of `inputsByVin`.
  for (const [vin, inputs] of Object.entries(inputsByVin).reverse()) {
    await app.callApi('POST', '/search', { vin });
    await app.callApi('PATCH', `/report/${vin}/inputs`, inputs);
    await app.callApi('POST', '/saved', { vin });
  }
  await app.restart();
  for (const vin of Object.keys(inputsByVin)) await waitUntilStored(app, vin);
}

export async function compareAllSaved(app: AppDriver) {
  await app.openTab('Saved');
  await app.getButton('Compare').click();
  await app.getButton(/^Compare \d vehicles/).click();
}

export function getComparisonRow(app: AppDriver, label: string) {
  return app.page.getByTestId(`comparison-${label}`);
}
