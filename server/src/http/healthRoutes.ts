import { z } from 'zod';
import { definePublicRoute } from './defineRoute.ts';

const getHealth = definePublicRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Reports that the server accepts requests.',
  request: {},
  response: z.object({ status: z.literal('ok') }),
  handle: () => ({ status: 'ok' as const }),
});

export const HEALTH_ROUTES = [getHealth];
