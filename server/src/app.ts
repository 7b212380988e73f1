import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAppLinksRouter } from './auth/createAppLinksRouter.ts';
import type { AppDependencies } from './dependencies.ts';
import { createRequestLogger } from './http/createRequestLogger.ts';
import { createRouter } from './http/createRouter.ts';
import { MIN_COMPRESSED_BYTES } from './http/EncodedJson.ts';
import { handleError } from './http/handleError.ts';
import { ProblemError } from './http/problems.ts';
import { createRateLimiter } from './http/rateLimits.ts';
import { requireTls } from './http/requireTls.ts';
import { createPhotoHandler } from './market/photos/photoRoute.ts';
import { createDeletionRouter } from './pages/createDeletionRouter.ts';
import { createLegalRouter } from './pages/createLegalRouter.ts';
import { ROUTES } from './routes.ts';
import { createServices } from './services.ts';

const MAX_BODY_SIZE = '100kb';

export function createApp(dependencies: AppDependencies): Express {
  const { helmetOptions, logger, rateLimits, trustedProxies } = dependencies;
  const services = createServices(dependencies);

  const app = express();
  app.set('trust proxy', trustedProxies);
  // API responses are `no-store`, so no client would send an ETag back.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet(helmetOptions));
  if (trustedProxies.length > 0) app.use(requireTls);
  // Registered before the general limit, so that scrolling through photos cannot exhaust it.
  app.get(
    '/photos/:photoId',
    createRateLimiter(rateLimits.photoRequestsPerMinute),
    createPhotoHandler(dependencies),
  );
  app.use(createRateLimiter(rateLimits.requestsPerMinute));
  app.use('/auth', createRateLimiter(rateLimits.authRequestsPerMinute));
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));

  app.use(createRouter(ROUTES, services));
  app.use(createAppLinksRouter(dependencies.identity));
  app.use('/delete-account', createDeletionRouter(dependencies, services));
  app.use(createLegalRouter(dependencies.operator));

  app.use((_request, _response, next) => next(new ProblemError('notFound')));
  app.use(handleError);
  return app;
}
