import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getAlertId } from '@/domain/alerts/alert';
import type { NotificationPlan } from '@/domain/alerts/planNotifications';
import { planNotifications } from '@/domain/alerts/planNotifications';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { logError } from '@/log';
import {
  removeAlertRecords,
  selectAlertLog,
  setAlertLog,
} from '@/slices/alertLog';
import { selectStorageStatus } from '@/slices/runtime';
import { selectSettings } from '@/slices/settings';
import { selectSite, selectSites } from '@/slices/sites';
import type { AppThunk } from '@/store';
import type { Localization } from '@/translations/localization';
import { getLocalization } from '@/translations/localization';
import { flushState } from '@/workflows/storage/flushState';

import { describeAlert } from './describeAlert';
import { readSiteSnapshots } from './readSiteSnapshots';

const TASK_KEY = 'notifications';

function createPlan(): AppThunk<Promise<NotificationPlan>> {
  return async (_dispatch, getState, { clock, database, notifier }) => {
    const isPermitted = (await notifier.getPermissionStatus()) === 'granted';
    const scheduledIds = await notifier.listScheduledIds();

    const state = getState();
    const nowMs = clock.getNowMs();
    return planNotifications({
      snapshots: isPermitted ? readSiteSnapshots(database, state, nowMs) : [],
      // A restore keeps the log, but can remove sites.
      log: selectAlertLog(state).filter(({ siteId }) =>
        selectSite(state, siteId),
      ),
      scheduledIds,
      nowMs,
    });
  };
}

/** Stores the log first, so a kill can lose an alert but cannot repeat one. */
function scheduleAlerts(
  { alertsToSchedule, log }: NotificationPlan,
  localization: Localization,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    const remainingIds = new Set(alertsToSchedule.map(getAlertId));
    try {
      if (!isEqual(log, selectAlertLog(getState()))) {
        dispatch(setAlertLog(log));
        await dispatch(flushState());
      }
      for (const alert of alertsToSchedule) {
        const id = getAlertId(alert);
        await notifier.scheduleNotification({
          id,
          siteId: alert.site.id,
          deliverAt: toIsoDateTime(alert.dueAtMs),
          ...describeAlert(alert.content, alert.site, localization),
        });
        remainingIds.delete(id);
      }
    } catch (error) {
      // The next update would take a record without a notification as delivered.
      const scheduledIds = await notifier.listScheduledIds();
      dispatch(removeAlertRecords(difference([...remainingIds], scheduledIds)));
      throw error;
    }
  };
}

function runUpdate(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device, notifier }) => {
    // Until the storage is open, the state has no rules and would cancel everything.
    if (selectStorageStatus(getState()) !== 'ready') return false;

    try {
      const settings = selectSettings(getState());
      const localization = getLocalization(settings, device.getLocale());
      await notifier.configureChannel(localization.t('alerts.title'));

      const plan = await dispatch(createPlan());
      for (const id of plan.idsToCancel) await notifier.cancelNotification(id);
      await notifier.dismissNotifications({
        exceptSiteIds: selectSites(getState()).map(site => site.id),
      });
      await dispatch(scheduleAlerts(plan, localization));
      return true;
    } catch (error) {
      logError('Updating the notifications failed', error);
      return false;
    }
  };
}

/**
 * Makes the scheduled notifications match the rules, sites, data and settings,
 * cancels all others, and dismisses the delivered ones of deleted sites.
 * Idempotent. Never rejects; resolves with true on success.
 */
export function updateNotifications(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { runningTasks }) => {
    // A running update has read an older state. All callers that wait for it share the next one.
    await runningTasks.get(TASK_KEY);
    const update =
      runningTasks.get(TASK_KEY) ??
      dispatch(runUpdate()).finally(() => runningTasks.delete(TASK_KEY));
    runningTasks.set(TASK_KEY, update);
    return update;
  };
}
