import { inArray, notInArray, sql } from 'drizzle-orm';
import { recallCampaigns, recallModels } from '../../database/catalogSchema/government.ts';
import type { Database } from '../../database/openDatabase.ts';
import type { FileSource } from '../../imports/fileSource.ts';
import { ImportError } from '../../imports/ImportError.ts';
import type { ImportFile } from '../../imports/importFile.ts';
import { createSourceRegistry } from '../../imports/sourceRegistry.ts';
import { createDocumentCollector } from '../import/createDocumentCollector.ts';
import { createRowCounter } from '../import/createRowCounter.ts';
import { type FlatRecord, parseFlatDate, readFlatFile } from '../import/readFlatFile.ts';
import { MODEL_YEAR_PLACEHOLDERS } from '../modelYear.ts';
import { COMPONENT_LABELS, getComponentKey } from '../text/components.ts';
import { formatComponentDetail } from '../text/formatComponentDetail.ts';
import { toSentenceCase } from '../text/sentenceCase.ts';
import type { Recall } from './recallsSchema.ts';

export const RECALL_LAYOUT = {
  fieldCounts: [29],
  fieldNumbers: {
    campaignNumber: 2,
    make: 3,
    model: 4,
    year: 5,
    component: 7,
    productType: 11,
    reportDate: 16,
    summary: 20,
    consequence: 21,
    remedy: 22,
    doNotDrive: 28,
    parkOutside: 29,
  },
};

export type RecallPeriod = typeof recallModels.$inferSelect.period;

function getPeriod(file: ImportFile): RecallPeriod {
  return /PRE_2010/i.test(file.name) ? 'PRE_2010' : 'POST_2010';
}

function parseAdvisory(text: string): boolean | null {
  return text === '' ? null : /^Y/i.test(text);
}

function buildRecall(record: FlatRecord<typeof RECALL_LAYOUT>, names: string[]): Recall {
  const componentKey = getComponentKey(record.component);
  return {
    campaignNumber: record.campaignNumber,
    component: COMPONENT_LABELS[componentKey],
    componentKey,
    componentDetail: formatComponentDetail(record.component),
    summary: toSentenceCase(record.summary, names) || null,
    consequence: toSentenceCase(record.consequence, names) || null,
    remedy: toSentenceCase(record.remedy, names) || null,
    reportDate: parseFlatDate(record.reportDate),
    doNotDrive: parseAdvisory(record.doNotDrive),
    parkOutside: parseAdvisory(record.parkOutside),
  };
}

/** A file replaces only its own period, so that importing one never drops the other's recalls. */
function deleteReplacedRows(catalog: Database, files: ImportFile[]): void {
  const hasSamples = createSourceRegistry(catalog).getSource(recallsSource.key)?.isSample;
  catalog
    .delete(recallModels)
    .where(hasSamples ? undefined : inArray(recallModels.period, files.map(getPeriod)))
    .run();
  const remainingNumbers = catalog
    .select({ campaignNumber: recallModels.campaignNumber })
    .from(recallModels);
  catalog
    .delete(recallCampaigns)
    .where(notInArray(recallCampaigns.campaignNumber, remainingNumbers))
    .run();
}

/** Reads the table, because an import may replace only one of the two files. */
function findLatestReportDate(catalog: Database): string | null {
  const date = sql<string | null>`max(${recallCampaigns.recall} ->> 'reportDate')`;
  return catalog.select({ date }).from(recallCampaigns).get()?.date ?? null;
}

export const recallsSource: FileSource = {
  key: 'recalls',
  label: 'NHTSA recalls',
  fileNamePattern: /^FLAT_RCL_(PRE|POST)_2010\.(zip|txt)$/i,

  async importFiles(catalog, files) {
    deleteReplacedRows(catalog, files);
    const insertModel = catalog
      .insert(recallModels)
      .values({
        ...MODEL_YEAR_PLACEHOLDERS,
        campaignNumber: sql.placeholder('campaignNumber'),
        period: sql.placeholder('period'),
      })
      .onConflictDoNothing()
      .prepare();
    const insertCampaign = catalog
      .insert(recallCampaigns)
      .values({
        campaignNumber: sql.placeholder('campaignNumber'),
        recall: sql.placeholder('recall'),
      })
      .onConflictDoUpdate({
        target: recallCampaigns.campaignNumber,
        set: { recall: sql`excluded.recall` },
      })
      .prepare();
    const { counts, acceptRow } = createRowCounter();
    const campaigns = createDocumentCollector<FlatRecord<typeof RECALL_LAYOUT>>();

    for (const file of files) {
      const period = getPeriod(file);
      const previousRowCount = counts.rowCount;
      await readFlatFile(file, RECALL_LAYOUT, record => {
        const modelYear = acceptRow(record);
        if (!modelYear) return;
        insertModel.run({ ...modelYear, campaignNumber: record.campaignNumber, period });
        campaigns.addRecord(record.campaignNumber, record);
      });
      if (counts.rowCount === previousRowCount) {
        throw new ImportError('file has no vehicle recalls', { fileName: file.name });
      }
    }
    for (const { record, names } of campaigns.listDocuments()) {
      insertCampaign.run({
        campaignNumber: record.campaignNumber,
        recall: buildRecall(record, names),
      });
    }
    return { ...counts, dataDate: findLatestReportDate(catalog) };
  },
};
