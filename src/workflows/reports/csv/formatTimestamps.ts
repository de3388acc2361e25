import { memoize } from 'es-toolkit/function/memoize';
import { FixedOffsetZone, IANAZone } from 'luxon';

import type { Reading } from '@/domain/entities/energy';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';

const HOUR_PREFIX_LENGTH = 'yyyy-MM-ddTHH:'.length;

/** Formatting a date is slow, so the times of one hour share it. They are whole minutes. */
function formatWithOffset(timesMs: number[], offsetMin: number): string[] {
  const suffix = FixedOffsetZone.instance(offsetMin).formatOffset(0, 'short');
  const formatHour = memoize((hourStartMs: number) =>
    toIsoDateTime(hourStartMs).slice(0, HOUR_PREFIX_LENGTH),
  );
  return timesMs.map(timeMs => {
    const localMs = timeMs + offsetMin * MINUTE_MS;
    const hourStartMs = Math.floor(localMs / HOUR_MS) * HOUR_MS;
    const minute = String((localMs - hourStartMs) / MINUTE_MS).padStart(2, '0');
    return `${formatHour(hourStartMs)}${minute}:00${suffix}`;
  });
}

/**
 * An offset lookup calls Intl and is slow, so only the first and last time are
 * looked up. A list that spans a DST change is bisected.
 */
function formatInZone(timesMs: number[], zone: IANAZone): string[] {
  const firstMs = timesMs.at(0);
  const lastMs = timesMs.at(-1);
  if (firstMs === undefined || lastMs === undefined) return [];

  const offsetMin = zone.offset(firstMs);
  if (firstMs === lastMs || offsetMin === zone.offset(lastMs)) {
    return formatWithOffset(timesMs, offsetMin);
  }
  const middleIndex = Math.floor(timesMs.length / 2);
  return [
    ...formatInZone(timesMs.slice(0, middleIndex), zone),
    ...formatInZone(timesMs.slice(middleIndex), zone),
  ];
}

/** "2026-06-15T13:05:00+02:00" for each of one day's readings, in ascending order. */
export function formatTimestamps(
  readings: Reading[],
  timeZone: string,
): string[] {
  return formatInZone(
    readings.map(({ ts }) => Date.parse(ts)),
    IANAZone.create(timeZone),
  );
}
