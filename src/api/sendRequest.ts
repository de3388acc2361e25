import axios from 'axios';

import type { ProviderErrorKind } from './ProviderError';
import { ProviderError } from './ProviderError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The largest valid response, 14 days of prices, has about 0.5 million. */
const MAX_RESPONSE_CHARACTERS = 4_000_000;

/** Visible ASCII, which every HTTP client accepts in a header. */
export const HEADER_VALUE_PATTERN = /^[!-~]+$/;

interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  /** Sent unchanged, because a signature can cover it. */
  body?: string;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  text: string;
  /** The server's clock from the Date header; null when it is absent. */
  serverTimeMs: number | null;
}

/** The usual meaning of an HTTP error status. */
export function getStatusErrorKind(status: number): ProviderErrorKind {
  if (status === 401) return 'auth';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'unreachable' : 'invalid_response';
}

/** Resolves for every HTTP status, since each service gives them its own meaning. */
export async function sendRequest({
  method,
  url,
  headers,
  body,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: HttpRequest): Promise<HttpResponse> {
  // Unlike axios's `timeout`, an abort also covers a body that arrives slowly.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  const response = await axios
    .request<string>({
      method,
      url,
      headers,
      data: body,
      transformRequest: [],
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
    })
    .catch(() => {
      throw controller.signal.aborted
        ? new ProviderError('timeout', `${url} timed out after ${timeoutMs} ms`)
        : new ProviderError('unreachable', `Connection to ${url} failed`);
    })
    .finally(() => clearTimeout(timer));

  if (response.data.length > MAX_RESPONSE_CHARACTERS) {
    throw new ProviderError(
      'invalid_response',
      `Response of ${url} has ${response.data.length} characters; the maximum is ${MAX_RESPONSE_CHARACTERS}`,
    );
  }

  const serverTimeMs = Date.parse(String(response.headers.date));
  return {
    status: response.status,
    text: response.data,
    serverTimeMs: Number.isNaN(serverTimeMs) ? null : serverTimeMs,
  };
}
