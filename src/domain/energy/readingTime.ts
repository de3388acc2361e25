import type { Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import { HOUR_MS } from '@/domain/time/durations';
import type { TimeSpan } from '@/domain/time/localTime';
import { getLocalDate } from '@/domain/time/localTime';

export const INTERVALS_PER_HOUR = HOUR_MS / READING_INTERVAL_MS;

/** The start of the reading interval that contains `timeMs`. */
export function getIntervalStartMs(timeMs: number): number {
  return timeMs - (timeMs % READING_INTERVAL_MS);
}

export function getReadingDate(
  { ts }: Pick<Reading, 'ts'>,
  timeZone: string,
): IsoDate {
  return getLocalDate(Date.parse(ts), timeZone);
}

export function isReadingInSpan(
  { ts }: Reading,
  { startMs, endMs }: TimeSpan,
): boolean {
  const timeMs = Date.parse(ts);
  return timeMs >= startMs && timeMs < endMs;
}
