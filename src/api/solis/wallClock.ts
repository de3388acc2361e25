import { Info } from 'luxon';

import type { IsoDate } from '@/domain/entities/primitives';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

/**
 * Returns a function that converts the `HH:mm:ss` times of one date's series,
 * passed in series order, to epoch milliseconds. In the hour that repeats when
 * DST ends, a time that does not advance the series is the second occurrence.
 * A time in the hour that the start of DST skips gives null.
 */
export function createWallClockResolver(date: IsoDate, timeZone: string) {
  const zone = Info.normalizeZone(timeZone);
  const offsetBeforeMin = zone.offset(Date.parse(date) - DAY_MS);
  const offsetAfterMin = zone.offset(Date.parse(date) + 2 * DAY_MS);
  let latestWallClockMs = -Infinity;

  return (time: string): number | null => {
    const wallClockMs = Date.parse(`${date}T${time}Z`);
    const subtractOffset = (offsetMin: number) =>
      wallClockMs - offsetMin * MINUTE_MS;
    // A zone lookup per point is slow, and only needed near a transition.
    if (offsetBeforeMin === offsetAfterMin) {
      return subtractOffset(offsetBeforeMin);
    }

    const isRepeated = wallClockMs <= latestWallClockMs;
    latestWallClockMs = Math.max(latestWallClockMs, wallClockMs);
    const occurrencesMs = [offsetBeforeMin, offsetAfterMin]
      .filter(offsetMin => zone.offset(subtractOffset(offsetMin)) === offsetMin)
      .map(subtractOffset);
    return occurrencesMs.at(isRepeated ? -1 : 0) ?? null;
  };
}
