import { ProviderError } from '@/api/ProviderError';

/** Returns the result of `parse` or its ProviderError. Rethrows any other error. */
export function catchProviderError<Result>(
  parse: () => Result,
): Result | ProviderError {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ProviderError) return error;
    throw error;
  }
}
