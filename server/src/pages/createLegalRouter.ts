import { Router } from 'express';
import { sendPage } from '../http/sendPage.ts';
import type { Operator } from './operator.ts';
import { renderPrivacyPage } from './renderPrivacyPage.ts';
import { renderTermsPage } from './renderTermsPage.ts';

export function createLegalRouter(operator: Operator): Router {
  return Router()
    .get('/privacy', (_request, response) => sendPage(response, renderPrivacyPage(operator)))
    .get('/terms', (_request, response) => sendPage(response, renderTermsPage(operator)));
}
