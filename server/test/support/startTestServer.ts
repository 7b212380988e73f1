import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createDevDependencies } from '../../dev/createDevDependencies.ts';
import { startMailbox } from '../../dev/mailbox.ts';
import { createApp } from '../../src/app.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { runImport } from '../../src/imports/runImport.ts';
import { createLogger } from '../../src/logger.ts';
import { createServices } from '../../src/services.ts';
import { buildVehicle } from './buildVehicle.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';

export const START_TIME = '2026-06-01T12:00:00.000Z';

/** The test decoder returns a 2003 Honda Accord for every VIN but this one. */
export const UNDECODABLE_VIN = 'ZZZZZZZZZZZZZZZZ1';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type SignedInClient = ReturnType<TestServer['createSignedInClient']>;

/** Starts the API on empty databases with a stopped clock, until the current test finishes. */
export async function startTestServer(overrides: Partial<AppDependencies> = {}) {
  let currentTimeMs = Date.parse(START_TIME);
  const logLines: string[] = [];
  const mailbox = await startMailbox();
  const dependencies: AppDependencies = {
    ...createDevDependencies({
      dataDirectory: createTemporaryDirectory(),
      publicUrl: 'https://lotlight.test',
      mailer: mailbox.mailer,
    }),
    clock: () => new Date(currentTimeMs),
    decoder: { decodeVin: vin => (vin === UNDECODABLE_VIN ? null : buildVehicle({ vin })) },
    logger: createLogger('info', { write: line => logLines.push(line) }),
    ...overrides,
  };
  await runImport(dependencies.catalog, {
    source: { key: 'vpic', label: 'NHTSA vPIC', isSample: false },
    importedAt: new Date(START_TIME),
    writeRows: () => ({ rowCount: 1 }),
  });

  const services = createServices(dependencies);
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(async () => {
    await Promise.all([once(httpServer.close(), 'close'), mailbox.close()]);
    dependencies.appDatabase.$client.close();
    dependencies.catalog.$client.close();
  });

  function createSignedInClient({
    email = `${randomUUID()}@example.com`,
    zip = '30301',
    freeSearchesUsed = 0,
  } = {}) {
    const user = services.users.createUser({ provider: 'email', subject: email }, email);
    services.users.updateUser(user.id, { zip, freeSearchesUsed });
    const sessionToken = services.sessions.createSession(user.id);
    const agent = supertest.agent(httpServer).auth(sessionToken, { type: 'bearer' });
    return Object.assign(agent, { userId: user.id, email, sessionToken });
  }

  function advanceClock(duration: Duration) {
    currentTimeMs += milliseconds(duration);
  }

  const anonymousClient = supertest(httpServer);
  return {
    ...dependencies,
    services,
    mailbox,
    logLines,
    anonymousClient,
    createSignedInClient,
    advanceClock,
  };
}
