import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { AlertType } from '@/domain/entities/alertRule';

import type { Alert, SiteSnapshot } from './alert';
import { getAlertId } from './alert';
import type { AlertRecord } from './alertLog';
import {
  createPendingRecord,
  extendPeriod,
  isSameEvent,
  listDeliveredRecords,
} from './alertLog';
import { planLowProduction, planSummaries } from './dailyAlerts';
import { planOfflineAlert } from './offlineAlert';
import { planPriceSpikes } from './priceSpikes';

/** The limit of iOS. */
const MAX_PENDING_COUNT = 64;
/** Replacing a notification this close to its delivery could deliver both. */
const MIN_REPLACEMENT_LEAD_MS = 10_000;

const PLANNERS: Record<AlertType, (snapshot: SiteSnapshot) => Alert[]> = {
  daily_summary: planSummaries,
  low_production: planLowProduction,
  offline: planOfflineAlert,
  price_spike: planPriceSpikes,
};

interface PlanInput {
  snapshots: SiteSnapshot[];
  log: AlertRecord[];
  /** The notifications that the system has not delivered yet. */
  scheduledIds: string[];
  nowMs: number;
}

export interface NotificationPlan {
  idsToCancel: string[];
  /** Includes unchanged alerts: Android drops the alarms of a force-stopped app. */
  alertsToSchedule: Alert[];
  log: AlertRecord[];
}

export function planNotifications({
  snapshots,
  log,
  scheduledIds,
  nowMs,
}: PlanInput): NotificationPlan {
  const alerts = snapshots.flatMap(snapshot =>
    snapshot.rules.enabledTypes.flatMap(type => PLANNERS[type](snapshot)),
  );
  const deliveredRecords = listDeliveredRecords(log, scheduledIds, nowMs);

  function isDelivered(alert: Alert): boolean {
    return deliveredRecords.some(record => isSameEvent(record, alert));
  }

  /** Due, and still with the system, which can deliver late. */
  function isAwaitingDelivery(alert: Alert): boolean {
    const id = getAlertId(alert);
    return (
      alert.dueAtMs < nowMs + MIN_REPLACEMENT_LEAD_MS &&
      scheduledIds.includes(id) &&
      log.some(record => record.id === id && record.dueAtMs === alert.dueAtMs)
    );
  }

  /** The other types report a problem, so they are delivered late instead. */
  function isMissedSummary(alert: Alert): boolean {
    return (
      alert.content.type === 'daily_summary' &&
      alert.dueAtMs < nowMs &&
      !isAwaitingDelivery(alert)
    );
  }

  const pendingAlerts = sortBy(
    alerts.filter(alert => !isDelivered(alert) && !isMissedSummary(alert)),
    ['dueAtMs'],
  ).slice(0, MAX_PENDING_COUNT);

  return {
    idsToCancel: difference(scheduledIds, pendingAlerts.map(getAlertId)),
    alertsToSchedule: pendingAlerts.filter(alert => !isAwaitingDelivery(alert)),
    log: [
      ...deliveredRecords.map(record => extendPeriod(record, alerts)),
      ...pendingAlerts.map(createPendingRecord),
    ],
  };
}
