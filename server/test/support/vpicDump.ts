import type { Database } from '../../src/database/openDatabase.ts';
import { STAGING_TABLES } from '../../src/decoder/import/stagingTables.ts';
import { ELEMENT, type ElementName } from '../../src/decoder/vpic/elements.ts';
import { importPaths } from '../../src/imports/importPaths.ts';
import { writeTemporaryFile } from './importFiles.ts';

type DumpRow = Record<string, string | number | undefined>;
export type DumpTables = Record<string, DumpRow[]>;

export const DUMP_FILE_NAME = 'vPICList_lite_2026_01.sql';
/** Decodes as a 2019 Acme Comet. */
export const COMET_VIN = '1ACCV1F30KA000001';

const LOOKUP_TABLES: Record<number, string> = {
  [ELEMENT.modelId]: 'Model',
  [ELEMENT.driveType]: 'DriveType',
};

export function buildPattern(
  keys: string,
  element: ElementName,
  attributeid: string | number,
  overrides: DumpRow = {},
): DumpRow {
  return {
    vinschemaid: 1,
    keys,
    elementid: ELEMENT[element],
    attributeid,
    createdon: '2020-01-01 00:00:00',
    ...overrides,
  };
}

export function buildWmi(wmi: string, overrides: DumpRow = {}): DumpRow {
  return { wmi, vehicletypeid: 2, publicavailabilitydate: '2015-01-01 00:00:00', ...overrides };
}

const BASE_TABLES: DumpTables = {
  drivetype: [{ name: 'FWD/Front-Wheel Drive' }],
  element: Object.values(ELEMENT).map(id => ({
    id,
    decode: 'Pattern',
    lookuptable: LOOKUP_TABLES[id],
    weight: 1,
  })),
  make: [{ name: 'Acme' }],
  make_model: [
    { makeid: 1, modelid: 1 },
    { makeid: 1, modelid: 2 },
  ],
  model: [{ name: 'Comet' }, { name: 'Meteor' }],
  pattern: [buildPattern('CV1', 'modelId', 1)],
  vinschema: [{}],
  wmi: [buildWmi('1AC')],
  wmi_make: [{ wmiid: 1, makeid: 1 }],
  wmi_vinschema: [{ wmiid: 1, vinschemaid: 1, yearfrom: 2015 }],
};

function formatCopyBlock(table: string, rows: DumpRow[]): string {
  const numberedRows: DumpRow[] = rows.map((row, index) => ({ id: index + 1, ...row }));
  const columns = Object.keys({ ...STAGING_TABLES[table], ...numberedRows[0] }).sort();
  const lines = numberedRows.map(row => columns.map(column => row[column] ?? '\\N').join('\t'));
  return [`COPY vpic.${table} (${columns.join(', ')}) FROM stdin;`, ...lines, '\\.', ''].join('\n');
}

/** Returns a dump of the base tables with `extraTables` appended. Row ids count from 1 per table. */
export function buildVpicDump(extraTables: DumpTables = {}): string {
  const blocks = Object.keys({ ...BASE_TABLES, ...extraTables }).map(table =>
    formatCopyBlock(table, [...(BASE_TABLES[table] ?? []), ...(extraTables[table] ?? [])]),
  );
  return `${blocks.join('\n')}\n-- PostgreSQL database dump complete\n`;
}

export async function importVpicDump(catalog: Database, dump = buildVpicDump()): Promise<void> {
  await importPaths(catalog, [writeTemporaryFile(DUMP_FILE_NAME, dump)]);
}
