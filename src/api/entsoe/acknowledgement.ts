import { z } from 'zod';

import { parseWithSchema, sanitizeProviderMessage } from '@/api/parseResponse';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { ProviderError } from '@/api/ProviderError';

/** Only `text` distinguishes "no data" from a failure: both have reason code 999. */
const acknowledgementSchema = z.object({
  Reason: z.array(z.object({ text: z.string() })),
});

function classifyReason(reason: string): ProviderErrorKind {
  if (/authentication failed/i.test(reason)) return 'auth';
  if (/unexpected error/i.test(reason)) return 'unreachable';
  return 'invalid_response';
}

/** Throws unless the `Acknowledgement_MarketDocument` only reports missing data. */
export function assertNoDataAcknowledgement(document: unknown): void {
  const acknowledgement = parseWithSchema(
    acknowledgementSchema,
    document,
    'ENTSO-E acknowledgement',
  );
  const reason = acknowledgement.Reason.map(({ text }) => text).join(' ');
  if (/no matching data found/i.test(reason)) return;

  throw new ProviderError(
    classifyReason(reason),
    'ENTSO-E rejected the request with an acknowledgement',
    { providerMessage: sanitizeProviderMessage(reason) },
  );
}
