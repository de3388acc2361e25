import type { LoopbackResponse } from '@test/servers/loopbackServer';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  connectToSolisServer,
  SOLIS_REQUEST,
} from '@test/servers/solisConnection';
import {
  buildSolisBody,
  buildSolisErrorBody,
  buildSolisStation,
} from '@test/servers/solisResponses';
import {
  SOLIS_AUTH_MESSAGE,
  SOLIS_CREDENTIALS,
} from '@test/servers/solisServer';

const UNKNOWN_PLANT_REQUEST = { ...SOLIS_REQUEST, plantId: '7F3A2B' };

afterEach(closeLoopbackServers);

async function fetchStationDetail(
  stationDetail: LoopbackResponse,
  request = SOLIS_REQUEST,
) {
  const { provider } = await connectToSolisServer({
    responses: { stationDetail },
  });
  return provider.fetchCurrent(request);
}

it('reports a wrong secret after a single request', async () => {
  const { provider, server } = await connectToSolisServer({
    credentials: { ...SOLIS_CREDENTIALS, keySecret: 'regenerated' },
  });

  await expect(provider.testConnection(SOLIS_REQUEST)).rejects.toMatchObject({
    kind: 'auth',
    providerMessage: SOLIS_AUTH_MESSAGE,
  });
  expect(server.requests).toHaveLength(1);
});

it.each(['', '13\n00', '１３００'])(
  'reports the key ID %p as auth',
  async keyId => {
    const { provider } = await connectToSolisServer();
    const credentials = { ...SOLIS_CREDENTIALS, keyId };

    await expect(
      provider.listPlants({ ...SOLIS_REQUEST, credentials }),
    ).rejects.toMatchObject({ kind: 'auth' });
  },
);

it.each([
  [401, 'auth'],
  [404, 'invalid_response'],
  [408, 'clock_skew'],
  [429, 'rate_limited'],
  [502, 'unreachable'],
])('reports an HTTP %i page as %s without its HTML', async (status, kind) => {
  await expect(
    fetchStationDetail({ status, body: '<html>Error</html>' }),
  ).rejects.toMatchObject({ kind, providerMessage: null });
});

it('redacts a key ID that the server repeats', async () => {
  const body = `unknown key ${SOLIS_CREDENTIALS.keyId}`;

  await expect(fetchStationDetail({ status: 403, body })).rejects.toMatchObject(
    { providerMessage: 'unknown key ***' },
  );
});

it.each([
  ['R0000', 'No authority', 'auth'],
  ['B0011', 'Unknown user', 'auth'],
  ['I0012', 'Wrong account', 'auth'],
  ['B0119', 'Rate exceeded', 'rate_limited'],
  ['S9999', 'System busy', 'unreachable'],
  ['1', '数据异常', 'unreachable'],
  ['I0000', 'Parameter missing', 'invalid_response'],
])('reports code %s (%s) as %s', async (code, providerMessage, kind) => {
  const body = buildSolisErrorBody(code, providerMessage);

  await expect(fetchStationDetail({ body })).rejects.toMatchObject({
    kind,
    providerMessage,
  });
});

it('reports an exhausted quota with a retry delay of one hour', async () => {
  const body = buildSolisErrorBody('R0000', 'No authority too many request');

  await expect(fetchStationDetail({ body })).rejects.toMatchObject({
    kind: 'rate_limited',
    retryAfterMs: 3_600_000,
  });
});

it.each(['<html>Sign in to the Wi-Fi</html>', '{"code":"0","data":{"po', ''])(
  'reports the body %p as invalid_response',
  async body => {
    await expect(fetchStationDetail({ body })).rejects.toMatchObject({
      kind: 'invalid_response',
    });
  },
);

it('reports a stalled server as timeout', async () => {
  const { provider } = await connectToSolisServer(
    { responses: { stationDetail: { stall: 'headers' } } },
    50,
  );

  await expect(provider.fetchCurrent(SOLIS_REQUEST)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

it('reports null station data as plant_not_found', async () => {
  await expect(
    fetchStationDetail({ body: buildSolisBody(null) }),
  ).rejects.toMatchObject({ kind: 'plant_not_found' });
});

it('reports code 1 for an unlisted station as plant_not_found', async () => {
  const body = buildSolisErrorBody('1', '数据异常');

  await expect(
    fetchStationDetail({ body }, UNKNOWN_PLANT_REQUEST),
  ).rejects.toMatchObject({ kind: 'plant_not_found' });
});

it('fails the connection test for a station of another account', async () => {
  const body = buildSolisBody(buildSolisStation());
  const { provider } = await connectToSolisServer({
    responses: { stationDetail: { body } },
  });

  await expect(
    provider.testConnection(UNKNOWN_PLANT_REQUEST),
  ).rejects.toMatchObject({ kind: 'plant_not_found' });
});
