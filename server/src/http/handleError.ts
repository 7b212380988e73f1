import type { NextFunction, Request, Response } from 'express';
import { ProblemError } from './problems.ts';

/** Answers any error as problem details, without exposing an unexpected error's message. */
export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }

  const problemError = convertToProblemError(error);
  const { problem } = problemError;
  // pino-http adds `response.err` to the request's log line.
  if (problem.status >= 500) response.err = problemError;
  if (problem.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  response.status(problem.status).type('application/problem+json').json(problem);
}

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express throws a URIError for a path parameter with malformed percent-encoding.
  if (error instanceof URIError) return new ProblemError('invalidRequest');
  // The body parser sets `expose` on the errors that the client caused.
  if (error instanceof Error && 'expose' in error && error.expose) {
    const isTooLarge = 'status' in error && error.status === 413;
    return new ProblemError(isTooLarge ? 'payloadTooLarge' : 'invalidRequest');
  }
  return new ProblemError('internalError', { cause: error });
}
