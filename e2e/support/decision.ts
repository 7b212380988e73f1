import { STUB_RECALL } from '../../dev/stubApi/recalls';
import { STUB_SECTIONS } from '../../dev/stubApi/sections';
import { API_LIMITS } from '../../src/services/api/generated/limits';
import type { Recall, ReportInputsPatch } from '../../src/services/api/generated/schema';
import type { SectionData } from '../../src/services/api/sectionTypes';
import { PAPERWORK_ITEMS } from '../../src/utils/checklist/paperworkItems';
import { TEST_DRIVE_ITEMS } from '../../src/utils/checklist/testDriveItems';
import { WALK_AROUND_ITEMS } from '../../src/utils/checklist/walkAroundItems';
import type { AppDriver } from './AppDriver';
import { openLastDocument } from './documents';
import { SAMPLE_VINS } from './test';

const { ReportInputs, ChecklistMark } = API_LIMITS;
const NOTE_PATTERN = '<b>Confidential</b> ';

export const SECTION_URL = new RegExp(`/report/\\w+/(${Object.keys(STUB_SECTIONS).join('|')})`);

export const MAXIMAL_INPUTS: ReportInputsPatch = {
  askingPrice: ReportInputs.askingPrice.maximum,
  mileage: ReportInputs.mileage.maximum,
  notes: ''.padEnd(ReportInputs.notes.maxLength, NOTE_PATTERN),
  checklist: Object.fromEntries(
    [...WALK_AROUND_ITEMS, ...TEST_DRIVE_ITEMS, ...PAPERWORK_ITEMS].map(({ key }) => [
      key,
      { status: 'problem', note: ''.padEnd(ChecklistMark.note.maxLength, NOTE_PATTERN) },
    ]),
  ),
};

/** The last two carry the advisories, so that an unsorted list would show them last. */
export const LONG_RECALLS: Recall[] = Array.from({ length: 30 }, (_, index) => ({
  ...STUB_RECALL,
  campaignNumber: `00V${100 + index}000`,
  componentDetail: 'Delivery, low-pressure fuel pump and its control module wiring harness',
  consequence: `${STUB_RECALL.consequence} `.repeat(7),
  parkOutside: index === 28,
  doNotDrive: index === 29,
}));

export interface ReportSetup {
  vin?: string;
  inputs?: ReportInputsPatch;
  /** Replaces the server's data of these sections. */
  sections?: Partial<SectionData>;
}

export async function openPreparedReport(app: AppDriver, setup: ReportSetup = {}) {
  const { vin = SAMPLE_VINS.accord, inputs, sections = {} } = setup;
  for (const [name, data] of Object.entries(sections)) {
    const json = { status: 'available', source: 'Sample data', asOf: '2027-01-04', data };
    await app.page.route(`**/report/*/${name}*`, route => route.fulfill({ json }));
  }
  await app.signIn({ searchedVins: [vin] });
  if (inputs) await app.callApi('PATCH', `/report/${vin}/inputs`, inputs);
  await app.openReport(vin);
}

export function getMarkButton(app: AppDriver, name: string) {
  return app.page.getByRole('checkbox', { name, exact: true });
}

/** Shares the open Report and returns a page that shows the document. */
export async function shareReport(app: AppDriver) {
  await app.getButton('Share report').click();
  return (await openLastDocument(app.page)).documentPage;
}
