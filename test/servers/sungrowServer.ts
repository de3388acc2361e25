import { randomUUID } from 'node:crypto';

import { TEST_NOW } from '@test/builders';

import type { LoopbackRequest, LoopbackResponse } from './loopbackServer';
import { startLoopbackServer } from './loopbackServer';
import { decryptAesKey, decryptBody, encryptBody } from './sungrowEncryption';
import type { SungrowData, SungrowRequestFields } from './sungrowEndpoints';
import { createEndpointBody } from './sungrowEndpoints';
import {
  buildSungrowBody,
  buildSungrowDevice,
  buildSungrowError,
  buildSungrowPlant,
  buildSungrowPoints,
} from './sungrowResponses';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export const SUNGROW_CREDENTIALS = {
  region: 'europe',
  appKey: 'A11CE5B0B0C0FFEE0123456789ABCDEF',
  secretKey: 'k7q2m9x4t1v8b5n3c6z0w2r4y6u8p1s3',
  account: 'owner@example.org',
  password: 'Grüne Wiese 42',
};

/** Synthetic: the English text of a real rejection is undocumented. */
export const SUNGROW_AUTH_MESSAGE = 'Incorrect account or password';

interface SungrowServerState extends SungrowData {
  nowMs: number;
  credentials: typeof SUNGROW_CREDENTIALS;
  /** Each login replaces it. Null expires the session. */
  validToken: string | null;
  requiresEncryption: boolean;
  /**
   * By endpoint name. Replaces the response to a request with valid keys. An
   * array is a queue, whose elements are used once each.
   */
  responses: Record<string, LoopbackResponse | LoopbackResponse[]>;
  /** The decrypted requests, in order of arrival. */
  calls: { endpoint: string; fields: SungrowRequestFields }[];
}

function logIn(state: SungrowServerState, fields: SungrowRequestFields) {
  const { account, password } = state.credentials;
  if (fields.user_account !== account || fields.user_password !== password) {
    return buildSungrowBody({ login_state: '0', msg: SUNGROW_AUTH_MESSAGE });
  }
  state.validToken = randomUUID();
  return buildSungrowBody({ login_state: '1', token: state.validToken });
}

function findKeyError(
  { credentials }: SungrowServerState,
  { headers }: LoopbackRequest,
  fields: SungrowRequestFields,
) {
  if (headers.sys_code !== '901') return buildSungrowError('003');
  if (fields.lang !== '_en_US') return buildSungrowError('010');
  if (fields.appkey !== credentials.appKey) {
    return buildSungrowError('E00000', 'er_invalid_appkey');
  }
  return headers['x-access-key'] === credentials.secretKey
    ? null
    : buildSungrowError('E912');
}

function findNonceError(
  { calls, nowMs }: SungrowServerState,
  fields: SungrowRequestFields,
) {
  if (!fields.api_key_param) return buildSungrowError('E908');
  const { nonce, timestamp } = fields.api_key_param;
  if (!/^[a-z\d]{32}$/i.test(nonce)) return buildSungrowError('E909');
  if (calls.some(call => call.fields.api_key_param?.nonce === nonce)) {
    return buildSungrowError('E910');
  }
  return Math.abs(Number(timestamp) - nowMs) <= MAX_CLOCK_SKEW_MS
    ? null
    : buildSungrowError('E913');
}

function createResponse(
  state: SungrowServerState,
  request: LoopbackRequest,
  fields: SungrowRequestFields,
): LoopbackResponse {
  const endpoint = request.path.replace('/openapi/', '');
  state.calls.push({ endpoint, fields });

  const keyError = findKeyError(state, request, fields);
  if (keyError) return { body: keyError };

  const overrides = state.responses[endpoint];
  const override = Array.isArray(overrides) ? overrides.shift() : overrides;
  if (override) return override;

  if (endpoint === 'login') return { body: logIn(state, fields) };
  if (
    fields.token !== state.validToken ||
    request.headers.token !== state.validToken
  ) {
    return { body: buildSungrowError('E00003', 'er_token_login_invalid') };
  }
  return { body: createEndpointBody(state, endpoint, fields) };
}

function createEncryptedResponse(
  state: SungrowServerState,
  request: LoopbackRequest,
  encryptedKey: string,
): LoopbackResponse {
  const aesKey = decryptAesKey(encryptedKey);
  if (!aesKey) return { body: buildSungrowError('E906') };

  const fields = JSON.parse(decryptBody(request.body, aesKey));
  const nonceError = findNonceError(state, fields);
  const response = nonceError
    ? { body: nonceError }
    : createResponse(state, request, fields);
  // A string stands for a malformed body, which is sent unchanged.
  if (typeof response.body !== 'object') return response;
  return {
    ...response,
    body: encryptBody(JSON.stringify(response.body), aesKey),
  };
}

function handleRequest(
  state: SungrowServerState,
  request: LoopbackRequest,
): LoopbackResponse {
  if (request.path === '/timestamp') return { body: String(state.nowMs) };

  const encryptedKey = request.headers['x-random-secret-key'];
  if (typeof encryptedKey === 'string') {
    return createEncryptedResponse(state, request, encryptedKey);
  }
  return state.requiresEncryption
    ? { body: buildSungrowError('E902') }
    : createResponse(state, request, JSON.parse(request.body));
}

/** An iSolarCloud stand-in. A test can change `state` between requests. */
export async function startSungrowServer(
  overrides: Partial<SungrowServerState> = {},
) {
  const state: SungrowServerState = {
    nowMs: Date.parse(TEST_NOW),
    credentials: SUNGROW_CREDENTIALS,
    validToken: null,
    requiresEncryption: false,
    plants: [buildSungrowPlant()],
    devices: [buildSungrowDevice(1), buildSungrowDevice(7)],
    realTimeRows: [buildSungrowPoints()],
    minuteRows: [],
    dayRows: [],
    maxWindowMinutes: 180,
    responses: {},
    calls: [],
    ...overrides,
  };
  const server = await startLoopbackServer(request =>
    handleRequest(state, request),
  );
  const listCalls = (endpoint: string) =>
    state.calls
      .filter(call => call.endpoint === endpoint)
      .map(call => call.fields);
  return { ...server, state, listCalls };
}
