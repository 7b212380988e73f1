import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { PROVIDER_TIMEOUT_MS } from '../../src/auth/providers/identitySettings.ts';
import { DEFAULT_STORE_TIMEOUT_MS } from '../../src/billing/billingService.ts';
import { createGooglePlayClient } from '../../src/billing/googlePlayClient.ts';
import { getSystemTime } from '../../src/clock.ts';
import { createSmtpMailer, SEND_TIMEOUT_MS } from '../../src/mail/mailer.ts';
import {
  createPhotoFetcher,
  PHOTO_TIMEOUT_MS,
} from '../../src/market/photos/createPhotoFetcher.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { createFeedFixture } from '../support/createFeedFixture.ts';
import { startIdentityServer } from '../support/startIdentityServer.ts';
import { type SignedInClient, startTestServer } from '../support/startTestServer.ts';

const APP_TIMEOUT_MS = 15_000;
const INJECTED_TIMEOUT_MS = 2000;

const PROVIDER_REQUESTS = [
  {
    provider: 'the SMTP server',
    expectedCode: 'mailUnavailable',
    sendRequest: async (client: SignedInClient) =>
      client.post('/auth/magic').send({ email: client.email }),
  },
  {
    provider: 'the JWKS host',
    expectedCode: 'providerUnavailable',
    async sendRequest(client: SignedInClient) {
      const credentials = await (await startIdentityServer()).issueCredentials('google');
      return client.post('/auth/google').send(credentials);
    },
  },
  {
    provider: 'the store API',
    expectedCode: 'storeUnavailable',
    sendRequest: async (client: SignedInClient) =>
      client.post('/entitlements/verify').send({ store: 'googlePlay', receipt: 'token' }),
  },
  {
    provider: 'the photo host',
    expectedCode: 'photoUnavailable',
    async sendRequest(client: SignedInClient) {
      const { body } = await client.post('/search').send({ vin: ACCORD_VIN });
      return client.get(`/photos/${body.photoId}?width=320`);
    },
  },
];

/** Starts the API with one loopback listener as every provider. */
async function startWithFaultyProvider(handleConnection: (socket: Socket) => void) {
  const listener = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => {
    listener.close();
  });
  const { address: host, port } = listener.address() as AddressInfo;
  const url = `http://${host}:${port}`;
  const { catalog, importRecords } = createFeedFixture();
  await importRecords([{ Photos: `${url}/photo.jpg` }]);
  const push = { audience: url, serviceAccountEmail: 'push@lotlight.test', jwksUrl: url };
  const playSettings = { apiUrl: url, getAccessToken: async () => 'token', push };
  const smtpSettings = { host, port, from: 'a@lotlight.test', requireTLS: false };

  const server = await startTestServer({
    catalog,
    fetchPhoto: createPhotoFetcher({ allowedAddresses: [host], timeoutMs: INJECTED_TIMEOUT_MS }),
    identity: { google: { jwksUrl: url, clientIds: ['client'] } },
    mailer: createSmtpMailer(smtpSettings, INJECTED_TIMEOUT_MS),
    storeClients: { googlePlay: createGooglePlayClient(playSettings, getSystemTime) },
    storeTimeoutMs: INJECTED_TIMEOUT_MS,
  });
  return { listener, client: server.createSignedInClient() };
}

test.each(PROVIDER_REQUESTS)(
  'returns $expectedCode when $provider is down',
  async ({ expectedCode, sendRequest }) => {
    const { client } = await startWithFaultyProvider(socket => socket.resetAndDestroy());

    expect((await sendRequest(client)).body.code).toBe(expectedCode);
  },
);

test.each(PROVIDER_REQUESTS)(
  'fails only the dependent request while $provider hangs',
  async ({ expectedCode, sendRequest }) => {
    const { client, listener } = await startWithFaultyProvider(socket => socket.unref());
    const pendingResponse = sendRequest(client);
    await once(listener, 'connection');

    const searchResponse = await client.post('/search').send({ vin: ACCORD_VIN });

    expect(searchResponse.status).toBe(200);
    expect((await pendingResponse).body.code).toBe(expectedCode);
  },
);

test.each([
  ['an email', SEND_TIMEOUT_MS],
  ['the two requests of an Apple sign-in', 2 * PROVIDER_TIMEOUT_MS],
  ['a store request', DEFAULT_STORE_TIMEOUT_MS],
  ['a photo download', PHOTO_TIMEOUT_MS],
])('the timeout of %s is under 15 s', (_name, timeoutMs) => {
  expect(timeoutMs).toBeLessThan(APP_TIMEOUT_MS);
});
