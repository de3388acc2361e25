import { toIsoDateTime, toUtcDate } from '@/domain/time/isoDate';
import { getDaySpan } from '@/domain/time/localTime';
import { selectSites } from '@/slices/sites';
import { setHasPriceToken } from '@/slices/syncActivity';
import { clearSyncFailure } from '@/slices/syncFailures';
import type { AppThunk } from '@/store';
import { deleteObsoleteSecrets } from '@/workflows/storage/obsoleteSecrets';

import { PRICE_TOKEN_KEY } from './readPriceToken';
import { syncAllPrices } from './syncPrices';

/**
 * Requests today's prices and stores nothing. Resolves with false when the token
 * is accepted but `zone` has no prices. Rejects with a `ProviderError`.
 */
export function testPriceToken(
  token: string,
  zone: string,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { clock, priceProvider }) => {
    const { startMs, endMs } = getDaySpan(toUtcDate(clock.getNowMs()), 'UTC');
    const points = await priceProvider.fetchPrices({
      token: token.trim(),
      zone,
      start: toIsoDateTime(startMs),
      end: toIsoDateTime(endMs),
    });
    return points.length > 0;
  };
}

/** The prices of every site load afterwards. */
export function savePriceToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentialStore }) => {
    await dispatch(deleteObsoleteSecrets());
    await credentialStore.writeSecret(PRICE_TOKEN_KEY, token.trim());
    dispatch(setHasPriceToken(true));
    for (const { id: siteId } of selectSites(getState())) {
      dispatch(clearSyncFailure({ siteId, stage: 'prices' }));
      void dispatch(syncAllPrices(siteId));
    }
  };
}

/** The stored prices stay. */
export function removePriceToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentialStore }) => {
    await credentialStore.deleteSecret(PRICE_TOKEN_KEY);
    dispatch(setHasPriceToken(false));
    for (const { id: siteId } of selectSites(getState())) {
      dispatch(clearSyncFailure({ siteId, stage: 'prices' }));
    }
  };
}
