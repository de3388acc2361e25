import { setHasPriceToken } from '@/slices/syncActivity';
import type { AppThunk } from '@/store';

/** All sites share one ENTSO-E token. */
export const PRICE_TOKEN_KEY = 'entsoe-token';

/** Also updates `selectHasPriceToken`. Rejects while the keychain is locked. */
export function readPriceToken(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { credentialStore }) => {
    const token = await credentialStore.readSecret(PRICE_TOKEN_KEY);
    dispatch(setHasPriceToken(token !== null));
    return token;
  };
}
