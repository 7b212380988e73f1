import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

export interface FileServer {
  url: string;
  /** Bodies by path. Each is served with an ETag, and conditional requests are honored. */
  files: Record<string, string | Buffer>;
  /** Each handler answers one request, in order, before `files` are served again. */
  faults: RequestHandler[];
}

/** Serves `files` on a free loopback port until the current test finishes. */
export async function startFileServer(files: FileServer['files'] = {}): Promise<FileServer> {
  const faults: RequestHandler[] = [];
  const serveFile: RequestHandler = (request, response) => {
    const body = files[request.path];
    response.status(body === undefined ? 404 : 200).send(body);
  };
  const server = express()
    .use((request, response, next) => (faults.shift() ?? serveFile)(request, response, next))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, files, faults };
}
