import { calculateDaylightMs } from '@/domain/sun/sunTimes';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import type { Alert, SiteSnapshot } from './alert';

const MIN_OUTAGE_DAYLIGHT_MS = 2 * HOUR_MS;
/** After this time, a fetch no longer shows that the outage continues. */
const MAX_FETCH_AGE_MS = 15 * MINUTE_MS;

/** Measures up to the last successful fetch, so a phone without network reports no outage. */
export function planOfflineAlert({
  site,
  link,
  lastReadingMs,
  nowMs,
}: Pick<SiteSnapshot, 'site' | 'link' | 'lastReadingMs' | 'nowMs'>): Alert[] {
  if (link?.status !== 'ok' || !link.lastSyncAt || lastReadingMs === null)
    return [];

  const fetchedAtMs = Date.parse(link.lastSyncAt);
  // The age is negative after the clock was set back.
  if (Math.abs(nowMs - fetchedAtMs) > MAX_FETCH_AGE_MS) return [];

  const outage = { startMs: lastReadingMs, endMs: fetchedAtMs };
  if (calculateDaylightMs(outage, site) < MIN_OUTAGE_DAYLIGHT_MS) return [];

  const dueAtMs = lastReadingMs + MIN_OUTAGE_DAYLIGHT_MS;
  return [
    {
      site,
      content: { type: 'offline', lastReadingMs },
      period: { startMs: lastReadingMs, endMs: dueAtMs },
      dueAtMs,
    },
  ];
}
