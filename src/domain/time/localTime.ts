import { DateTime } from 'luxon';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';

import { addDays } from './isoDate';

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getLocalDate(timeMs: number, timeZone: string): IsoDate {
  const date = DateTime.fromMillis(timeMs, { zone: timeZone }).toISODate();
  if (date === null) {
    throw new RangeError(`Invalid timeMs ${timeMs} or timeZone "${timeZone}"`);
  }
  return date;
}

/** The instant of `time` (`HH:mm`). A time that DST skips moves forward. */
export function getLocalTimeMs(
  date: IsoDate,
  time: string,
  timeZone: string,
): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
}

/** From the local midnight that starts `from` to the one that ends `to`. */
export function getRangeSpan(
  { from, to }: DateRange,
  timeZone: string,
): TimeSpan {
  return {
    startMs: getLocalTimeMs(from, '00:00', timeZone),
    endMs: getLocalTimeMs(addDays(to, 1), '00:00', timeZone),
  };
}

/** From local midnight to the next, which is 23 or 25 hours at a DST change. */
export function getDaySpan(date: IsoDate, timeZone: string): TimeSpan {
  return getRangeSpan({ from: date, to: date }, timeZone);
}
