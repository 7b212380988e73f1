import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.ts';
import { reportHeaderSchema, vinParamsSchema, vinSchema } from '../reports/reportSchemas.ts';
import { recentSearchSchema } from './recentSearchSchema.ts';

const searchVin = defineRoute({
  method: 'post',
  path: '/search',
  operationId: 'searchVin',
  summary: 'Decodes a VIN and, when it decodes, charges the quota.',
  request: { body: z.object({ vin: vinSchema }) },
  response: reportHeaderSchema,
  problems: ['quotaExceeded', 'vinNotDecoded', 'catalogUnavailable'],
});

const listRecentSearches = defineRoute({
  method: 'get',
  path: '/searches',
  operationId: 'listRecentSearches',
  summary: 'Returns the 20 most recently searched VINs, newest first.',
  request: {},
  response: z.object({ searches: z.array(recentSearchSchema) }),
});

const hideRecentSearch = defineRoute({
  method: 'delete',
  path: '/searches/{vin}',
  operationId: 'hideRecentSearch',
  summary: 'Hides a VIN from the recent searches. Quota and access do not change.',
  request: { params: vinParamsSchema },
  response: z.void(),
});

export const SEARCH_ROUTES = [searchVin, listRecentSearches, hideRecentSearch];
