import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startLocalIssuer } from '../../dev/identity/startLocalIssuer.ts';
import { seedCatalog } from '../../dev/samples/seedCatalog.ts';
import { startBillingServer } from '../billing/startBillingServer.ts';
import { openDataDirectory } from '../support/createDataDirectory.ts';
import { insertEntitlement } from '../support/userRows.ts';
import { API_OPERATIONS, generateRequests, type Operation } from './generateRequests.ts';

const REQUESTS_PER_OPERATION = 100;
const TEXT_SCHEMA = { type: 'string' };
const FORM_SCHEMA = { properties: { email: TEXT_SCHEMA, token: TEXT_SCHEMA } };

/** openapi.json describes only the JSON API. */
const PAGE_OPERATIONS: Operation[] = [
  ...[
    '/privacy',
    '/terms',
    '/auth/open',
    '/delete-account',
    '/delete-account/confirm',
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
  ].map<Operation>(path => ({
    method: 'get',
    path,
    parameters: [{ name: 'token', in: 'query', schema: TEXT_SCHEMA }],
  })),
  ...['/delete-account', '/delete-account/confirm', '/auth/apple/callback'].map<Operation>(
    path => ({
      method: 'post',
      path,
      requestBody: { content: { 'application/x-www-form-urlencoded': { schema: FORM_SCHEMA } } },
    }),
  ),
];

let dataDirectory: string;

beforeAll(async () => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'lotlight-'));
  await seedCatalog(dataDirectory);
  return () => rmSync(dataDirectory, { recursive: true });
}, 300_000);

test.each([...API_OPERATIONS, ...PAGE_OPERATIONS])(
  '$method $path answers malformed requests without a server error',
  async operation => {
    const dependencies = openDataDirectory(dataDirectory);
    const issuer = await startLocalIssuer(dependencies.clock);
    onTestFinished(issuer.close);
    const server = await startBillingServer({ ...dependencies, identity: issuer.settings });

    for (const request of generateRequests(operation, REQUESTS_PER_OPERATION)) {
      // Each request has its own user, because some operations end the session.
      const client = server.createSignedInClient();
      insertEntitlement(server, client.userId);

      const response = await client[operation.method](request.url)
        .set(request.headers)
        .send(request.body);

      expect(response.status, JSON.stringify(request)).toBeLessThan(500);
    }
  },
);
