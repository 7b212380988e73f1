import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../http/defineRoute.ts';
import { emailSchema, magicLinkCredentialsSchema, sessionSchema } from './authSchemas.ts';

const sendMagicLink = definePublicRoute({
  method: 'post',
  path: '/auth/magic',
  operationId: 'sendMagicLink',
  summary: 'Emails a sign-in link and code, whether or not the account exists.',
  request: { body: z.object({ email: emailSchema }) },
  response: z.void(),
  problems: ['mailUnavailable'],
  handle: ({ body }, { signIn }) => signIn.sendMagicLink(body.email),
});

const verifyMagicLink = definePublicRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifyMagicLink',
  summary: 'Exchanges a link token, or an address and its code, for a session.',
  request: { body: magicLinkCredentialsSchema },
  response: sessionSchema,
  problems: ['linkExpired', 'codeIncorrect', 'tooManyAttempts'],
  handle: ({ body }, { signIn }) => signIn.verifyMagicLink(body),
});

const signOut = defineRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revokes the session of this request.',
  request: {},
  response: z.void(),
  handle: ({ sessionToken }, { sessions }) => sessions.revokeSession(sessionToken),
});

export const AUTH_ROUTES = [sendMagicLink, verifyMagicLink, signOut];
