import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { ProblemError } from '../http/problems.ts';
import { formatVehicleLabel } from '../reports/formatVehicleLabel.ts';
import { vinParamsSchema } from '../reports/reportSchemas.ts';
import {
  MAX_SAVED_REPORTS,
  savedReportListSchema,
  savedReportSchema,
  saveReportRequestSchema,
} from './savedSchemas.ts';

const listSavedReports = defineRoute({
  method: 'get',
  path: '/saved',
  operationId: 'listSavedReports',
  summary: "Returns the user's saved reports, newest first.",
  request: {},
  response: savedReportListSchema,
  handle: ({ user }, { savedReports }) => ({
    savedReports: savedReports.listSavedReports(user.id),
  }),
});

const saveReport = defineRoute({
  method: 'post',
  path: '/saved',
  operationId: 'saveReport',
  summary: 'Saves a report, or changes the label of one that is already saved.',
  request: { body: saveReportRequestSchema },
  response: savedReportSchema,
  problems: ['reportAccessDenied', 'savedLimitReached', 'vinNotDecoded', 'catalogUnavailable'],
  handle: ({ user, body: { vin, label } }, { reportAccess, reports, savedReports }) => {
    reportAccess.requireAccess(user.id, vin);
    const currentLabel = savedReports.findSavedLabel(user.id, vin);
    const isNew = currentLabel === undefined;
    if (isNew && savedReports.listSavedReports(user.id).length >= MAX_SAVED_REPORTS) {
      const detail = `A user can have at most ${MAX_SAVED_REPORTS} saved reports.`;
      throw new ProblemError('savedLimitReached', { detail });
    }
    const newLabel = (label ?? currentLabel) || formatVehicleLabel(reports.requireVehicle(vin));
    return savedReports.saveReport(user.id, vin, newLabel);
  },
});

const deleteSavedReport = defineRoute({
  method: 'delete',
  path: '/saved',
  operationId: 'deleteSavedReport',
  summary: "Deletes a saved report, if there is one. The user's inputs for the VIN are kept.",
  request: { query: vinParamsSchema },
  response: z.void(),
  handle: ({ user, query }, { savedReports }) => savedReports.deleteSavedReport(user.id, query.vin),
});

export const SAVED_ROUTES = [listSavedReports, saveReport, deleteSavedReport];
