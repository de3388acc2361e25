import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { logError } from '@/log';
import { selectLinks } from '@/slices/links';
import { selectIsOnline, setIsOnline } from '@/slices/runtime';
import { selectSettings } from '@/slices/settings';
import { selectSyncFailures } from '@/slices/syncFailures';
import { checkNetwork } from '@/workflows/sync/checkNetwork';
import { isAwaitingRetry } from '@/workflows/sync/failures';
import { syncAllSites, syncSeries, syncSite } from '@/workflows/sync/syncSite';

function useNetworkStatus(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(checkNetwork());
    return network.subscribeToChanges(isOnline =>
      dispatch(setIsOnline(isOnline)),
    );
  }, [dispatch, network]);
}

function usePeriodicSync(refreshMin: number): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const isOnline = useAppSelector(selectIsOnline);

  // Offline, a sync sends no request but still resumes a recalculation.
  useEffect(() => {
    if (!isInForeground) return;
    const startSync = () => void dispatch(syncAllSites());
    startSync();
    const timer = setInterval(startSync, refreshMin * MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch, isInForeground, isOnline, refreshMin]);
}

function useSyncRetries(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const failuresBySiteId = useAppSelector(selectSyncFailures);

  useEffect(() => {
    if (!isInForeground) return;
    const nowMs = clock.getNowMs();
    const timers = Object.entries(failuresBySiteId).flatMap(
      ([siteId, failures]) =>
        Object.entries(failures).flatMap(([stage, failure]) => {
          if (failure.retryAtMs === null || !isAwaitingRetry(failure, nowMs))
            return [];
          return setTimeout(() => {
            if (stage === 'live') void dispatch(syncSite(siteId));
            else void dispatch(syncSeries(siteId));
          }, failure.retryAtMs - nowMs);
        }),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [clock, dispatch, failuresBySiteId, isInForeground]);
}

function useBackgroundTask(refreshMin: number): void {
  const { backgroundScheduler } = useServices();
  const hasLink = useAppSelector(state => selectLinks(state).length > 0);

  useEffect(() => {
    const update = hasLink
      ? backgroundScheduler.registerSyncTask(refreshMin)
      : backgroundScheduler.unregisterSyncTask();
    update.catch((error: unknown) =>
      logError('Updating the background task failed', error),
    );
  }, [backgroundScheduler, hasLink, refreshMin]);
}

/** Syncs on open, on return to the foreground, on reconnect, at the set interval and after a backoff. */
export function useAutomaticSync(): void {
  const refreshMin = useAppSelector(state => selectSettings(state).refreshMin);

  useNetworkStatus();
  usePeriodicSync(refreshMin);
  useSyncRetries();
  useBackgroundTask(refreshMin);
}
