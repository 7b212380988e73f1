import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import { createDefaultRoutes, failWith, StubFault, type StubRoutes } from './routes';
import { STUB_SECTIONS } from './sections';

export interface StubRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
}

export interface StubApi {
  url: string;
  /** Every request received, oldest first. */
  requests: StubRequest[];
  /** Replaces handlers. `failWith` and `withholdReply` force an error or a slow reply. */
  setRoutes: (routes: StubRoutes) => void;
  close: () => Promise<void>;
}

type Handlers = Record<string, (body: never) => unknown>;

const VIN_SEGMENT = /\/[A-Z0-9]{17}\b/;

function createSectionHandlers(): Handlers {
  return Object.fromEntries(
    Object.entries(STUB_SECTIONS).map(([name, data]) => [
      `get /report/{vin}/${name}`,
      () => ({ status: 'available', source: 'Sample data', asOf: '2027-01-04', data }),
    ]),
  );
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Serves fixed JSON for the API's routes on a free loopback port. */
export async function startStubApi(): Promise<StubApi> {
  const handlers: Handlers = { ...createDefaultRoutes(), ...createSectionHandlers() };
  const requests: StubRequest[] = [];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const route = `${request.method?.toLowerCase()} ${url.pathname.replace(VIN_SEGMENT, '/{vin}')}`;
    const body = JSON.parse((await text(request)) || 'null');
    requests.push({ route, query: Object.fromEntries(url.searchParams), body });

    const reply = await (handlers[route] ?? failWith(404, 'notFound'))(body as never);
    if (!(reply instanceof StubFault)) sendJson(response, reply === undefined ? 204 : 200, reply);
    else if (reply.problem) sendJson(response, reply.problem.status, reply.problem);
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setRoutes: routes => Object.assign(handlers, routes),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
