import { Router } from 'express';
import type { Services } from '../services.ts';
import type { Route } from './defineRoute.ts';
import { EncodedJson } from './EncodedJson.ts';

export function createRouter(routes: readonly Route[], services: Services): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      // Keeps account data out of the phone's HTTP cache, which sign-out does not erase.
      response.setHeader('Cache-Control', 'no-store');
      const body = await route.handleRequest(request, services);
      if (body === undefined) response.status(204).end();
      else if (body instanceof EncodedJson) body.sendResponse(request, response);
      else response.json(body);
    });
  }
  return router;
}
