import type { Credentials, ProviderOptions } from '@/api/InverterProvider';
import { normalizeCredential } from '@/api/normalizeCredential';
import { parseJsonText } from '@/api/parseResponse';
import type { RequestPriority } from '@/api/requestQueue';
import { createRequestQueue } from '@/api/requestQueue';
import { sendRequest } from '@/api/sendRequest';

import type { SigningKey } from './createSignedHeaders';
import { createSignedHeaders } from './createSignedHeaders';
import { createHttpError } from './envelope';

const BASE_URL = 'https://www.soliscloud.com:13333';

/** SolisCloud allows 2 requests per second. */
const REQUEST_INTERVAL_MS = 500;

/** The Date header differs from the server's time by more than 15 minutes. */
const CLOCK_SKEW_STATUS = 408;

const ENDPOINT_PRIORITIES = {
  userStationList: 'current',
  stationDetail: 'current',
  stationDay: 'history',
  stationMonth: 'history',
} satisfies Record<string, RequestPriority>;

type Endpoint = keyof typeof ENDPOINT_PRIORITIES;

interface SolisClient {
  /** Resolves with the JSON body of an HTTP 200, which can be an error envelope. */
  callEndpoint(
    credentials: Credentials,
    endpoint: Endpoint,
    parameters: Record<string, string | number>,
  ): Promise<unknown>;
}

export function createSolisClient({
  clock,
  baseUrl = BASE_URL,
  timeoutMs,
  requestIntervalMs = REQUEST_INTERVAL_MS,
}: ProviderOptions): SolisClient {
  const queue = createRequestQueue(requestIntervalMs);
  let clockOffsetMs = 0;

  function sendSignedRequest(
    key: SigningKey,
    endpoint: Endpoint,
    body: string,
  ) {
    const path = `/v1/api/${endpoint}`;
    const priority = ENDPOINT_PRIORITIES[endpoint];

    return queue.enqueueRequest(key.keyId, priority, () => {
      const timeMs = clock.getNowMs() + clockOffsetMs;
      return sendRequest({
        method: 'POST',
        url: baseUrl + path,
        headers: createSignedHeaders({ ...key, path, body, timeMs }),
        body,
        timeoutMs,
      });
    });
  }

  return {
    async callEndpoint(credentials, endpoint, parameters) {
      const key = {
        keyId: normalizeCredential(credentials.keyId, 'keyId'),
        keySecret: normalizeCredential(credentials.keySecret, 'keySecret'),
      };
      const body = JSON.stringify(parameters);
      let response = await sendSignedRequest(key, endpoint, body);

      if (response.status === CLOCK_SKEW_STATUS) {
        const nowMs = clock.getNowMs();
        clockOffsetMs = (response.serverTimeMs ?? nowMs) - nowMs;
        response = await sendSignedRequest(key, endpoint, body);
      }

      if (response.status !== 200) {
        const redactedText = response.text.replaceAll(key.keyId, '***');
        throw createHttpError(response.status, redactedText);
      }
      return parseJsonText(response.text);
    },
  };
}
