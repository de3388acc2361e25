import type { Credentials, Plant } from '@/api/InverterProvider';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import type { AppThunk } from '@/store';

import { createUnsavedAccount } from './unsavedAccount';

/** Stores nothing. Rejects with a `ProviderError`. */
export function listPlants(
  brand: InverterBrand,
  credentials: Credentials,
): AppThunk<Promise<Plant[]>> {
  return (_dispatch, _getState, { inverterProviders }) =>
    inverterProviders[brand].listPlants(createUnsavedAccount(credentials));
}
