import type { LoopbackResponse } from '@test/servers/loopbackServer';
import {
  closeLoopbackServers,
  startLoopbackServer,
} from '@test/servers/loopbackServer';

import { sendRequest } from './sendRequest';

afterEach(closeLoopbackServers);

async function fetchResponse(response: LoopbackResponse, timeoutMs?: number) {
  const { baseUrl } = await startLoopbackServer(() => response);
  return sendRequest({ method: 'GET', url: baseUrl, headers: {}, timeoutMs });
}

it('resolves with the unparsed text of an HTTP error', async () => {
  const response = await fetchResponse({ status: 503, body: { busy: true } });

  expect(response).toMatchObject({ status: 503, text: '{"busy":true}' });
});

it('sends the body unchanged', async () => {
  const server = await startLoopbackServer(() => ({}));

  await sendRequest({
    method: 'POST',
    url: server.baseUrl,
    headers: { 'Content-Type': 'application/json' },
    body: ' {"name": "Süd"} ',
  });

  expect(server.requests[0]?.body).toBe(' {"name": "Süd"} ');
});

it('reads the server time from the Date header', async () => {
  const response = await fetchResponse({
    headers: { date: 'Mon, 15 Jun 2026 11:00:00 GMT' },
  });

  expect(response.serverTimeMs).toBe(Date.parse('2026-06-15T11:00:00Z'));
});

it.each(['headers', 'body'] as const)(
  'times out on stalled %s',
  async stall => {
    await expect(fetchResponse({ body: '{', stall }, 50)).rejects.toMatchObject(
      { kind: 'timeout' },
    );
  },
);

it('rejects an oversized response', async () => {
  await expect(
    fetchResponse({ body: 'x'.repeat(4_000_001) }),
  ).rejects.toMatchObject({ kind: 'invalid_response' });
});

it('reports a dropped connection as unreachable', async () => {
  const server = await startLoopbackServer(async () => {
    await closeLoopbackServers();
    return { stall: 'headers' };
  });

  await expect(
    sendRequest({ method: 'GET', url: server.baseUrl, headers: {} }),
  ).rejects.toMatchObject({ kind: 'unreachable' });
});
