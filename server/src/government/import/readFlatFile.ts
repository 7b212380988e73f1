import { isExists } from 'date-fns/isExists';
import { ImportError } from '../../imports/ImportError.ts';
import type { ImportFile } from '../../imports/importFile.ts';
import { readLines } from '../../imports/readLines.ts';

/** One of NHTSA's tab-separated formats, which have no header and no quoting. */
export interface FlatFileLayout<Field extends string> {
  /** The field count of each published version of the format. */
  fieldCounts: readonly number[];
  /** The fields to read, numbered from 1 as in NHTSA's description of the format. */
  fieldNumbers: Record<Field, number>;
}

export type FlatRecord<Layout extends FlatFileLayout<string>> = Record<
  keyof Layout['fieldNumbers'],
  string
>;

/** Calls `onRecord` for each non-blank line. Rejects with an ImportError for a wrong field count. */
export function readFlatFile<Field extends string>(
  file: ImportFile,
  { fieldCounts, fieldNumbers }: FlatFileLayout<Field>,
  onRecord: (record: Record<Field, string>) => void,
): Promise<void> {
  const fieldEntries = Object.entries<number>(fieldNumbers);
  return readLines(file, line => {
    if (line.trim() === '') return;
    const fields = line.split('\t');
    if (!fieldCounts.includes(fields.length)) {
      throw new ImportError(`expected ${fieldCounts.join(' or ')} fields, got ${fields.length}`);
    }
    const record: Record<string, string> = {};
    for (const [name, fieldNumber] of fieldEntries) {
      record[name] = fields[fieldNumber - 1]?.trim() ?? '';
    }
    onRecord(record);
  });
}

/** Converts YYYYMMDD to an ISO 8601 date. Returns null for a blank or impossible date. */
export function parseFlatDate(text: string): string | null {
  const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day)) ? `${year}-${month}-${day}` : null;
}
