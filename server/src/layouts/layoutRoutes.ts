import { defineRoute } from '../http/defineRoute.ts';
import { moduleLayoutSchema } from './layoutSchema.ts';

const getLayout = defineRoute({
  method: 'get',
  path: '/layout',
  operationId: 'getLayout',
  summary: "Returns the user's module layout. Empty lists mean the app's default.",
  request: {},
  response: moduleLayoutSchema,
  handle: ({ user }, { layouts }) => layouts.getLayout(user.id),
});

const replaceLayout = defineRoute({
  method: 'put',
  path: '/layout',
  operationId: 'replaceLayout',
  summary: "Replaces the user's module layout.",
  request: { body: moduleLayoutSchema },
  response: moduleLayoutSchema,
  handle: ({ user, body }, { layouts }) => {
    layouts.setLayout(user.id, body);
    return body;
  },
});

export const LAYOUT_ROUTES = [getLayout, replaceLayout];
