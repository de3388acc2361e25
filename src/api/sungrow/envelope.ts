import { z } from 'zod';

import { parseWithSchema, sanitizeProviderMessage } from '@/api/parseResponse';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { PROVIDER_ERROR_KINDS, ProviderError } from '@/api/ProviderError';
import { HOUR_MS } from '@/domain/time/durations';

import { codeSchema } from './values';

const SUCCESS_CODE = '1';
const INVALID_PARAMETER_CODE = '010';
const HOURLY_QUOTA_CODE = 'E999';
const MONTHLY_QUOTA_CODE = 'E998';
const TOKEN_CODES = ['E00003', 'E900'];
const KEY_CODES = ['E00000', 'E00001', 'E912', 'E914'];
const WHITELIST_CODES = ['E918', 'E919'];
const ENCRYPTION_CODES = ['E902', 'E00002', 'E905', 'E906'];
const THROTTLING_CODES = ['E901', 'E903', 'E916'];
const SERVER_ERROR_CODES = ['-1', '000', '011', 'E997'];

export const REUSED_NONCE_CODE = 'E910';
export const CLOCK_SKEW_CODE = 'E913';

/** Every other code reports a malformed request and is an `invalid_response`. */
const CODES_BY_KIND: Partial<Record<ProviderErrorKind, string[]>> = {
  auth: [...TOKEN_CODES, ...KEY_CODES, ...WHITELIST_CODES, ...ENCRYPTION_CODES],
  rate_limited: [HOURLY_QUOTA_CODE, MONTHLY_QUOTA_CODE, ...THROTTLING_CODES],
  clock_skew: [CLOCK_SKEW_CODE],
  unreachable: SERVER_ERROR_CODES,
};

const envelopeSchema = z.object({
  result_code: codeSchema,
  result_msg: z.unknown().optional(),
  result_data: z.unknown().optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

export function parseEnvelope(body: unknown): Envelope {
  return parseWithSchema(envelopeSchema, body, 'Sungrow response');
}

export function hasSuccessCode(envelope: Envelope): boolean {
  return envelope.result_code === SUCCESS_CODE;
}

export function isTokenRejected(envelope: Envelope): boolean {
  return (
    TOKEN_CODES.includes(envelope.result_code) ||
    envelope.result_msg === 'er_token_login_invalid'
  );
}

export function isParameterRejected(envelope: Envelope): boolean {
  return envelope.result_code === INVALID_PARAMETER_CODE;
}

function createResultError(
  { result_code: code, result_msg: message }: Envelope,
  retryAfterMs?: number,
): ProviderError {
  const kind = PROVIDER_ERROR_KINDS.find(candidate =>
    CODES_BY_KIND[candidate]?.includes(code),
  );
  const text = sanitizeProviderMessage(message);
  return new ProviderError(
    kind ?? 'invalid_response',
    `Sungrow returned result_code ${code}`,
    {
      providerMessage: text ? `${text} (${code})` : code,
      retryAfterMs,
    },
  );
}

/** Throws a `rate_limited` error whose delay ends when the quota can have reset. */
export function assertWithinQuota(envelope: Envelope, nowMs: number): void {
  if (envelope.result_code === HOURLY_QUOTA_CODE) {
    throw createResultError(envelope, HOUR_MS - (nowMs % HOUR_MS));
  }
  // The reset time of the monthly quota is not documented.
  if (envelope.result_code === MONTHLY_QUOTA_CODE) {
    throw createResultError(envelope, HOUR_MS);
  }
}

/** Validates `result_data`. Throws the typed error of an error response. */
export function parseResultData<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
  description: string,
): z.output<Schema> {
  const envelope = parseEnvelope(body);
  if (!hasSuccessCode(envelope)) throw createResultError(envelope);
  return parseWithSchema(
    schema,
    envelope.result_data,
    `Sungrow ${description}`,
  );
}
