import type { NextFunction, Request, Response } from 'express';
import { ProblemError } from './problems.ts';

/** Express reads `X-Forwarded-Proto` only from a trusted proxy, so no client can forge `secure`. */
export function requireTls(request: Request, _response: Response, next: NextFunction): void {
  next(request.secure ? undefined : new ProblemError('tlsRequired'));
}
