import type { IsoDate } from '@/domain/entities/primitives';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { calculateDaylightMs, getSunTimes } from '@/domain/sun/sunTimes';
import { HOUR_MS } from '@/domain/time/durations';
import { addDays, listDates } from '@/domain/time/isoDate';
import {
  getDaySpan,
  getLocalDate,
  getLocalTimeMs,
} from '@/domain/time/localTime';

import type { Alert, AlertContent, DayFigures, SiteSnapshot } from './alert';

const FUTURE_SUMMARY_COUNT = 7;
/** Allows for an inverter that shuts down before sunset on a dark day. */
const MAX_READING_AGE_DAYLIGHT_MS = HOUR_MS;
const COUNTER_RESOLUTION_KWH = 0.1;

function createDailyAlert(
  { site, rules }: SiteSnapshot,
  date: IsoDate,
  content: AlertContent,
): Alert {
  return {
    site,
    content,
    // In UTC, a date keeps its period when the site's time zone changes.
    period: getDaySpan(date, 'utc'),
    dueAtMs: getLocalTimeMs(date, rules.summaryTime, site.timeZone),
  };
}

/** Returns null unless the inverter has reported today. */
export function getTodayFigures({
  site,
  today,
  lastReadingMs,
  todayTotal,
}: Pick<
  SiteSnapshot,
  'site' | 'today' | 'lastReadingMs' | 'todayTotal'
>): DayFigures | null {
  if (lastReadingMs === null || todayTotal === null) return null;
  if (getLocalDate(lastReadingMs, site.timeZone) !== today) return null;

  const { productionKwh, savings } = todayTotal;
  return { productionKwh, savings, measuredAtMs: lastReadingMs };
}

/** Only today's summary has figures, because no code runs at delivery time. */
export function planSummaries(snapshot: SiteSnapshot): Alert[] {
  const { link, today } = snapshot;
  if (link === null) return [];

  const lastDate = addDays(today, FUTURE_SUMMARY_COUNT);
  return listDates({ from: today, to: lastDate }).map(date =>
    createDailyAlert(snapshot, date, {
      type: 'daily_summary',
      figures: date === today ? getTodayFigures(snapshot) : null,
    }),
  );
}

/** Compares a recent reading from after solar noon with the forecast up to that reading. */
export function planLowProduction(snapshot: SiteSnapshot): Alert[] {
  const { site, rules, today, nowMs } = snapshot;
  const figures = getTodayFigures(snapshot);
  if (figures === null) return [];

  const { measuredAtMs, productionKwh } = figures;
  const isBeforeNoon = measuredAtMs < getSunTimes(today, site).solarNoonMs;
  const isStale =
    calculateDaylightMs({ startMs: measuredAtMs, endMs: nowMs }, site) >
    MAX_READING_AGE_DAYLIGHT_MS;
  if (isBeforeNoon || isStale) return [];

  const forecast = createSiteForecast(site);
  const expectedKwh = forecast.getDayKwhUntil(today, measuredAtMs);
  const thresholdKwh = (expectedKwh * rules.lowProductionPct) / 100;
  if (thresholdKwh < COUNTER_RESOLUTION_KWH || productionKwh >= thresholdKwh)
    return [];

  return [
    createDailyAlert(snapshot, today, {
      type: 'low_production',
      figures,
      expectedKwh,
    }),
  ];
}
