import type { LiveReading } from '@/domain/entities/energy';
import type { Coordinates } from '@/domain/entities/site';
import { isDaylight } from '@/domain/sun/sunPosition';
import { MINUTE_MS } from '@/domain/time/durations';

const MAX_LIVE_AGE_MS = 15 * MINUTE_MS;

/** Many inverters stop reporting at night, so an old reading is then `asleep`. */
export function getFreshness(
  reading: LiveReading,
  nowMs: number,
  coordinates: Coordinates,
): 'live' | 'stale' | 'asleep' {
  if (nowMs - Date.parse(reading.ts) <= MAX_LIVE_AGE_MS) return 'live';
  return isDaylight(nowMs, coordinates) ? 'stale' : 'asleep';
}
