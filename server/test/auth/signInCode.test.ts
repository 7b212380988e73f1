import { expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/startTestServer.ts';
import { EMAIL, requestMagicLink, verifyCredentials } from './magicLinkRequests.ts';

/** Requests a sign-in email, then submits `attemptCount` incorrect codes. */
async function failAttempts(server: TestServer, attemptCount: number) {
  const magicLink = await requestMagicLink(server);
  const incorrectCode = magicLink.code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const response = await verifyCredentials(server, { email: EMAIL, code: incorrectCode });
    expect(response.body.code).toBe('codeIncorrect');
  }
  return magicLink;
}

test('accepts a code typed with a space', async () => {
  const server = await startTestServer();
  const { code } = await requestMagicLink(server);

  const response = await verifyCredentials(server, {
    email: EMAIL,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(response.body.profile.email).toBe(EMAIL);
});

test("refuses one address's code for another address", async () => {
  const server = await startTestServer();
  const { code } = await requestMagicLink(server);

  const response = await verifyCredentials(server, { email: 'lee@example.com', code });

  expect(response.status).toBe(400);
});

test('accepts the correct code after 4 incorrect ones', async () => {
  const server = await startTestServer();
  const { code } = await failAttempts(server, 4);

  expect((await verifyCredentials(server, { email: EMAIL, code })).status).toBe(200);
});

test('refuses the correct code after 5 incorrect ones', async () => {
  const server = await startTestServer();
  const { code } = await failAttempts(server, 5);

  const response = await verifyCredentials(server, { email: EMAIL, code });

  expect(response.body).toMatchObject({ status: 429, code: 'tooManyAttempts' });
});

test.each([
  { hours: 23, expectedStatus: 429 },
  { hours: 24, expectedStatus: 200 },
])(
  'returns $expectedStatus for a new code $hours hours after 10 incorrect ones',
  async ({ hours, expectedStatus }) => {
    const server = await startTestServer();
    await failAttempts(server, 5);
    await failAttempts(server, 5);
    server.advanceClock({ hours });
    const { code } = await requestMagicLink(server);

    const response = await verifyCredentials(server, { email: EMAIL, code });

    expect(response.status).toBe(expectedStatus);
  },
);

test('accepts the link while codes are refused', async () => {
  const server = await startTestServer();
  const { token } = await failAttempts(server, 5);

  expect((await verifyCredentials(server, { token })).status).toBe(200);
});
