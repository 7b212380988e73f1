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
  handle: ({ user, body }, { reportHeaders, searches }) => {
    // The header is built first, so that a search that fails for any reason is not charged.
    const header = reportHeaders.getHeader(user.id, body.vin);
    searches.recordSearch(user, header.vehicle);
    return header;
  },
});

const listRecentSearches = defineRoute({
  method: 'get',
  path: '/searches',
  operationId: 'listRecentSearches',
  summary: 'Returns the 20 most recently searched VINs, newest first.',
  request: {},
  response: z.object({ searches: z.array(recentSearchSchema) }),
  handle: ({ user }, { searches }) => ({ searches: searches.listRecentSearches(user.id) }),
});

const hideRecentSearch = defineRoute({
  method: 'delete',
  path: '/searches',
  operationId: 'hideRecentSearch',
  summary: 'Hides a VIN from the recent searches. Quota and access do not change.',
  request: { query: vinParamsSchema },
  response: z.void(),
  handle: ({ user, query }, { searchHistory }) => searchHistory.hideSearch(user.id, query.vin),
});

export const SEARCH_ROUTES = [searchVin, listRecentSearches, hideRecentSearch];
