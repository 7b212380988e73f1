import { sql } from 'drizzle-orm';
import { investigationModels, investigations } from '../../database/catalogSchema/government.ts';
import type { FileSource } from '../../imports/fileSource.ts';
import { createDocumentCollector } from '../import/createDocumentCollector.ts';
import { createRowCounter } from '../import/createRowCounter.ts';
import { type FlatRecord, parseFlatDate, readFlatFile } from '../import/readFlatFile.ts';
import { MODEL_YEAR_PLACEHOLDERS } from '../modelYear.ts';
import { COMPONENT_LABELS, getComponentKey } from '../text/components.ts';
import { toSentenceCase } from '../text/sentenceCase.ts';
import type { Investigation } from './investigationsSchema.ts';

export const INVESTIGATION_LAYOUT = {
  fieldCounts: [11],
  fieldNumbers: {
    actionNumber: 1,
    make: 2,
    model: 3,
    year: 4,
    component: 5,
    openedDate: 7,
    closedDate: 8,
    campaignNumber: 9,
    subject: 10,
    summary: 11,
  },
};

type InvestigationRecord = FlatRecord<typeof INVESTIGATION_LAYOUT>;

const TYPES_BY_PREFIX: Partial<Record<string, string>> = {
  AQ: 'Audit query',
  DP: 'Defect petition',
  EA: 'Engineering analysis',
  EQ: 'Equipment query',
  PE: 'Preliminary evaluation',
  RP: 'Recall petition',
  RQ: 'Recall query',
  SQ: 'Service query',
};

function buildInvestigation(
  record: InvestigationRecord,
  names: string[],
): Omit<Investigation, 'campaignNumber'> {
  const type = TYPES_BY_PREFIX[record.actionNumber.slice(0, 2)] ?? 'Investigation';
  return {
    actionNumber: record.actionNumber,
    type,
    status: record.closedDate ? 'closed' : 'open',
    subject: toSentenceCase(record.subject, names) || type,
    component: record.component ? COMPONENT_LABELS[getComponentKey(record.component)] : null,
    openedDate: parseFlatDate(record.openedDate),
    closedDate: parseFlatDate(record.closedDate),
    summary: toSentenceCase(record.summary, names) || null,
  };
}

export const investigationsSource: FileSource = {
  key: 'investigations',
  label: 'NHTSA investigations',
  fileNamePattern: /^FLAT_INV\.(zip|txt)$/i,

  async importFiles(catalog, files) {
    catalog.delete(investigationModels).run();
    catalog.delete(investigations).run();
    const insertModel = catalog
      .insert(investigationModels)
      .values({
        ...MODEL_YEAR_PLACEHOLDERS,
        actionNumber: sql.placeholder('actionNumber'),
        campaignNumber: sql.placeholder('campaignNumber'),
      })
      .onConflictDoNothing()
      .prepare();
    const { counts, acceptRow } = createRowCounter();
    const collector = createDocumentCollector<InvestigationRecord>();

    for (const file of files) {
      await readFlatFile(file, INVESTIGATION_LAYOUT, record => {
        const modelYear = acceptRow(record);
        if (!modelYear) return;
        insertModel.run({ ...record, ...modelYear });
        collector.addRecord(record.actionNumber, record);
      });
    }
    const dates: (string | null)[] = [];
    for (const { record, names } of collector.listDocuments()) {
      const investigation = buildInvestigation(record, names);
      dates.push(investigation.openedDate, investigation.closedDate);
      catalog
        .insert(investigations)
        .values({ actionNumber: record.actionNumber, investigation })
        .run();
    }
    return { ...counts, dataDate: dates.filter(Boolean).sort().at(-1) };
  },
};
