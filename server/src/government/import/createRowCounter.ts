import type { ImportCounts } from '../../imports/runImport.ts';
import type { ModelYear } from '../modelYear.ts';
import { toNameKey } from '../names/normalizeText.ts';

interface SourceRow {
  make: string;
  model: string;
  year: string;
  /** NHTSA's product type, where the source has one: V is a vehicle. */
  productType?: string;
}

interface RowCounter {
  counts: ImportCounts;
  /** Counts `row` as imported and returns its model year, or counts it as skipped and returns null. */
  acceptRow(row: SourceRow): ModelYear | null;
}

function findSkipReason({ make, model, year, productType = 'V' }: SourceRow): string | null {
  if (productType !== 'V') return 'not a vehicle';
  if (!/^(19|20)\d\d$/.test(year)) return 'unknown model year';
  if (!make || !model) return 'no make or model';
  return null;
}

export function createRowCounter(): RowCounter {
  const skippedRowCounts: Record<string, number> = {};
  const counts = { rowCount: 0, skippedRowCounts };
  return {
    counts,
    acceptRow(row) {
      const reason = findSkipReason(row);
      if (reason) {
        skippedRowCounts[reason] = (skippedRowCounts[reason] ?? 0) + 1;
        return null;
      }
      counts.rowCount += 1;
      return { make: toNameKey(row.make), year: Number(row.year), model: row.model.trim() };
    },
  };
}
