import { expect, onTestFinished, test } from 'vitest';
import { startLocalIssuer } from '../../dev/identity/startLocalIssuer.ts';
import { seedGovernmentData } from '../../dev/samples/government/seedGovernmentData.ts';
import { SAMPLE_VINS } from '../../dev/samples/sampleVehicles.ts';
import { createVinDecoder } from '../../src/decoder/createVinDecoder.ts';
import { startBillingServer } from '../billing/startBillingServer.ts';
import { buildVehicle } from '../support/buildVehicle.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';
import { openTestCatalog } from '../support/importFiles.ts';
import type { TestServer } from '../support/startTestServer.ts';
import { insertEntitlement } from '../support/userRows.ts';
import { importVpicDump } from '../support/vpicDump.ts';
import { API_OPERATIONS, generateRequests, type Operation } from './generateRequests.ts';

const REQUEST_COUNT_WITH_BODY = 100;
const REQUEST_COUNT_WITHOUT_BODY = 25;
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

/** Decodes the sample VINs as a 2003 Accord, and passes every other VIN to the real decoder. */
async function createDecoder() {
  const catalog = openTestCatalog();
  await importVpicDump(catalog);
  const { decodeVin } = createVinDecoder(catalog);
  const sampleVins: string[] = Object.values(SAMPLE_VINS);
  return {
    decodeVin: (vin: string) => (sampleVins.includes(vin) ? buildVehicle({ vin }) : decodeVin(vin)),
  };
}

/** Every section has data, so that a request with a malformed value reaches its reader. */
async function startSeededServer() {
  const { catalog, clock, importRecords } = createFeedFixture();
  await seedGovernmentData(catalog);
  const records = Object.values(SAMPLE_VINS).map(VIN => ({ VIN, Color: 'Red' }));
  await importRecords(records, { defaultZip: '30301' });
  const issuer = await startLocalIssuer(clock);
  onTestFinished(issuer.close);
  return startBillingServer({ catalog, decoder: await createDecoder(), identity: issuer.settings });
}

function createSubscriber(server: TestServer) {
  const client = server.createSignedInClient();
  insertEntitlement(server, client.userId);
  return client;
}

// One test, because seeding a server takes longer than an operation's requests.
test('every route answers malformed requests without a server error', async () => {
  const server = await startSeededServer();
  let client = createSubscriber(server);

  for (const [seed, operation] of [...API_OPERATIONS, ...PAGE_OPERATIONS].entries()) {
    const requestCount = operation.requestBody
      ? REQUEST_COUNT_WITH_BODY
      : REQUEST_COUNT_WITHOUT_BODY;
    for (const request of generateRequests(operation, requestCount, seed)) {
      // Sign-out and account deletion end the session.
      if (!server.services.sessions.findSessionUser(client.sessionToken)) {
        client = createSubscriber(server);
      }

      const response = await client[operation.method](request.url)
        .set(request.headers)
        .send(request.body);

      expect.soft(response.status, JSON.stringify([operation.method, request])).toBeLessThan(500);
    }
  }
});
