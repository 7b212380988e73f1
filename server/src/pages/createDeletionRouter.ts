import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { emailSchema } from '../auth/authSchemas.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createRateLimiter } from '../http/rateLimits.ts';
import { sendPage } from '../http/sendPage.ts';
import type { Services } from '../services.ts';
import {
  DELETED_PAGE,
  LINK_EXPIRED_PAGE,
  renderConfirmationPage,
  renderEmailSentPage,
  renderRequestPage,
} from './deletionPages.ts';

const fieldSchema = z.string().catch('');

/** Serves the web form under `/delete-account`, which Google Play requires. */
export function createDeletionRouter(
  { logger, operator, rateLimits }: AppDependencies,
  { deleteAccount, deletionLinks }: Services,
): Router {
  const router = Router();
  router.use(createRateLimiter(rateLimits.authRequestsPerMinute), urlencoded());

  router.get('/', (_request, response) => sendPage(response, renderRequestPage()));

  router.post('/', (request, response) => {
    const text = fieldSchema.parse(request.body?.email);
    const email = emailSchema.safeParse(text).data;
    if (!email) return sendPage(response.status(400), renderRequestPage(text));

    // Sent first, so that neither the reply nor its latency reveals whether the account exists.
    sendPage(response, renderEmailSentPage(email, operator));
    deletionLinks
      .sendLinks(email)
      .catch((err: unknown) => logger.error({ err }, 'Deletion email failed'));
  });

  // Mail scanners open links, so only the POST deletes.
  router.get('/confirm', (request, response) => {
    const token = fieldSchema.parse(request.query.token);
    if (!deletionLinks.findUserId(token)) return sendPage(response.status(400), LINK_EXPIRED_PAGE);
    sendPage(response, renderConfirmationPage(token));
  });

  router.post('/confirm', async (request, response) => {
    const userId = deletionLinks.findUserId(fieldSchema.parse(request.body?.token));
    if (!userId) return sendPage(response.status(400), LINK_EXPIRED_PAGE);
    await deleteAccount(userId);
    sendPage(response, DELETED_PAGE);
  });

  return router;
}
