import { once } from 'node:events';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface LoopbackRequest {
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  body: string;
}

export interface LoopbackResponse {
  /** Defaults to 200. */
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent unchanged, any other value as JSON. */
  body?: unknown;
  /** `headers` sends nothing; `body` sends the body but never ends it. */
  stall?: 'headers' | 'body';
}

export type LoopbackHandler = (
  request: LoopbackRequest,
) => LoopbackResponse | Promise<LoopbackResponse>;

export interface LoopbackServer {
  baseUrl: string;
  /** In order of arrival. */
  requests: LoopbackRequest[];
  /** Also closes stalled connections. */
  close(): Promise<void>;
}

const openServers = new Set<LoopbackServer>();

function writeResponse(
  outgoing: ServerResponse,
  { status = 200, headers, body = '', stall }: LoopbackResponse,
): void {
  if (stall === 'headers') return;
  outgoing.writeHead(status, { connection: 'close', ...headers });
  outgoing.write(typeof body === 'string' ? body : JSON.stringify(body));
  if (stall !== 'body') outgoing.end();
}

/** Listens on a free port of 127.0.0.1. */
export async function startLoopbackServer(
  handler: LoopbackHandler,
): Promise<LoopbackServer> {
  const requests: LoopbackRequest[] = [];
  const httpServer = createServer(async (incoming, outgoing) => {
    const body = await text(incoming).catch(() => null);
    // The client aborted the request before it was complete.
    if (body === null) return;

    const url = new URL(incoming.url ?? '/', 'http://127.0.0.1');
    const request = {
      method: incoming.method ?? 'GET',
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body,
    };
    requests.push(request);
    writeResponse(outgoing, await handler(request));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const { port } = httpServer.address() as AddressInfo;
  const server: LoopbackServer = {
    baseUrl: `http://127.0.0.1:${port}`,
    requests,
    async close() {
      if (!openServers.delete(server)) return;
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  openServers.add(server);
  return server;
}

/** For `afterEach`: closes every server that the test file has open. */
export async function closeLoopbackServers(): Promise<void> {
  await Promise.all([...openServers].map(server => server.close()));
}
