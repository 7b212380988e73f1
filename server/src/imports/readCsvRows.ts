import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { ImportError, toImportError } from './ImportError.ts';
import type { ImportFile } from './importFile.ts';
import { readTextChunks } from './readLines.ts';

/** A row by header name. `Column` lists the names that are known to be present. */
export type CsvRow<Column extends string> = Record<Column, string> &
  Partial<Record<string, string>>;

function parseHeader(header: string[], requiredColumns: readonly string[]): string[] {
  const missingColumns = requiredColumns.filter(column => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new ImportError(`header is missing columns: ${missingColumns.join(', ')}`);
  }
  return header;
}

function parseRow(header: string[], fields: string[]): Record<string, string> {
  if (fields.length !== header.length) {
    throw new ImportError(`expected ${header.length} fields, got ${fields.length}`);
  }
  return Object.fromEntries(header.map((name, index) => [name, fields[index] ?? '']));
}

/**
 * Calls `onRow` for each non-blank row of a comma-separated UTF-8 `file` with a header. Rejects with
 * an ImportError for a missing column, a wrong field count, an unterminated quote or an error from
 * `onRow`. Its line number counts a row with quoted line breaks as one line, as a spreadsheet does.
 */
export function readCsvRows<Column extends string>(
  file: ImportFile,
  { requiredColumns }: { requiredColumns: readonly Column[] },
  onRow: (row: CsvRow<Column>) => void,
): Promise<void> {
  const stream = Readable.from(readTextChunks(file));
  let header: string[] | undefined;
  let lineNumber = 0;

  function handleRecord({ data: fields, errors }: Papa.ParseStepResult<string[]>): void {
    lineNumber += 1;
    if (errors.some(error => error.code === 'MissingQuotes')) {
      throw new ImportError('quoted field is unterminated');
    }
    if (fields.every(field => field.trim() === '')) {
      return;
    }
    if (header) {
      onRow(parseRow(header, fields));
    } else {
      header = parseHeader(fields, requiredColumns);
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      delimiter: ',',
      step: handleRecord,
      complete: () => resolve(),
      error: error => {
        stream.destroy();
        reject(toImportError(error, { fileName: file.name, lineNumber }));
      },
    });
  });
}
