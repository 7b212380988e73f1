import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../http/defineRoute.ts';
import {
  appleCredentialsSchema,
  emailSchema,
  googleCredentialsSchema,
  magicLinkCredentialsSchema,
  sessionSchema,
} from './authSchemas.ts';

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

const signInWithGoogle = definePublicRoute({
  method: 'post',
  path: '/auth/google',
  operationId: 'signInWithGoogle',
  summary: 'Exchanges a Google identity token for a session.',
  request: { body: googleCredentialsSchema },
  response: sessionSchema,
  problems: ['identityRejected', 'providerDisabled', 'providerUnavailable'],
  handle: ({ body }, { providerSignIn }) => providerSignIn.signInWithGoogle(body),
});

const signInWithApple = definePublicRoute({
  method: 'post',
  path: '/auth/apple',
  operationId: 'signInWithApple',
  summary: 'Exchanges an Apple identity token and authorization code for a session.',
  request: { body: appleCredentialsSchema },
  response: sessionSchema,
  problems: ['identityRejected', 'providerDisabled', 'providerUnavailable'],
  handle: ({ body }, { providerSignIn }) => providerSignIn.signInWithApple(body),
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

export const AUTH_ROUTES = [
  sendMagicLink,
  verifyMagicLink,
  signInWithGoogle,
  signInWithApple,
  signOut,
];
