import { range } from 'es-toolkit';

import {
  buildAcknowledgement,
  buildPriceDocument,
  NO_DATA_DOCUMENT,
} from '@test/servers/entsoeDocuments';
import type { LoopbackHandler } from '@test/servers/loopbackServer';
import {
  closeLoopbackServers,
  startLoopbackServer,
} from '@test/servers/loopbackServer';

import { createEntsoeProvider } from './createEntsoeProvider';

const REQUEST = {
  token: 'test-token',
  zone: '10Y1001A1001A82H',
  start: '2026-06-14T22:00:00.000Z',
  end: '2026-06-15T22:00:00.000Z',
};

const FULL_PAGE = buildPriceDocument(
  ...range(100).map(() => ({ prices: [5] })),
);

afterEach(closeLoopbackServers);

async function fetchPrices(handler: LoopbackHandler, request = REQUEST) {
  const { baseUrl, requests } = await startLoopbackServer(handler);
  const points = await createEntsoeProvider({ baseUrl }).fetchPrices(request);
  return { requests, prices: points.map(point => point.pricePerMwh) };
}

it('requests the day-ahead prices of the zone and period', async () => {
  const { requests } = await fetchPrices(() => ({ body: NO_DATA_DOCUMENT }));

  expect(requests[0]?.query).toEqual({
    documentType: 'A44',
    'contract_MarketAgreement.type': 'A01',
    in_Domain: '10Y1001A1001A82H',
    out_Domain: '10Y1001A1001A82H',
    periodStart: '202606142200',
    periodEnd: '202606152200',
  });
});

it('sends the token in a header', async () => {
  const { requests } = await fetchPrices(() => ({ body: NO_DATA_DOCUMENT }));

  expect(requests[0]?.headers.security_token).toBe('test-token');
});

it('requests at most 14 days at a time', async () => {
  const { requests } = await fetchPrices(() => ({ body: NO_DATA_DOCUMENT }), {
    ...REQUEST,
    end: '2026-07-04T22:00:00.000Z',
  });

  expect(requests.map(({ query }) => query)).toMatchObject([
    { periodStart: '202606142200', periodEnd: '202606282200' },
    { periodStart: '202606282200', periodEnd: '202607042200' },
  ]);
});

it('requests the next offset after a full page', async () => {
  const lastPage = buildPriceDocument({ prices: [null, 6] });

  const { prices } = await fetchPrices(({ query }) => ({
    body: query.offset === '100' ? lastPage : FULL_PAGE,
  }));

  expect(prices).toEqual([5, 6]);
});

it('stops paging when the server ignores the offset', async () => {
  await expect(fetchPrices(() => ({ body: FULL_PAGE }))).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});

it('returns only the prices that overlap the period', async () => {
  const { prices } = await fetchPrices(
    () => ({ body: buildPriceDocument({ prices: [1, 2, 3, 4] }) }),
    {
      ...REQUEST,
      start: '2026-06-14T23:30:00.000Z',
      end: '2026-06-15T01:00:00.000Z',
    },
  );

  expect(prices).toEqual([2, 3]);
});

it.each([200, 400])(
  'returns no prices for missing data under HTTP %i',
  async status => {
    const { prices } = await fetchPrices(() => ({
      status,
      body: NO_DATA_DOCUMENT,
    }));

    expect(prices).toEqual([]);
  },
);

it.each([
  [401, 'auth', '<html>Unauthorized</html>'],
  [404, 'unreachable', '404 page not found'],
  [503, 'unreachable', '<html>Maintenance</html>'],
  [200, 'unreachable', buildAcknowledgement('Unexpected error occurred')],
  [400, 'invalid_response', buildAcknowledgement('Invalid parameter')],
  [200, 'invalid_response', '{"error":true}'],
])('reports an HTTP %i failure as %s', async (status, kind, body) => {
  await expect(fetchPrices(() => ({ status, body }))).rejects.toMatchObject({
    kind,
  });
});

it('reports HTTP 429 with a retry delay of 10 minutes', async () => {
  await expect(fetchPrices(() => ({ status: 429 }))).rejects.toMatchObject({
    kind: 'rate_limited',
    retryAfterMs: 600_000,
  });
});

it('reports a stalled server as timeout', async () => {
  const { baseUrl } = await startLoopbackServer(() => ({ stall: 'headers' }));
  const provider = createEntsoeProvider({ baseUrl, timeoutMs: 50 });

  await expect(provider.fetchPrices(REQUEST)).rejects.toMatchObject({
    kind: 'timeout',
  });
});
