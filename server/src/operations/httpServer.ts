import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Express } from 'express';
import type { Configuration } from '../configuration.ts';
import { createServerOptions } from '../http/createServerOptions.ts';
import { OperationError } from './OperationError.ts';

const SERVER_OPTIONS: http.ServerOptions = {
  // Above the 60 s that is usual for proxies, so that none reuses a connection as it closes.
  keepAliveTimeout: 65_000,
};

/** Longer than the app's 15 s timeout, after which no client waits for the response. */
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Serves plain HTTP only when `configuration` has no certificate, and so declares a proxy. */
export function createServer(
  { TLS_CERTIFICATE_PATH: certificatePath, TLS_KEY_PATH: keyPath }: Configuration,
  app: Express,
): http.Server {
  const options = { ...SERVER_OPTIONS, ...createServerOptions(app) };
  if (!certificatePath || !keyPath) return http.createServer(options, app);
  try {
    const credentials = { cert: readFileSync(certificatePath), key: readFileSync(keyPath) };
    return https.createServer({ ...options, ...credentials }, app);
  } catch (error) {
    throw new OperationError(`TLS_CERTIFICATE_PATH and TLS_KEY_PATH are not a PEM pair: ${error}`);
  }
}

/** Refuses new connections, and waits up to `DRAIN_TIMEOUT_MS` for the requests in flight. */
export async function drainServer(server: http.Server): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // `close` ends only the keep-alive connections that are idle when it is called.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await Promise.race([
    once(server.close(), 'close'),
    sleep(DRAIN_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  clearInterval(interval);
}
