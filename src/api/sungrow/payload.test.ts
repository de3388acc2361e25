import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  buildSungrowRequest,
  connectToSungrowServer,
} from '@test/servers/sungrowConnection';
import {
  decryptAesKey,
  getSungrowPublicKey,
} from '@test/servers/sungrowEncryption';
import { buildSungrowError } from '@test/servers/sungrowResponses';

import { createEncryptedPayload } from './payload';

const rsaPublicKey = getSungrowPublicKey();
const standardBase64Key = Buffer.from(rsaPublicKey, 'base64url').toString(
  'base64',
);

function createPayloadFromZeroBytes() {
  const random = {
    createId: () => 'id',
    getBytes: (byteCount: number) => new Uint8Array(byteCount),
  };
  return createEncryptedPayload({}, { rsaPublicKey, timestampMs: 0, random });
}

afterEach(closeLoopbackServers);

it.each([
  ['URL-safe Base64', rsaPublicKey],
  ['standard Base64', standardBase64Key],
  [
    'PEM',
    `-----BEGIN PUBLIC KEY-----\n${standardBase64Key}\n-----END PUBLIC KEY-----\n`,
  ],
])('encrypts requests with a key in %s', async (_format, key) => {
  const { provider } = await connectToSungrowServer({
    requiresEncryption: true,
  });

  const reading = await provider.testConnection(
    buildSungrowRequest({ rsaPublicKey: key }),
  );

  expect(reading.powerW).toBe(4200);
});

it('fails with auth when encryption is required and the key is absent', async () => {
  const { provider, request } = await connectToSungrowServer({
    requiresEncryption: true,
  });

  await expect(provider.listPlants(request)).rejects.toMatchObject({
    kind: 'auth',
  });
});

it.each([
  ['malformed', 'not a key!'],
  ['truncated', rsaPublicKey.slice(0, 120)],
])('rejects a %s key before any request', async (_name, key) => {
  const { server, provider } = await connectToSungrowServer();

  await expect(
    provider.listPlants(buildSungrowRequest({ rsaPublicKey: key })),
  ).rejects.toMatchObject({ kind: 'auth' });
  expect(server.requests).toEqual([]);
});

it('corrects a clock offset with the server time', async () => {
  const { provider } = await connectToSungrowServer({
    nowMs: Date.parse('2026-06-15T14:00:00Z'),
  });

  await expect(
    provider.listPlants(buildSungrowRequest({ rsaPublicKey })),
  ).resolves.toHaveLength(1);
});

it.each([
  ['E913', 'clock_skew'],
  ['E910', 'invalid_response'],
])('retries %s once and then fails with %s', async (code, kind) => {
  const { server, provider } = await connectToSungrowServer({
    responses: { login: { body: buildSungrowError(code) } },
  });

  await expect(
    provider.listPlants(buildSungrowRequest({ rsaPublicKey })),
  ).rejects.toMatchObject({ kind });
  expect(server.listCalls('login')).toHaveLength(2);
});

it('takes all randomness from the random source', () => {
  const { headers, body } = createPayloadFromZeroBytes();

  expect(createPayloadFromZeroBytes()).toMatchObject({ headers, body });
});

it('keeps zero bytes out of the RSA padding', () => {
  const { headers } = createPayloadFromZeroBytes();

  expect(decryptAesKey(headers['x-random-secret-key'] ?? '')?.toString()).toBe(
    'AAAAAAAAAAAAAAAA',
  );
});

it('accepts a plaintext response to an encrypted request', () => {
  expect(createPayloadFromZeroBytes().decodeResponse('{}')).toBe('{}');
});

it('rejects truncated ciphertext', () => {
  expect(() => createPayloadFromZeroBytes().decodeResponse('DB2140')).toThrow(
    expect.objectContaining({ kind: 'invalid_response' }),
  );
});
