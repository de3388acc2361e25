export const PROVIDER_ERROR_KINDS = [
  'auth',
  'plant_not_found',
  'rate_limited',
  'clock_skew',
  'timeout',
  'unreachable',
  'invalid_response',
] as const;

export type ProviderErrorKind = (typeof PROVIDER_ERROR_KINDS)[number];

interface ProviderErrorDetails {
  /** The service's own plain text for the user. Never HTML or a credential. */
  providerMessage?: string;
  /** Minimum delay before the next request, where a quota defines one. */
  retryAfterMs?: number;
  /** The credential field that the client rejected before any request. */
  invalidField?: string;
}

/**
 * A failed call to an inverter cloud or the price service. It has no `cause`,
 * because an axios error holds the request and its credentials.
 */
export class ProviderError extends Error {
  readonly kind: ProviderErrorKind;
  readonly providerMessage: string | null;
  readonly retryAfterMs: number | null;
  readonly invalidField: string | null;

  constructor(
    kind: ProviderErrorKind,
    message: string,
    details: ProviderErrorDetails = {},
  ) {
    super(message);
    this.name = 'ProviderError';
    this.kind = kind;
    this.providerMessage = details.providerMessage ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
    this.invalidField = details.invalidField ?? null;
  }
}
