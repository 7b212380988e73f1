import { hash } from 'node:crypto';
import { z } from 'zod';
import {
  appleCredentialsSchema,
  emailSchema,
  googleCredentialsSchema,
} from '../../src/auth/authSchemas.ts';
import { definePublicRoute, type Route } from '../../src/http/defineRoute.ts';
import type { LocalIssuer } from './startLocalIssuer.ts';

export function defineIdentityRoute(issuer: LocalIssuer): Route {
  return definePublicRoute({
    method: 'post',
    path: '/dev/identity',
    operationId: 'issueCredentials',
    summary: "Returns the credentials that the provider's sign-in sheet would give the app.",
    request: { body: z.object({ provider: z.enum(['google', 'apple']), email: emailSchema }) },
    response: z.union([appleCredentialsSchema, googleCredentialsSchema]),
    handle: ({ body: { provider, email } }) => {
      const claims = { sub: hash('sha256', `${provider}:${email}`), email };
      return provider === 'apple'
        ? issuer.issueAppleCredentials(claims)
        : issuer.issueGoogleCredentials({ ...claims, hd: email.split('@')[1] });
    },
  });
}
