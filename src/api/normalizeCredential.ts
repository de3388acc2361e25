import { ProviderError } from './ProviderError';
import { HEADER_VALUE_PATTERN } from './sendRequest';

/**
 * Trims a pasted key. A key that no HTTP header can carry is an `auth` error,
 * which the HTTP client would otherwise report as a network failure.
 */
export function normalizeCredential(
  value: string | undefined,
  fieldName: string,
): string {
  const credential = value?.trim() ?? '';
  if (!HEADER_VALUE_PATTERN.test(credential)) {
    throw new ProviderError(
      'auth',
      `Credential ${fieldName} is empty or has characters outside visible ASCII`,
    );
  }
  return credential;
}
