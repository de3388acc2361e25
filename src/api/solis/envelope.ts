import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import {
  parseJsonText,
  parseWithSchema,
  sanitizeProviderMessage,
} from '@/api/parseResponse';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { ProviderError } from '@/api/ProviderError';
import { getStatusErrorKind } from '@/api/sendRequest';
import { HOUR_MS } from '@/domain/time/durations';

const SUCCESS_CODE = '0';
const GENERIC_FAILURE_CODE = '1';

/** The time at which the daily quota resets is undocumented. */
const QUOTA_RETRY_DELAY_MS = HOUR_MS;

const ERROR_KINDS_BY_CODE = new Map<string, ProviderErrorKind>([
  [GENERIC_FAILURE_CODE, 'unreachable'],
  ['S9999', 'unreachable'], // System busy
  ['B0119', 'rate_limited'], // Request rate too high
  ['R0000', 'auth'], // No permission
  ['B0011', 'auth'], // Unknown user
  ['I0012', 'auth'], // Wrong account or password
]);

const ERROR_KINDS_BY_STATUS = new Map<number, ProviderErrorKind>([
  [403, 'auth'],
  [408, 'clock_skew'],
]);

/** Omits `success`, which is also true in error responses. */
const envelopeSchema = z.object({
  code: z.union([z.string().max(16), z.int().transform(String)]),
  msg: z.unknown().optional(),
  data: z.unknown().optional(),
});

const httpErrorBodySchema = z.object({
  msg: z.string().optional(),
  message: z.string().optional(),
});

/** Returns the `data` member, or throws the error that `body` reports. */
export function unwrapEnvelope(body: unknown): unknown {
  const { code, msg, data } = parseWithSchema(
    envelopeSchema,
    body,
    'Solis envelope',
  );
  if (code === SUCCESS_CODE) return data ?? null;

  const message = `Solis returned error code ${code}`;
  const providerMessage = sanitizeProviderMessage(msg);
  // An exhausted quota has the same code as a missing permission.
  if (/too many/i.test(providerMessage ?? '')) {
    throw new ProviderError('rate_limited', message, {
      providerMessage,
      retryAfterMs: QUOTA_RETRY_DELAY_MS,
    });
  }
  const kind = ERROR_KINDS_BY_CODE.get(code) ?? 'invalid_response';
  throw new ProviderError(kind, message, { providerMessage });
}

/** True for the code that stands for both a server fault and a wrong station ID. */
export function isGenericFailure(body: unknown): boolean {
  return envelopeSchema.safeParse(body).data?.code === GENERIC_FAILURE_CODE;
}

/** The body of an HTTP error is undocumented: JSON, plain text or HTML. */
function readHttpErrorMessage(text: string): string | undefined {
  const [syntaxError, body] = attempt(() => parseJsonText(text));
  if (syntaxError) return text;
  const { data } = httpErrorBodySchema.safeParse(body);
  return data?.msg ?? data?.message;
}

export function createHttpError(status: number, text: string): ProviderError {
  return new ProviderError(
    ERROR_KINDS_BY_STATUS.get(status) ?? getStatusErrorKind(status),
    `Solis returned HTTP ${status}`,
    { providerMessage: sanitizeProviderMessage(readHttpErrorMessage(text)) },
  );
}
