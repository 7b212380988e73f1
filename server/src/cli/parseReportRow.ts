import { z } from 'zod';
import { zipSchema } from '../geography/zipSchema.ts';
import { ImportError } from '../imports/ImportError.ts';
import type { CsvRow } from '../imports/readCsvRows.ts';
import { mileageSchema } from '../reports/reportInputsSchema.ts';
import { vinSchema } from '../reports/reportSchemas.ts';

const reportRowSchema = z.object({
  /** A malformed VIN is kept, and is reported as one that does not decode. */
  vin: vinSchema.or(z.string()),
  mileage: mileageSchema.nullable(),
  zip: zipSchema.nullable(),
});

export type ReportRow = z.infer<typeof reportRowSchema>;

/** Reads "45,000 mi" as 45000. */
function parseMileage(text: string): number {
  return Math.round(Number(text.replace(/(?<=\d)(?:,|\s*mi(?:les)?$)/gi, '')));
}

/** Drops a ZIP+4 suffix and restores the leading zeros that spreadsheets remove. */
function normalizeZip(text: string): string {
  return text.replace(/-\d{4}$/, '').replace(/^\d{3,4}$/, digits => digits.padStart(5, '0'));
}

/** Throws an ImportError that names the column if `mileage` or `zip` is present and invalid. */
export function parseReportRow(row: CsvRow<'vin'>): ReportRow {
  const mileage = row.mileage?.trim();
  const zip = row.zip?.trim();
  const result = reportRowSchema.safeParse({
    vin: row.vin,
    mileage: mileage ? parseMileage(mileage) : null,
    zip: zip ? normalizeZip(zip) : null,
  });
  if (!result.success) {
    const columns = result.error.issues.map(issue => issue.path.join('.'));
    throw new ImportError(columns.map(column => `invalid ${column} "${row[column]}"`).join(', '));
  }
  return result.data;
}
