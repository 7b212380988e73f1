import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { createUserData, SAVED_VIN } from '../support/createUserData.ts';
import { runCli } from '../support/runCli.ts';
import { startTestServer } from '../support/startTestServer.ts';

async function createSupportFixture() {
  const server = await startTestServer();
  const client = server.createSignedInClient({ email: 'dana@example.com' });
  const runCommand = (...cliArguments: string[]) =>
    runCli(dirname(server.appDatabase.$client.name), ...cliArguments);
  return { server, client, runCommand };
}

test('show-user finds a user by an address in any case', async () => {
  const { client, runCommand } = await createSupportFixture();

  expect(JSON.parse(runCommand('show-user', 'Dana@Example.com').stdout).id).toBe(client.userId);
});

test('set-free-limit changes the quota that the API reports', async () => {
  const { client, runCommand } = await createSupportFixture();

  runCommand('set-free-limit', client.userId, '10');

  expect((await client.get('/profile')).body.freeSearchLimit).toBe(10);
});

test('grant-tier changes the tier that the API reports', async () => {
  const { client, runCommand } = await createSupportFixture();

  runCommand('grant-tier', client.email, 'tier2');

  expect((await client.get('/profile')).body.tier).toBe('tier2');
});

test('revoke-tier removes a grant', async () => {
  const { server, client, runCommand } = await createSupportFixture();
  server.services.entitlements.grantTier(client.userId, 'tier1', null);

  runCommand('revoke-tier', client.email);

  expect((await client.get('/profile')).body.tier).toBe('free');
});

test("export-user prints one user's rows without credentials", async () => {
  const { server, client, runCommand } = await createSupportFixture();
  await createUserData(client);
  await createUserData(server.createSignedInClient());

  const userData = JSON.parse(runCommand('export-user', client.email).stdout);

  expect(userData.searches).toMatchObject([{ user_id: client.userId, vin: SAVED_VIN }]);
  expect(Object.keys(userData.sessions[0])).toEqual(['user_id', 'created_at', 'expires_at']);
});

test('delete-user deletes the user', async () => {
  const { server, client, runCommand } = await createSupportFixture();

  runCommand('delete-user', client.email, '--yes');

  expect(server.services.users.findUserById(client.userId)).toBeUndefined();
});

test('delete-user refuses an address that two users have', async () => {
  const { server, client, runCommand } = await createSupportFixture();
  server.services.users.createUser({ provider: 'google', subject: 'other' }, client.email);

  const { stderr } = runCommand('delete-user', client.email, '--yes');

  expect(stderr).toContain('2 users have the email');
  expect(server.services.users.listUsersByEmail(client.email)).toHaveLength(2);
});

test('exits with an error for an unknown user', async () => {
  const { runCommand } = await createSupportFixture();

  expect(runCommand('show-user', 'lee@example.com')).toMatchObject({
    status: 1,
    stderr: 'error: no user has the id or email lee@example.com\n',
  });
});
