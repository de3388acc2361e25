import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  buildSungrowRequest,
  connectToSungrowServer,
} from '@test/servers/sungrowConnection';
import { buildSungrowError } from '@test/servers/sungrowResponses';
import {
  SUNGROW_AUTH_MESSAGE,
  SUNGROW_CREDENTIALS,
} from '@test/servers/sungrowServer';

afterEach(closeLoopbackServers);

it('stores the token of a login', async () => {
  const { server, provider, request } = await connectToSungrowServer();

  await provider.testConnection(request);

  expect(await request.tokenStore.readToken()).toBe(server.state.validToken);
});

it('refreshes with a stored token without a login', async () => {
  const { server, provider } = await connectToSungrowServer({
    validToken: 'stored',
  });

  await provider.fetchCurrent(buildSungrowRequest({}, 'stored'));

  expect(server.listCalls('login')).toHaveLength(0);
});

it('shares one login between concurrent requests with an expired token', async () => {
  const { server, provider } = await connectToSungrowServer();

  await Promise.all([
    provider.fetchCurrent(buildSungrowRequest({}, 'expired')),
    provider.fetchCurrent(buildSungrowRequest({}, 'expired')),
  ]);

  expect(server.listCalls('login')).toHaveLength(1);
});

it.each([
  ['E00003', { body: buildSungrowError('E00003') }],
  ['E900', { body: buildSungrowError('E900') }],
  [
    '010 with the token message',
    { body: buildSungrowError('010', 'er_token_login_invalid') },
  ],
  ['HTTP 401', { status: 401 }],
])('renews the token after %s', async (_name, response) => {
  const { server, provider, request } = await connectToSungrowServer({
    responses: { getDeviceRealTimeData: [response] },
  });

  await provider.fetchCurrent(request);

  expect(server.listCalls('login')).toHaveLength(2);
});

it('fails with auth when the renewed token is also rejected', async () => {
  const { server, provider, request } = await connectToSungrowServer({
    responses: { getDeviceRealTimeData: { body: buildSungrowError('E00003') } },
  });

  await expect(provider.fetchCurrent(request)).rejects.toMatchObject({
    kind: 'auth',
  });
  expect(server.listCalls('getDeviceRealTimeData')).toHaveLength(2);
});

it('reports a wrong password even when the stored token is valid', async () => {
  const { provider } = await connectToSungrowServer({ validToken: 'stored' });
  const request = buildSungrowRequest({ password: 'wrong' }, 'stored');

  await expect(provider.testConnection(request)).rejects.toMatchObject({
    kind: 'auth',
    providerMessage: SUNGROW_AUTH_MESSAGE,
  });
});

it('sends a rejected password once for concurrent and later requests', async () => {
  const { server, provider } = await connectToSungrowServer();
  const request = buildSungrowRequest({ password: 'wrong' }, 'expired');

  await Promise.allSettled([
    provider.fetchCurrent(request),
    provider.fetchHistory(request, '2026-06-14', '2026-06-14'),
    provider.fetchDailyTotals(request, '2026-06-01', '2026-06-14'),
  ]);

  await expect(provider.fetchCurrent(request)).rejects.toMatchObject({
    kind: 'auth',
  });
  expect(server.listCalls('login')).toHaveLength(1);
});

it('repeats a rejected login when the user tests the connection', async () => {
  const { server, provider, request } = await connectToSungrowServer({
    credentials: { ...SUNGROW_CREDENTIALS, password: 'other' },
  });
  await expect(provider.fetchCurrent(request)).rejects.toMatchObject({
    kind: 'auth',
  });
  server.state.credentials = SUNGROW_CREDENTIALS;

  await expect(provider.testConnection(request)).resolves.toMatchObject({
    powerW: 4200,
  });
});

it('logs in again after a login failed with a server error', async () => {
  const { provider, request } = await connectToSungrowServer({
    responses: { login: [{ status: 503 }] },
  });
  await expect(provider.fetchCurrent(request)).rejects.toMatchObject({
    kind: 'unreachable',
  });

  await expect(provider.fetchCurrent(request)).resolves.toMatchObject({
    powerW: 4200,
  });
});

it.each([
  ['appKey', 'wrong'],
  ['secretKey', 'wrong'],
  ['secretKey', '密钥'],
  ['region', 'unknown'],
])('fails with auth when %s is "%s"', async (name, value) => {
  const { provider } = await connectToSungrowServer();

  await expect(
    provider.listPlants(buildSungrowRequest({ [name]: value })),
  ).rejects.toMatchObject({ kind: 'auth' });
});
