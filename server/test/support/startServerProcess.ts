import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = new URL('../..', import.meta.url);
export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

/** Every schedule is off, and every outbound address is on loopback. */
export const PRODUCTION_SETTINGS = {
  PUBLIC_URL: 'https://lotlight.test',
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'hello@lotlight.test',
  OPERATOR_NAME: 'Sample Operator',
  OPERATOR_EMAIL: 'support@lotlight.test',
  SYNC_SCHEDULE: 'off',
  BACKUP_SCHEDULE: 'off',
  CLEANUP_SCHEDULE: 'off',
};

export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 240_000, interval: 10 });
}

/** Runs Node.js with `settings` as its whole environment, until the current test finishes. */
export function startProcess(nodeArguments: string[], settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env: settings });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const result = once(child, 'close').then(([exitCode, signal]) => ({ exitCode, signal, output }));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return result;
  }
  onTestFinished(async () => {
    await sendSignal('SIGKILL');
  });

  return {
    result,
    sendSignal,
    waitForOutput: (text: string) => waitUntil(() => expect(output).toContain(text)),
  };
}

export function startCli(settings: NodeJS.ProcessEnv, ...cliArguments: string[]) {
  return startProcess(['--import', 'tsx', 'src/cli.ts', ...cliArguments], settings);
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the production entry point, and resolves once it listens. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  nodeArguments = ['--import', 'tsx', 'src/main.ts'],
) {
  const port = await findFreePort();
  const environment = {
    ...PRODUCTION_SETTINGS,
    PORT: String(port),
    ...settings,
  };
  const server = startProcess(nodeArguments, environment);
  await server.waitForOutput('Listening');
  const protocol = settings.TLS_KEY_PATH ? 'https' : 'http';
  return { ...server, url: `${protocol}://127.0.0.1:${port}` };
}
