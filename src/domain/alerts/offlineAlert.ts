import { calculateDaylightMs } from '@/domain/sun/sunTimes';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { TimeSpan } from '@/domain/time/localTime';

import type { Alert, SiteSnapshot } from './alert';

const MIN_OUTAGE_DAYLIGHT_MS = 2 * HOUR_MS;
/** After this time, a fetch no longer shows that the outage continues. */
const MAX_FETCH_AGE_MS = 15 * MINUTE_MS;

type OutageInput = Pick<SiteSnapshot, 'site' | 'link' | 'lastReadingMs'>;

/** Ends at the last successful fetch, so a phone without network finds no outage. */
export function findOutage({
  site,
  link,
  lastReadingMs,
}: OutageInput): TimeSpan | null {
  if (link?.status !== 'ok' || !link.lastSyncAt || lastReadingMs === null)
    return null;

  const span = { startMs: lastReadingMs, endMs: Date.parse(link.lastSyncAt) };
  return calculateDaylightMs(span, site) < MIN_OUTAGE_DAYLIGHT_MS ? null : span;
}

export function planOfflineAlert(
  snapshot: OutageInput & Pick<SiteSnapshot, 'nowMs'>,
): Alert[] {
  const { site, nowMs } = snapshot;
  const outage = findOutage(snapshot);
  // The age is negative after the clock was set back.
  if (!outage || Math.abs(nowMs - outage.endMs) > MAX_FETCH_AGE_MS) return [];

  const lastReadingMs = outage.startMs;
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
