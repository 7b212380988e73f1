import { STUB_COMPLAINTS } from '../../dev/stubApi/complaints';
import { STUB_RECALL, STUB_RECALLS } from '../../dev/stubApi/recalls';
import { STUB_UNRATED, STUB_VARIANT_RATINGS } from '../../dev/stubApi/safetyRatings';
import { STUB_SECTIONS } from '../../dev/stubApi/sections';
import type { SectionData } from '../../src/services/api/sectionTypes';
import type { AppDriver } from '../support/AppDriver';
import { SAMPLE_VINS, test } from '../support/test';
import { captureCards, captureFullScreen, captureScreen } from './capture';

const SECTION_URL = /\/report\/\w+\/(fuelEconomy|recalls|complaints|investigations|safetyRatings)/;
const MODULE_KEYS = [
  'recalls',
  'safety',
  'fuelEconomy',
  'complaints',
  'crashTests',
  'safetyEquipment',
  'investigations',
  'emissions',
];

async function openReport(app: AppDriver, vin: string = SAMPLE_VINS.accord) {
  await app.signIn();
  await app.openReport(vin);
}

/** Answers the government sections with the stub API's data and `overrides`. */
async function stubSections(app: AppDriver, overrides: Partial<SectionData>) {
  const sections: Record<string, unknown> = { ...STUB_SECTIONS, ...overrides };
  await app.page.route(SECTION_URL, route => {
    const [, name = ''] = SECTION_URL.exec(route.request().url()) ?? [];
    const credit = { source: 'Sample data', asOf: '2027-01-04' };
    return route.fulfill({ json: { status: 'available', ...credit, data: sections[name] } });
  });
}

async function captureSafetyScreen(app: AppDriver, name: string) {
  await app.getButton('Open Safety').click();
  await captureFullScreen(app.page, `safety-${name}`);
}

for (const name of ['accord', 'model3', 'rav4Prime', 'accord2003'] as const) {
  test(`safety and fuel economy of ${name}`, async ({ app }) => {
    await openReport(app, SAMPLE_VINS[name]);
    await captureCards(app, name, MODULE_KEYS);
    await captureSafetyScreen(app, name);
  });
}

test('several EPA configurations and rated variants', async ({ app, page }) => {
  await stubSections(app, { safetyRatings: STUB_VARIANT_RATINGS });
  await openReport(app);
  await captureCards(app, 'variants', MODULE_KEYS);
  await captureSafetyScreen(app, 'variants');

  await app.getButton('Back').click();
  await (await app.scrollToCard('fuelEconomy')).getByText('Fuel economy', { exact: true }).click();
  await captureScreen(page, 'decode-fuel-economy');
  await app.getButton('Choose from 2 versions').click();
  await captureScreen(page, 'fuel-configuration-sheet');
});

test('30 long recalls with advisories', async ({ app, page }) => {
  const recalls = Array.from({ length: 30 }, (_, index) => ({
    ...(STUB_RECALLS.recalls[index % 3] ?? STUB_RECALL),
    campaignNumber: `00V${100 + index}000`,
    summary: `${STUB_RECALL.summary} `.repeat(10),
    doNotDrive: index === 20,
    parkOutside: index === 1,
  }));
  await stubSections(app, { recalls: { recalls } });
  await openReport(app);
  await captureScreen(page, 'report-advisories');

  await (await app.scrollToCard('recalls')).click();
  await captureScreen(page, 'safety-at-recalls');
  await app.getButton('Show all 30 recalls').click();
  await app.getButton(/00V-120/).click();
  await captureFullScreen(page, 'safety-many-recalls', 3000);
});

test('nothing on file', async ({ app }) => {
  await stubSections(app, {
    recalls: { recalls: [] },
    complaints: { ...STUB_COMPLAINTS, totalCount: 0, groups: [], modelYears: [] },
    investigations: { investigations: [], onFileCount: 120 },
    safetyRatings: STUB_UNRATED,
  });
  await openReport(app);
  await captureCards(app, 'empty', MODULE_KEYS);
  await captureSafetyScreen(app, 'empty');
});

test('loading, unavailable, failed and offline sections', async ({ app, page }) => {
  const unavailable = { status: 'unavailable', reason: "NHTSA doesn't list this model." };
  await page.route('**/safetyRatings*', route => route.fulfill({ json: unavailable }));
  await page.route('**/recalls*', route => route.fulfill({ status: 503 }));
  await page.route('**/complaints*', () => {});
  await openReport(app);
  await captureSafetyScreen(app, 'missing-sections');

  await app.setDevSettings({ isOffline: true });
  await captureScreen(page, 'safety-offline');
});
