import { randomUUID } from 'node:crypto';
import { and, desc, eq, sql } from 'drizzle-orm';
import { savedReports } from '../database/appSchema/saved.ts';
import type { StoreDependencies } from '../dependencies.ts';
import type { SavedReport } from './savedSchemas.ts';

const RESPONSE_COLUMNS = {
  id: savedReports.id,
  vin: savedReports.vin,
  label: savedReports.label,
  createdAt: savedReports.createdAt,
};

export interface SavedReportStore {
  /** Returns undefined when the user has not saved `vin`. */
  findSavedLabel(userId: string, vin: string): string | undefined;
  /** Newest first. */
  listSavedReports(userId: string): SavedReport[];
  /** For a `vin` that is already saved, only `label` changes. */
  saveReport(userId: string, vin: string, label: string): SavedReport;
  deleteSavedReport(userId: string, vin: string): void;
}

export function createSavedReportStore({
  appDatabase,
  clock,
}: StoreDependencies): SavedReportStore {
  const matchesUser = eq(savedReports.userId, sql.placeholder('userId'));
  const matchesUserAndVin = and(matchesUser, eq(savedReports.vin, sql.placeholder('vin')));

  const selectLabel = appDatabase
    .select({ label: savedReports.label })
    .from(savedReports)
    .where(matchesUserAndVin)
    .prepare();
  const selectAll = appDatabase
    .select(RESPONSE_COLUMNS)
    .from(savedReports)
    .where(matchesUser)
    .orderBy(desc(savedReports.createdAt), desc(sql`rowid`))
    .prepare();

  return {
    findSavedLabel(userId, vin) {
      return selectLabel.get({ userId, vin })?.label;
    },

    listSavedReports(userId) {
      return selectAll.all({ userId });
    },

    saveReport(userId, vin, label) {
      return appDatabase
        .insert(savedReports)
        .values({ id: randomUUID(), userId, vin, label, createdAt: clock().toISOString() })
        .onConflictDoUpdate({ target: [savedReports.userId, savedReports.vin], set: { label } })
        .returning(RESPONSE_COLUMNS)
        .get();
    },

    deleteSavedReport(userId, vin) {
      appDatabase.delete(savedReports).where(matchesUserAndVin).run({ userId, vin });
    },
  };
}
