import { and, eq, sql } from 'drizzle-orm';
import { reportInputs } from '../database/appSchema/reports.ts';
import type { StoreDependencies } from '../dependencies.ts';
import {
  EMPTY_REPORT_INPUTS,
  type ReportInputs,
  type ReportInputsPatch,
} from './reportInputsSchema.ts';

export interface ReportInputsStore {
  /** A key that the stored document lacks is null. */
  getInputs(userId: string, vin: string): ReportInputs;
  /** Replaces the top-level keys that `patch` has and returns all the inputs. */
  mergeInputs(userId: string, vin: string, patch: ReportInputsPatch): ReportInputs;
}

export function createReportInputsStore({ appDatabase }: StoreDependencies): ReportInputsStore {
  const selectDocument = appDatabase
    .select({ document: reportInputs.document })
    .from(reportInputs)
    .where(
      and(
        eq(reportInputs.userId, sql.placeholder('userId')),
        eq(reportInputs.vin, sql.placeholder('vin')),
      ),
    )
    .prepare();

  function getInputs(userId: string, vin: string): ReportInputs {
    return { ...EMPTY_REPORT_INPUTS, ...selectDocument.get({ userId, vin })?.document };
  }

  return {
    getInputs,

    mergeInputs(userId, vin, patch) {
      const document = { ...getInputs(userId, vin), ...patch };
      appDatabase
        .insert(reportInputs)
        .values({ userId, vin, document })
        .onConflictDoUpdate({ target: [reportInputs.userId, reportInputs.vin], set: { document } })
        .run();
      return document;
    },
  };
}
