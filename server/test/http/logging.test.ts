import { expect, test } from 'vitest';
import { generateToken } from '../../src/auth/secrets.ts';
import { EMAIL, requestMagicLink, verifyCredentials } from '../auth/magicLinkRequests.ts';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';

test('logs route patterns but no token, email or VIN', async () => {
  const server = await startTestServer();
  const client = server.createSignedInClient({ email: EMAIL });

  const { token } = await requestMagicLink(server);
  await server.anonymousClient.get('/auth/open').query({ token });
  await verifyCredentials(server, { token });
  await client.post('/search').send({ vin: ACCORD_VIN });
  await client.get(`/report/${ACCORD_VIN}`);
  await client.get(`/report/${ACCORD_VIN}/unknown`);
  await client.post('/search').type('json').send(`{"vin": ${ACCORD_VIN}`);

  const log = server.logLines.join('');
  expect(server.logLines).toHaveLength(7);
  expect(log).toContain('"route":"/report/:vin"');
  for (const privateValue of [token, client.sessionToken, EMAIL, ACCORD_VIN]) {
    expect(log).not.toContain(privateValue);
  }
});

test("redacts tokens, emails and VINs in a library's error", async () => {
  const smtpError = Object.assign(new Error(`550 <${EMAIL}> ${ACCORD_VIN} ${generateToken()}`), {
    rejected: [EMAIL],
  });
  const server = await startTestServer({ mailer: { sendEmail: () => Promise.reject(smtpError) } });

  await server.anonymousClient.post('/auth/magic').send({ email: EMAIL });

  expect(server.logLines.join('')).toContain('550 <[email]> [vin] [token]');
  expect(server.logLines.join('')).not.toContain(EMAIL);
});
