import { defineRoute } from '../http/defineRoute.ts';
import { reportInputsPatchSchema, reportInputsSchema } from './reportInputsSchema.ts';
import { reportHeaderSchema, vinParamsSchema } from './reportSchemas.ts';

const getReportHeader = defineRoute({
  method: 'get',
  path: '/report/{vin}',
  operationId: 'getReportHeader',
  summary: "Returns the vehicle with the user's inputs and saved state.",
  request: { params: vinParamsSchema },
  response: reportHeaderSchema,
  problems: ['reportAccessDenied', 'vinNotDecoded', 'catalogUnavailable'],
  handle: ({ user, params }, { reportAccess, reportHeaders }) => {
    reportAccess.requireAccess(user.id, params.vin);
    return reportHeaders.getHeader(user.id, params.vin);
  },
});

const updateReportInputs = defineRoute({
  method: 'patch',
  path: '/report/{vin}/inputs',
  operationId: 'updateReportInputs',
  summary: "Merges top-level keys into the user's inputs. Null clears a key.",
  request: { params: vinParamsSchema, body: reportInputsPatchSchema },
  response: reportInputsSchema,
  problems: ['reportAccessDenied'],
  handle: ({ user, params, body }, { reportAccess, reportInputs }) => {
    reportAccess.requireAccess(user.id, params.vin);
    return reportInputs.mergeInputs(user.id, params.vin, body);
  },
});

export const REPORT_ROUTES = [getReportHeader, updateReportInputs];
