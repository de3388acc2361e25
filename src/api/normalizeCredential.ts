import { ProviderError } from './ProviderError';

const VISIBLE_ASCII_PATTERN = /^[!-~]+$/;

/**
 * Trims a pasted key. A key that no HTTP header can carry is an `auth` error,
 * which the HTTP client would otherwise report as a network failure.
 */
export function normalizeCredential(
  value: string | undefined,
  fieldName: string,
): string {
  const credential = value?.trim() ?? '';
  if (!VISIBLE_ASCII_PATTERN.test(credential)) {
    throw new ProviderError(
      'auth',
      `Credential ${fieldName} is empty or has characters outside visible ASCII`,
    );
  }
  return credential;
}
