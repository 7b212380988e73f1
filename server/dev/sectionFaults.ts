import { Router } from 'express';
import type { SessionStore } from '../src/auth/sessionStore.ts';
import { authenticateRequest } from '../src/http/authenticateRequest.ts';
import { ProblemError } from '../src/http/problems.ts';

/** Longer than the app's 15 s request timeout. */
const SLOW_DELAY_MS = 20_000;

export interface SectionFault {
  /** Null applies `mode` to every section. */
  section: string | null;
  mode: 'none' | 'failing' | 'slow';
}

/** One fault per user id, so that parallel tests do not affect each other. */
export type SectionFaults = Map<string, SectionFault>;

/** Returns a router that fails or delays section requests before they reach the API. */
export function createFaultRouter(faults: SectionFaults, sessions: SessionStore): Router {
  return Router().get('/report/:vin/:section', (request, _response, next) => {
    const fault = faults.get(authenticateRequest(request, sessions).user.id);
    const matchesSection = fault?.section === null || fault?.section === request.params.section;
    const mode = matchesSection ? fault.mode : 'none';

    if (mode === 'failing') next(new ProblemError('sectionFailed'));
    else if (mode === 'slow') setTimeout(next, SLOW_DELAY_MS);
    else next();
  });
}
