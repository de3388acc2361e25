import { BRANDS } from '@/api/brands';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { selectSiteLink, updateLink } from '@/slices/links';
import { setIsRefreshing } from '@/slices/syncActivity';
import { selectSyncFailure } from '@/slices/syncFailures';
import type { AppThunk } from '@/store';

import { isQuotaPaused } from './failures';
import type { SyncSession } from './runInverterStage';
import { runInverterStage } from './runInverterStage';
import { storeLiveReading } from './storeLiveReading';

function loadLiveReading(
  { provider, request, requireSite }: SyncSession,
  linkId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    const reading = await provider.fetchCurrent(request);
    dispatch(storeLiveReading(requireSite().id, reading));

    const lastSyncAt = toIsoDateTime(clock.getNowMs());
    dispatch(
      updateLink({
        linkId,
        changes: { status: 'ok', lastSyncAt, hasMeter: reading.hasMeter },
      }),
    );
  };
}

/**
 * Resolves with false when the request failed, and with true when it succeeded
 * or none was due. Only the user can retry rejected keys or an exhausted quota.
 */
export function syncLiveReading(
  siteId: string,
  isManual: boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const link = selectSiteLink(getState(), siteId);
    if (!link || link.status === 'untested') return true;

    const failure = selectSyncFailure(getState(), siteId, 'live');
    // Only a connection test may repeat a login that counts toward a lockout.
    if (failure?.kind === 'auth' && BRANDS[link.brand].hasLoginLockout)
      return true;

    const isPaused =
      link.status === 'auth_failed' || isQuotaPaused(failure, clock.getNowMs());
    if (isPaused && !isManual) return true;

    dispatch(setIsRefreshing({ siteId, isRefreshing: true }));
    const isSuccess = await dispatch(
      runInverterStage({ siteId, stage: 'live' }, session =>
        loadLiveReading(session, link.id),
      ),
    );
    dispatch(setIsRefreshing({ siteId, isRefreshing: false }));
    return isSuccess;
  };
}
