import type { Request } from 'express';
import type { User } from '../accounts/userStore.ts';
import type { SessionStore } from '../auth/sessionStore.ts';
import { ProblemError } from './problems.ts';

export interface Authentication {
  user: User;
  sessionToken: string;
}

/** Returns the user of the request's bearer token, or throws `unauthenticated`. */
export function authenticateRequest(request: Request, sessions: SessionStore): Authentication {
  const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const user = sessionToken && sessions.findSessionUser(sessionToken);
  if (!user) throw new ProblemError('unauthenticated');
  return { user, sessionToken };
}
