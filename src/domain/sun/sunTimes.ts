import { getTimes } from 'suncalc';

import type { IsoDate } from '@/domain/entities/primitives';
import type { Coordinates, SiteLocation } from '@/domain/entities/site';
import { DAY_MS } from '@/domain/time/durations';
import type { TimeSpan } from '@/domain/time/localTime';
import { getLocalTimeMs } from '@/domain/time/localTime';

/** Epoch milliseconds. A polar day or night has a null sunrise and sunset. */
export interface SunTimes {
  sunriseMs: number | null;
  solarNoonMs: number;
  /** Follows solar noon, so at high latitudes it can be after local midnight. */
  sunsetMs: number | null;
}

/** Returns the events of the solar day that contains 12:00 local time of `date`. */
export function getSunTimes(
  date: IsoDate,
  { lat, lon, timeZone }: SiteLocation,
): SunTimes {
  const localNoon = new Date(getLocalTimeMs(date, '12:00', timeZone));
  const { sunrise, solarNoon, sunset } = getTimes(localNoon, lat, lon);
  return {
    sunriseMs: sunrise?.getTime() ?? null,
    solarNoonMs: solarNoon.getTime(),
    sunsetMs: sunset?.getTime() ?? null,
  };
}

/** Daylight of the solar day that contains `timeMs`; empty in polar night. */
function getDaylightSpan(timeMs: number, { lat, lon }: Coordinates): TimeSpan {
  const { nadir, sunrise, sunset, alwaysDown } = getTimes(
    new Date(timeMs),
    lat,
    lon,
  );
  if (alwaysDown) return { startMs: timeMs, endMs: timeMs };

  // Under the midnight sun, consecutive solar days meet at the nadir.
  const start = sunrise ?? nadir;
  const end = sunset ?? getTimes(new Date(timeMs + DAY_MS), lat, lon).nadir;
  return { startMs: start.getTime(), endMs: end.getTime() };
}

/** Returns the daylight duration within the span; 0 when `endMs` precedes `startMs`. */
export function calculateDaylightMs(
  { startMs, endMs }: TimeSpan,
  coordinates: Coordinates,
): number {
  // Mean solar noons identify each solar day exactly once.
  const noonOffsetMs = DAY_MS * (0.5 - coordinates.lon / 360);
  const firstDayIndex = Math.floor((startMs - noonOffsetMs) / DAY_MS);
  const lastDayIndex = Math.ceil((endMs - noonOffsetMs) / DAY_MS);

  let daylightMs = 0;
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    const daylight = getDaylightSpan(
      dayIndex * DAY_MS + noonOffsetMs,
      coordinates,
    );
    const overlapMs =
      Math.min(endMs, daylight.endMs) - Math.max(startMs, daylight.startMs);
    daylightMs += Math.max(0, overlapMs);
  }
  return daylightMs;
}
