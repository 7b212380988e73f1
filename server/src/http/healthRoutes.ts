import { z } from 'zod';
import { sourceStatusSchema } from '../operations/sourceStatus.ts';
import { definePublicRoute } from './defineRoute.ts';

const getHealth = definePublicRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: "Reports that the server accepts requests, with each source's row count and age.",
  request: {},
  response: z.object({ status: z.literal('ok'), sources: z.array(sourceStatusSchema) }),
  handle: (_request, { listSourceStatuses }) => ({
    status: 'ok' as const,
    sources: listSourceStatuses(),
  }),
});

export const HEALTH_ROUTES = [getHealth];
