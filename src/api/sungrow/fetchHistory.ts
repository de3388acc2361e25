import { DateTime } from 'luxon';

import type { HistoryRequest } from '@/api/InverterProvider';
import {
  getIntervalStartMs,
  isReadingInSpan,
} from '@/domain/energy/readingTime';
import type { Reading } from '@/domain/entities/energy';
import type { DateRange } from '@/domain/entities/primitives';
import { getRangeSpan } from '@/domain/time/localTime';

import { isParameterRejected } from './envelope';
import type { MinuteRow } from './historyResponses';
import { parseMinuteHistory } from './historyResponses';
import type { PlantContext } from './plantContext';
import { convertToReadings } from './readings';
import { createMinuteHistoryRequest } from './requests';

/** The documented limit. Some applications appear to have a lower one. */
const MAX_WINDOW_MINUTES = 180;

/** Halving again would move the window bounds off the 5-minute grid. */
const MIN_WINDOW_MINUTES = 45;

/** Sungrow measures a span between wall-clock times, without daylight saving. */
function convertToWallClock(timeMs: number, zone: string): DateTime {
  return DateTime.fromMillis(timeMs, { zone }).setZone('utc', {
    keepLocalTime: true,
  });
}

/** Adjacent windows share their bound, so the result has duplicate rows. */
async function fetchMinuteRows(
  context: PlantContext,
  startMs: number,
  endMs: number,
): Promise<MinuteRow[]> {
  const { timeZone } = context.profile;
  const end = convertToWallClock(endMs, timeZone);
  const rows: MinuteRow[] = [];
  let windowStart = convertToWallClock(startMs, timeZone);
  let windowMinutes = MAX_WINDOW_MINUTES;

  while (windowStart < end) {
    const windowEnd = DateTime.min(
      windowStart.plus({ minutes: windowMinutes }),
      end,
    );
    const envelope = await context.callEndpoint(
      createMinuteHistoryRequest(context.plantGroup, windowStart, windowEnd),
    );
    if (isParameterRejected(envelope) && windowMinutes > MIN_WINDOW_MINUTES) {
      windowMinutes /= 2;
    } else {
      rows.push(...parseMinuteHistory(envelope, timeZone));
      windowStart = windowEnd;
    }
  }
  return rows;
}

export async function fetchHistory(
  context: PlantContext,
  { timeZone, hasMeter, since }: HistoryRequest,
  dateRange: DateRange,
): Promise<Reading[]> {
  const span = getRangeSpan(dateRange, timeZone);
  const startMs = since ? Date.parse(since) : span.startMs;
  const latestRowMs = getIntervalStartMs(context.nowMs);
  const rows = await fetchMinuteRows(
    context,
    startMs,
    Math.min(span.endMs, latestRowMs),
  );
  return convertToReadings(rows, hasMeter).filter(reading =>
    isReadingInSpan(reading, { ...span, startMs }),
  );
}
