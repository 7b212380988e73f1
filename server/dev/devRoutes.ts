import { z } from 'zod';
import type { User, UserStore } from '../src/accounts/userStore.ts';
import { emailSchema } from '../src/auth/authSchemas.ts';
import type { Database } from '../src/database/openDatabase.ts';
import { definePublicRoute, type Route } from '../src/http/defineRoute.ts';
import { ProblemError } from '../src/http/problems.ts';
import { createSourceRegistry } from '../src/imports/sourceRegistry.ts';
import { SECTIONS } from '../src/reports/sections.ts';
import type { Mailbox } from './mailbox.ts';
import { SAMPLE_VEHICLES } from './samples/sampleVehicles.ts';
import type { SectionFaults } from './sectionFaults.ts';

const SECTION_NAMES = SECTIONS.map(section => section.name);

const emailSummarySchema = z.object({
  to: z.string(),
  link: z.string().nullable(),
  code: z.string().nullable(),
});

function requireUserByEmail(users: UserStore, email: string): User {
  const user = users.findUserByIdentity({ provider: 'email', subject: email });
  if (!user) throw new ProblemError('notFound', { detail: `No user has the email ${email}.` });
  return user;
}

export function defineMailRoute(mailbox: Mailbox): Route {
  return definePublicRoute({
    method: 'get',
    path: '/dev/mail',
    operationId: 'getLatestEmail',
    summary: 'Returns the link and code of the latest email to `to`, or to anyone.',
    request: { query: z.object({ to: emailSchema.optional() }) },
    response: emailSummarySchema,
    handle: ({ query }) => {
      const email = mailbox.findLatestEmail(query.to);
      if (!email) throw new ProblemError('notFound', { detail: 'The mailbox has no such email.' });
      return emailSummarySchema.parse(email);
    },
  });
}

export function defineStatusRoute(catalog: Database, mailbox: Mailbox): Route {
  const registry = createSourceRegistry(catalog);
  return definePublicRoute({
    method: 'get',
    path: '/dev/status',
    operationId: 'getDevStatus',
    summary: 'Returns the sample vehicles, catalog sources, section names and latest email.',
    request: {},
    response: z.object({
      sampleVehicles: z.array(z.object({ vin: z.string(), name: z.string() })),
      sources: z.array(
        z.object({ name: z.string(), label: z.string(), isSample: z.boolean(), rowCount: z.int() }),
      ),
      sectionNames: z.array(z.string()),
      latestEmail: emailSummarySchema.nullable(),
    }),
    handle: () => ({
      sampleVehicles: SAMPLE_VEHICLES.map(({ vin, name }) => ({ vin, name })),
      sources: registry
        .listSources()
        .map(({ key, label, isSample, rowCount }) => ({ name: key, label, isSample, rowCount })),
      sectionNames: SECTION_NAMES,
      latestEmail: emailSummarySchema.nullable().parse(mailbox.findLatestEmail() ?? null),
    }),
  });
}

export const QUOTA_ROUTE = definePublicRoute({
  method: 'post',
  path: '/dev/quota',
  operationId: 'setQuota',
  summary: "Sets a user's count of used free searches.",
  request: { body: z.object({ email: emailSchema, freeSearchesUsed: z.int().min(0) }) },
  response: z.void(),
  handle: ({ body: { email, freeSearchesUsed } }, { users }) => {
    users.updateUser(requireUserByEmail(users, email).id, { freeSearchesUsed });
  },
});

export function defineFaultRoute(faults: SectionFaults): Route {
  return definePublicRoute({
    method: 'put',
    path: '/dev/faults',
    operationId: 'setFault',
    summary: "Replaces a user's section fault.",
    request: {
      body: z.object({
        email: emailSchema,
        section: z.enum(SECTION_NAMES).nullable(),
        mode: z.enum(['none', 'failing', 'slow']),
      }),
    },
    response: z.void(),
    handle: ({ body: { email, ...fault } }, { users }) => {
      faults.set(requireUserByEmail(users, email).id, fault);
    },
  });
}
