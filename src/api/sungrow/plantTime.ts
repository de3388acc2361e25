import { DateTime, FixedOffsetZone } from 'luxon';

const TIMESTAMP_PATTERN = /^(20\d{6})(\d{6})$/;
const UTC_OFFSET_PATTERN =
  /^(?:GMT|UTC)(?:([+-])([01]?\d(?:\.\d+)?)(?::?([0-5]\d))?)?$/;

/** Reads `GMT`, `GMT+7`, `GMT-03:30` and `GMT+5.5`; returns null otherwise. */
export function parseUtcOffsetMinutes(text: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(text.trim());
  if (!match) return null;

  const [, sign, hours = '0', minutes = '0'] = match;
  const offsetMinutes = Math.round(Number(hours) * 60) + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

/**
 * Returns the zone of the plant's timestamps. Sungrow reports only the current
 * offset, so the site's zone supplies the daylight saving rules if it matches.
 */
export function resolvePlantTimeZone(
  siteTimeZone: string,
  utcOffsetMinutes: number | null,
  nowMs: number,
): string {
  const siteOffsetMinutes = DateTime.fromMillis(nowMs, {
    zone: siteTimeZone,
  }).offset;
  return utcOffsetMinutes === null || utcOffsetMinutes === siteOffsetMinutes
    ? siteTimeZone
    : FixedOffsetZone.instance(utcOffsetMinutes).name;
}

/**
 * Returns the instants that a plant-local `timestamp` can denote, in ascending
 * order: two in the hour that repeats when daylight saving time ends, and none
 * in the skipped hour or for a malformed value.
 */
export function listTimestampInstantsMs(
  timestamp: string,
  timeZone: string,
): number[] {
  if (!TIMESTAMP_PATTERN.test(timestamp)) return [];

  const time = DateTime.fromISO(timestamp.replace(TIMESTAMP_PATTERN, '$1T$2'), {
    zone: timeZone,
  });
  if (formatTimestamp(time) !== timestamp) return [];
  return time
    .getPossibleOffsets()
    .map(candidate => candidate.toMillis())
    .sort((first, second) => first - second);
}

export function formatTimestamp(time: DateTime): string {
  // The phone's locale can have other digits or another calendar.
  return time.toFormat('yyyyMMddHHmmss', { locale: 'en-US' });
}
