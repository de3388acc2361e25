import { groupBy } from 'es-toolkit/array/groupBy';
import { z } from 'zod';

import { alertRuleSchema } from '@/domain/entities/alertRule';
import { DAY_MS } from '@/domain/time/durations';

import type { Alert } from './alert';
import { getAlertId } from './alert';

/** Per site and type. A limit by age would empty the log when the clock jumps. */
const MAX_DELIVERED_COUNT = 16;
const MAX_CLOCK_SETBACK_MS = DAY_MS;

export const alertRecordSchema = z.object({
  id: z.string(),
  siteId: alertRuleSchema.shape.siteId,
  type: alertRuleSchema.shape.type,
  period: z.object({ startMs: z.number(), endMs: z.number() }),
  dueAtMs: z.number(),
  isDelivered: z.boolean(),
});

export type AlertRecord = z.infer<typeof alertRecordSchema>;

export function createPendingRecord(alert: Alert): AlertRecord {
  return {
    id: getAlertId(alert),
    siteId: alert.site.id,
    type: alert.content.type,
    period: alert.period,
    dueAtMs: alert.dueAtMs,
    isDelivered: false,
  };
}

export function isSameEvent(record: AlertRecord, alert: Alert): boolean {
  return (
    record.siteId === alert.site.id &&
    record.type === alert.content.type &&
    record.period.startMs < alert.period.endMs &&
    alert.period.startMs < record.period.endMs
  );
}

/**
 * The system reports no deliveries, so an alert counts as delivered once it has
 * left `scheduledIds`. One that is not due for more than a day was lost instead.
 */
export function listDeliveredRecords(
  log: AlertRecord[],
  scheduledIds: string[],
  nowMs: number,
): AlertRecord[] {
  const records = log
    .filter(
      ({ id, dueAtMs, isDelivered }) =>
        isDelivered ||
        (!scheduledIds.includes(id) && dueAtMs < nowMs + MAX_CLOCK_SETBACK_MS),
    )
    .map(record => ({ ...record, isDelivered: true }));

  return Object.values(
    groupBy(records, ({ siteId, type }) => `${type}.${siteId}`),
  ).flatMap(group => group.slice(-MAX_DELIVERED_COUNT));
}

/** A price spike grows when newly published prices continue it. */
export function extendPeriod(
  record: AlertRecord,
  alerts: Alert[],
): AlertRecord {
  const endTimesMs = alerts
    .filter(alert => isSameEvent(record, alert))
    .map(({ period }) => period.endMs);
  const endMs = Math.max(record.period.endMs, ...endTimesMs);
  return { ...record, period: { ...record.period, endMs } };
}
