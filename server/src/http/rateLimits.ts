import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ProblemError } from './problems.ts';

export interface RateLimits {
  /** Per client IP address. */
  requestsPerMinute: number;
  /** Per client IP address, under `/auth`. */
  authRequestsPerMinute: number;
  /** Per client IP address, under `/photos`. Not counted in `requestsPerMinute`. */
  photoRequestsPerMinute: number;
  /** Per recipient, within the lifetime of a sign-in link. */
  emailsPerAddress: number;
}

/** A report is over a dozen requests, and a mobile carrier puts many phones behind one address. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinute: 1200,
  authRequestsPerMinute: 20,
  photoRequestsPerMinute: 1200,
  emailsPerAddress: 5,
};

export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ProblemError('rateLimited')),
  });
}
