import type { ProblemCode } from './generated/schema';

/** The server's problem code, or the reason why no problem details arrived. */
export type ApiErrorCode = ProblemCode | 'offline' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null without a response. */
    readonly status: number | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
