import cors from 'cors';
import express, { type Express, type Request } from 'express';
import { createApp } from '../src/app.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { createRouter } from '../src/http/createRouter.ts';
import { handleError } from '../src/http/handleError.ts';
import { createServices } from '../src/services.ts';
import { defineReceiptRoute, type LocalStores } from './billing/localStores.ts';
import { defineTierRoute } from './billing/tierRoute.ts';
import { defineFaultRoute, defineMailRoute, defineStatusRoute, QUOTA_ROUTE } from './devRoutes.ts';
import { defineIdentityRoute } from './identity/defineIdentityRoute.ts';
import type { LocalIssuer } from './identity/startLocalIssuer.ts';
import type { Mailbox } from './mailbox.ts';
import { defineRecallsRoute } from './recallsRoute.ts';
import { createFaultRouter, type SectionFaults } from './sectionFaults.ts';

/** Wraps the API with the `/dev` routes, fault injection and the browser preview's headers. */
export function createDevApp(
  dependencies: AppDependencies,
  mailbox: Mailbox,
  localStores: LocalStores,
  issuer: LocalIssuer,
): Express {
  const services = createServices(dependencies);
  const faults: SectionFaults = new Map();
  const devRoutes = [
    defineMailRoute(mailbox),
    defineIdentityRoute(issuer),
    defineStatusRoute(dependencies.catalog, mailbox),
    defineFaultRoute(faults),
    defineReceiptRoute(localStores),
    defineTierRoute(dependencies),
    defineRecallsRoute(dependencies.catalog),
    QUOTA_ROUTE,
  ];

  const app = express();
  app.use(
    cors<Request>((request, callback) => callback(null, { origin: isPreviewOrigin(request) })),
  );
  app.use('/dev', express.json());
  app.use(createRouter(devRoutes, services));
  app.use(createFaultRouter(faults, services.sessions));
  app.use(
    createApp({
      ...dependencies,
      storeClients: localStores.storeClients,
      helmetOptions: { crossOriginResourcePolicy: { policy: 'cross-origin' } },
    }),
  );
  app.use(handleError);
  return app;
}

/** The preview runs on another port of this machine. Other websites must not read the mailbox. */
function isPreviewOrigin({ headers, hostname }: Request): boolean {
  const originHostname = URL.parse(headers.origin ?? '')?.hostname ?? '';
  return ['localhost', '127.0.0.1', hostname].includes(originHostname);
}
