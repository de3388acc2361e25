import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import { buildSungrowError } from '@test/servers/sungrowResponses';

afterEach(closeLoopbackServers);

it.each([
  [
    'an HTML error page',
    'unreachable',
    { status: 502, body: '<html>Bad Gateway</html>' },
  ],
  [
    'an HTML page with HTTP 200',
    'invalid_response',
    { body: '<html>Sign in</html>' },
  ],
  ['truncated JSON', 'invalid_response', { body: '{"result_code":"1","res' }],
  ['an oversized body', 'invalid_response', { body: ' '.repeat(4_000_001) }],
  ['HTTP 429', 'rate_limited', { status: 429 }],
  ['HTTP 401', 'auth', { status: 401 }],
])('maps %s to %s', async (_name, kind, response) => {
  const { provider, request } = await connectToSungrowServer({
    responses: { login: response },
  });

  await expect(provider.listPlants(request)).rejects.toMatchObject({
    kind,
    providerMessage: null,
  });
});

it('prefers the result code to the HTTP status', async () => {
  const { provider, request } = await connectToSungrowServer({
    responses: { login: { status: 401, body: buildSungrowError('E998') } },
  });

  await expect(provider.listPlants(request)).rejects.toMatchObject({
    kind: 'rate_limited',
    retryAfterMs: 3_600_000,
  });
});

it('times out when the body stalls', async () => {
  const { provider, request } = await connectToSungrowServer(
    { responses: { login: { body: '{', stall: 'body' } } },
    30,
  );

  await expect(provider.listPlants(request)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

it('reports a refused connection as unreachable', async () => {
  const { server, provider, request } = await connectToSungrowServer();
  await server.close();

  await expect(provider.listPlants(request)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});
