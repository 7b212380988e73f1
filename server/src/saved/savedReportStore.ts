import { and, eq, sql } from 'drizzle-orm';
import { savedReports } from '../database/appSchema/saved.ts';
import type { StoreDependencies } from '../dependencies.ts';

export interface SavedReportStore {
  /** Returns undefined when the user has not saved `vin`. */
  findSavedLabel(userId: string, vin: string): string | undefined;
}

export function createSavedReportStore({ appDatabase }: StoreDependencies): SavedReportStore {
  const selectLabel = appDatabase
    .select({ label: savedReports.label })
    .from(savedReports)
    .where(
      and(
        eq(savedReports.userId, sql.placeholder('userId')),
        eq(savedReports.vin, sql.placeholder('vin')),
      ),
    )
    .prepare();

  return {
    findSavedLabel(userId, vin) {
      return selectLabel.get({ userId, vin })?.label;
    },
  };
}
