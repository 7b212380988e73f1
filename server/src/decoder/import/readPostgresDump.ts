import { ImportError } from '../../imports/ImportError.ts';
import type { ImportFile } from '../../imports/importFile.ts';
import { readLines } from '../../imports/readLines.ts';
import type { RowWriter, VpicLoader } from './createVpicLoader.ts';

const COPY_STATEMENT = /^COPY vpic\.(\S+) \((.+)\) FROM stdin;$/;
const END_OF_TABLE = '\\.';
const END_OF_DUMP = '-- PostgreSQL database dump complete';
const ESCAPED_CHARACTERS: Record<string, string> = {
  b: '\b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

function parseField(field: string): string | null {
  if (field === '\\N') {
    return null;
  }
  return field.includes('\\')
    ? field.replace(/\\(.)/g, (_, character: string) => ESCAPED_CHARACTERS[character] ?? character)
    : field;
}

function parseRow(line: string, columnCount: number): (string | null)[] {
  const fields = line.split('\t');
  if (fields.length !== columnCount) {
    throw new ImportError(`expected ${columnCount} fields, got ${fields.length}`);
  }
  return fields.map(parseField);
}

/** Streams each `COPY` block of a PostgreSQL text dump to the writer that `openTable` returns. */
export async function readPostgresDump(
  file: ImportFile,
  openTable: VpicLoader['openTable'],
): Promise<void> {
  let table: { writeRow: RowWriter | null; columnCount: number } | null = null;
  let isComplete = false;

  await readLines(file, line => {
    if (line === END_OF_TABLE) {
      table = null;
    } else if (table) {
      table.writeRow?.(parseRow(line, table.columnCount));
    } else if (line === END_OF_DUMP) {
      isComplete = true;
    } else {
      const [, tableName, columnList] = COPY_STATEMENT.exec(line.replaceAll('"', '')) ?? [];
      if (tableName && columnList) {
        const columns = columnList.split(', ');
        table = { writeRow: openTable(tableName, columns), columnCount: columns.length };
      }
    }
  });

  if (!isComplete) {
    throw new ImportError(`truncated or not a PostgreSQL dump: "${END_OF_DUMP}" is missing`, {
      fileName: file.name,
    });
  }
}
