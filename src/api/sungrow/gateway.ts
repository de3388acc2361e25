import { attempt } from 'es-toolkit/util/attempt';

import type { ProviderOptions } from '@/api/InverterProvider';
import { parseJsonText } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';
import type { RequestPriority } from '@/api/requestQueue';
import { createRequestQueue } from '@/api/requestQueue';
import type { HttpResponse } from '@/api/sendRequest';
import { getStatusErrorKind, sendRequest } from '@/api/sendRequest';

import type { SungrowCredentials } from './credentials';
import type { Envelope } from './envelope';
import {
  assertWithinQuota,
  CLOCK_SKEW_CODE,
  hasSuccessCode,
  parseEnvelope,
  REUSED_NONCE_CODE,
} from './envelope';
import type { RequestFields } from './payload';
import { createEncryptedPayload, createPlaintextPayload } from './payload';

const GATEWAY_URLS: Record<SungrowCredentials['region'], string> = {
  europe: 'https://gateway.isolarcloud.eu',
  international: 'https://gateway.isolarcloud.com.hk',
  australia: 'https://augateway.isolarcloud.com',
  china: 'https://gateway.isolarcloud.com',
  india: 'https://gateway.isolarcloud.in',
};

/** Sungrow does not document its burst limit. Other clients use this interval. */
const REQUEST_INTERVAL_MS = 1000;

const UNIX_MILLISECONDS_PATTERN = /\b\d{13}\b/;

export interface EndpointRequest {
  /** The path after `/openapi/`. */
  endpoint: string;
  fields: RequestFields;
  priority: RequestPriority;
}

interface GatewayRequest extends EndpointRequest {
  credentials: SungrowCredentials;
  /** Absent on login. */
  token?: string;
}

export interface Gateway {
  /** Also resolves with error responses, except for an exhausted quota. */
  postRequest(request: GatewayRequest): Promise<Envelope>;
}

function readEnvelope(
  { status, text }: HttpResponse,
  decodeResponse: (text: string) => string,
): Envelope {
  const parseBody = () => parseEnvelope(parseJsonText(decodeResponse(text)));
  if (status === 200) return parseBody();

  // A result code is more specific than the HTTP status.
  const [, envelope] = attempt(parseBody);
  if (envelope && !hasSuccessCode(envelope)) return envelope;
  throw new ProviderError(
    getStatusErrorKind(status),
    `Sungrow returned HTTP status ${status}`,
  );
}

export function createGateway({
  clock,
  random,
  baseUrl,
  timeoutMs,
  requestIntervalMs = REQUEST_INTERVAL_MS,
}: ProviderOptions): Gateway {
  const queue = createRequestQueue(requestIntervalMs);
  let serverClockOffsetMs = 0;

  const getServerTimeMs = () => clock.getNowMs() + serverClockOffsetMs;
  const getGatewayUrl = ({ region }: SungrowCredentials) =>
    baseUrl ?? GATEWAY_URLS[region];

  function createPayload({ credentials, fields, token }: GatewayRequest) {
    const { appKey, rsaPublicKey } = credentials;
    const allFields = { ...fields, appkey: appKey, lang: '_en_US', token };
    return rsaPublicKey === ''
      ? createPlaintextPayload(allFields)
      : createEncryptedPayload(allFields, {
          rsaPublicKey,
          timestampMs: getServerTimeMs(),
          random,
        });
  }

  async function sendPayload(request: GatewayRequest): Promise<Envelope> {
    const { credentials, endpoint, token } = request;
    const payload = createPayload(request);
    const response = await sendRequest({
      method: 'POST',
      url: `${getGatewayUrl(credentials)}/openapi/${endpoint}`,
      headers: {
        'Content-Type': 'application/json;charset=UTF-8',
        'x-access-key': credentials.secretKey,
        sys_code: '901',
        // Some applications get E900 unless the token is also a header.
        ...(token === undefined ? {} : { token }),
        ...payload.headers,
      },
      body: payload.body,
      timeoutMs,
    });
    const envelope = readEnvelope(response, payload.decodeResponse);
    assertWithinQuota(envelope, getServerTimeMs());
    return envelope;
  }

  function enqueuePayload(request: GatewayRequest): Promise<Envelope> {
    const { credentials, priority } = request;
    return queue.enqueueRequest(credentials.appKey, priority, () =>
      sendPayload(request),
    );
  }

  async function synchronizeClock(credentials: SungrowCredentials) {
    const { text } = await sendRequest({
      method: 'GET',
      url: `${getGatewayUrl(credentials)}/timestamp`,
      headers: {},
      timeoutMs,
    });
    // Matches a bare number and one inside JSON, as the format is unconfirmed.
    const match = UNIX_MILLISECONDS_PATTERN.exec(text);
    if (match) serverClockOffsetMs = Number(match[0]) - clock.getNowMs();
  }

  return {
    async postRequest(request) {
      const envelope = await enqueuePayload(request);
      switch (envelope.result_code) {
        case CLOCK_SKEW_CODE:
          await synchronizeClock(request.credentials);
          return enqueuePayload(request);
        case REUSED_NONCE_CODE:
          return enqueuePayload(request);
        default:
          return envelope;
      }
    },
  };
}
