import { sql } from 'drizzle-orm';
import { complaintCounts, complaintPeriod } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { FileSource } from '../../imports/fileSource.ts';
import { ImportError } from '../../imports/ImportError.ts';
import { createRowCounter } from '../import/createRowCounter.ts';
import { parseFlatDate, readFlatFile } from '../import/readFlatFile.ts';
import { MODEL_YEAR_PLACEHOLDERS } from '../modelYear.ts';
import { getComponentKey } from '../text/components.ts';
import { type ComplaintStaging, createComplaintStaging } from './createComplaintStaging.ts';

/** The file also has cities, VINs, narratives and people's names, which must never be read. */
export const COMPLAINT_LAYOUT = {
  fieldCounts: [49, 51],
  fieldNumbers: {
    odiNumber: 2,
    make: 4,
    model: 5,
    year: 6,
    crash: 7,
    fire: 9,
    injuryCount: 10,
    deathCount: 11,
    component: 12,
    receivedDate: 17,
    productType: 46,
  },
};

function getPeriod(receivedDates: Set<string>): { periodStart: string; periodEnd: string } {
  const dates = [...receivedDates].flatMap(text => parseFlatDate(text) ?? []).sort();
  const [periodStart, periodEnd] = [dates[0], dates.at(-1)];
  if (!periodStart || !periodEnd) {
    throw new ImportError('no vehicle complaint has a date of receipt');
  }
  return { periodStart, periodEnd };
}

function replaceCounts(catalog: Database, staging: ComplaintStaging): void {
  catalog.delete(complaintCounts).run();
  const insertCounts = catalog
    .insert(complaintCounts)
    .values({
      ...MODEL_YEAR_PLACEHOLDERS,
      modelSet: sql.placeholder('modelSet'),
      totalCount: sql.placeholder('totalCount'),
      counts: sql.placeholder('counts'),
    })
    .prepare();
  for (const row of staging.aggregateRows()) {
    insertCounts.run({ ...row, totalCount: row.counts.total.count });
  }
}

export const complaintsSource: FileSource = {
  key: 'complaints',
  label: 'NHTSA complaints',
  fileNamePattern: /^(FLAT_CMPL|COMPLAINTS_RECEIVED_\d{4}-\d{4})\.(zip|txt)$/i,

  async importFiles(catalog, files) {
    const staging = createComplaintStaging(catalog);
    const { counts, acceptRow } = createRowCounter();
    const receivedDates = new Set<string>();

    for (const file of files) {
      await readFlatFile(file, COMPLAINT_LAYOUT, record => {
        const modelYear = acceptRow(record);
        if (!modelYear) return;
        receivedDates.add(record.receivedDate);
        staging.addRow({
          odiNumber: record.odiNumber,
          componentKey: getComponentKey(record.component),
          crashCount: Number(record.crash === 'Y'),
          fireCount: Number(record.fire === 'Y'),
          injuryCount: Number(record.injuryCount) || 0,
          deathCount: Number(record.deathCount) || 0,
          ...modelYear,
        });
      });
    }
    const period = getPeriod(receivedDates);
    catalog.delete(complaintPeriod).run();
    catalog.insert(complaintPeriod).values(period).run();
    replaceCounts(catalog, staging);
    return { ...counts, dataDate: period.periodEnd };
  },
};
