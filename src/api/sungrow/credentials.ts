import { z } from 'zod';

import type { Credentials } from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';
import { HEADER_VALUE_PATTERN } from '@/api/sendRequest';

export const REGIONS = [
  'europe',
  'international',
  'australia',
  'china',
  'india',
] as const;

const credentialsSchema = z.object({
  region: z.enum(REGIONS),
  appKey: z.string().trim().min(1),
  secretKey: z.string().trim().regex(HEADER_VALUE_PATTERN),
  account: z.string().trim().min(1),
  password: z.string().min(1),
  /** Empty selects plaintext requests. */
  rsaPublicKey: z.string().trim().default(''),
});

export type SungrowCredentials = z.infer<typeof credentialsSchema>;

export function parseCredentials(credentials: Credentials): SungrowCredentials {
  const result = credentialsSchema.safeParse(credentials);
  if (result.success) return result.data;

  const fieldNames = result.error.issues.map(({ path }) => path.join('.'));
  throw new ProviderError(
    'auth',
    `Invalid Sungrow credential fields: ${fieldNames.join(', ')}`,
  );
}

/** For in-memory maps only: the key contains the secrets. */
export function getCredentialsKey(credentials: Credentials): string {
  return JSON.stringify(parseCredentials(credentials));
}
