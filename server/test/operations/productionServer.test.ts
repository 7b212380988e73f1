import { execFileSync } from 'node:child_process';
import { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import supertest from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';
import { listBackups } from '../../src/operations/backups.ts';
import { createDataDirectory } from '../support/createDataDirectory.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';
import { writeTemporaryFile } from '../support/importFiles.ts';
import { startFileServer } from '../support/startFileServer.ts';
import {
  PRODUCTION_SETTINGS,
  PROXY_HEADERS,
  SERVER_DIRECTORY,
  startProcess,
  startServerProcess,
} from '../support/startServerProcess.ts';
import { COMET_VIN } from '../support/vpicDump.ts';

let mainPath: string;

beforeAll(() => {
  const directory = mkdtempSync(join(tmpdir(), 'lotlight-build-'));
  for (const name of ['node_modules', 'migrations', 'package.json']) {
    symlinkSync(new URL(name, SERVER_DIRECTORY), join(directory, name));
  }
  // `npm run typecheck` checks the types, which is most of the compile time.
  const compilerArguments = [
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(directory, 'dist'),
  ];
  execFileSync('node_modules/.bin/tsc', compilerArguments, { cwd: SERVER_DIRECTORY });
  mainPath = join(directory, 'dist/main.js');
  return () => rmSync(directory, { recursive: true });
}, 300_000);

function startBuild(settings: NodeJS.ProcessEnv = {}) {
  // A terminated sync leaves its downloads in TMPDIR.
  const directories = {
    DATA_DIRECTORY: createTemporaryDirectory(),
    TMPDIR: createTemporaryDirectory(),
  };
  return startServerProcess({ ...directories, ...settings }, [mainPath]);
}

function runBuild(settings: NodeJS.ProcessEnv) {
  const defaults = { ...PRODUCTION_SETTINGS, DATA_DIRECTORY: createTemporaryDirectory() };
  return startProcess([mainPath], { ...defaults, ...settings }).result;
}

async function createCertificate() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Lotlight test',
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  const settings = {
    TRUSTED_PROXIES: '',
    TLS_CERTIFICATE_PATH: writeTemporaryFile('certificate.pem', certificate.toString()),
    TLS_KEY_PATH: writeTemporaryFile('key.pem', key),
  };
  return { ca: certificate.toString(), settings };
}

function getRemainingCount(response: supertest.Response) {
  return Number(/remaining=(\d+)/.exec(response.headers.ratelimit ?? '')?.[1]);
}

describe('start-up', () => {
  test.each([
    ['OPERATOR_EMAIL', ''],
    ['TRUSTED_PROXIES', ''],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB'],
  ])('exits with an error that names %s when it is "%s"', async (name, value) => {
    expect(await runBuild({ [name]: value })).toMatchObject({
      exitCode: 1,
      output: expect.stringMatching(new RegExp(`^error: .*${name}`, 's')),
    });
  });

  test('names TLS_KEY_PATH when the key belongs to another certificate', async () => {
    const { settings } = await createCertificate();
    const { TLS_KEY_PATH } = (await createCertificate()).settings;

    expect((await runBuild({ ...settings, TLS_KEY_PATH })).output).toContain('TLS_KEY_PATH');
  });
});

test('with a certificate, the rate limit ignores X-Forwarded-For', async () => {
  const { ca, settings } = await createCertificate();
  const client = supertest.agent((await startBuild(settings)).url).ca(ca);
  await client.get('/health').set('X-Forwarded-For', '192.0.2.1').expect(200);

  const response = await client.get('/health').set('X-Forwarded-For', '192.0.2.2');

  expect(getRemainingCount(response)).toBe(1198);
});

describe('behind a proxy', () => {
  test.each([
    { name: 'another client', forwardedFor: '192.0.2.2', expected: 1199 },
    { name: 'a forged first address', forwardedFor: '192.0.2.2, 192.0.2.1', expected: 1198 },
  ])('$name has $expected requests left', async ({ forwardedFor, expected }) => {
    const client = supertest.agent((await startBuild()).url).set(PROXY_HEADERS);
    await client.get('/health').set('X-Forwarded-For', '192.0.2.1').expect(200);

    const response = await client.get('/health').set('X-Forwarded-For', forwardedFor);

    expect(getRemainingCount(response)).toBe(expected);
  });

  test.each([
    { name: 'that the proxy received without TLS', proxy: '127.0.0.1', protocol: 'http' },
    { name: 'from an address that is not the proxy', proxy: '192.0.2.9', protocol: 'https' },
  ])('refuses a request $name', async ({ proxy, protocol }) => {
    const { url } = await startBuild({ TRUSTED_PROXIES: proxy });

    const response = await supertest(url).get('/health').set('X-Forwarded-Proto', protocol);

    expect(response.body).toMatchObject({ status: 403, code: 'tlsRequired' });
  });
});

test('SIGTERM finishes a request in flight, then exits with 0', async () => {
  const { dataDirectory, sessionToken } = await createDataDirectory();
  const server = await startBuild({ DATA_DIRECTORY: dataDirectory });
  const request = http.request(`${server.url}/search`, {
    method: 'POST',
    headers: {
      ...PROXY_HEADERS,
      Authorization: `Bearer ${sessionToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const result = server.sendSignal('SIGTERM');
  await server.waitForOutput('Stopping');
  const [response] = await once(request.end(JSON.stringify({ vin: COMET_VIN })), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect((await result).exitCode).toBe(0);
});

describe('schedules', () => {
  const EVERY_SECOND = '* * * * * *';

  test('BACKUP_SCHEDULE writes a backup to BACKUP_DIRECTORY', async () => {
    const directory = createTemporaryDirectory();
    const server = await startBuild({ BACKUP_SCHEDULE: EVERY_SECOND, BACKUP_DIRECTORY: directory });

    await server.waitForOutput('Scheduled command finished');
    await server.sendSignal('SIGTERM');

    expect(listBackups(directory)[0]?.isComplete).toBe(true);
  });

  test('a failed sync is logged, and the server keeps answering', async () => {
    const mirror = await startFileServer();
    const server = await startBuild({ SYNC_SCHEDULE: EVERY_SECOND, SYNC_MIRROR_URL: mirror.url });

    await server.waitForOutput('Scheduled command failed');
    const response = await supertest(server.url).get('/health').set(PROXY_HEADERS);
    await server.sendSignal('SIGTERM');

    expect(response.status).toBe(200);
  });

  test('SIGTERM terminates a running sync', async () => {
    const mirror = await startFileServer();
    const stalledRequest = new Promise<http.IncomingMessage>(resolve =>
      mirror.faults.push(resolve),
    );
    const server = await startBuild({ SYNC_SCHEDULE: EVERY_SECOND, SYNC_MIRROR_URL: mirror.url });
    const { socket } = await stalledRequest;

    const [result] = await Promise.all([server.sendSignal('SIGTERM'), once(socket, 'close')]);

    expect(result.exitCode).toBe(0);
  });
});
