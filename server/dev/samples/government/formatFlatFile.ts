import type { FlatFileLayout } from '../../../src/government/import/readFlatFile.ts';

/** Returns `records` as the lines of one of NHTSA's flat files. Other fields are blank. */
export function formatFlatFile<Field extends string>(
  { fieldCounts, fieldNumbers }: FlatFileLayout<Field>,
  records: Partial<Record<NoInfer<Field>, string | number>>[],
): string {
  const lines = records.map(record => {
    const fields = Array<string | number | undefined>(Math.max(...fieldCounts));
    for (const name in fieldNumbers) {
      fields[fieldNumbers[name] - 1] = record[name];
    }
    return `${fields.join('\t')}\r\n`;
  });
  return lines.join('');
}
