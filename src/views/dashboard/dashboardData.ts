import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import type { LiveReading, Reading } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { PowerPoint } from '@/domain/forecast/powerCurve';
import { integratePowerKwh } from '@/domain/forecast/powerCurve';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { getSunTimes } from '@/domain/sun/sunTimes';
import { addDays } from '@/domain/time/isoDate';
import type { TimeSpan } from '@/domain/time/localTime';
import { getDaySpan } from '@/domain/time/localTime';

/** Below this share of `forecastDayKwh`, the relative deviation is dominated by noise. */
const MIN_COMPARABLE_SHARE = 0.03;

export type DashboardData = ReturnType<typeof loadDashboard>;

function listPowerPoints(
  readings: Reading[],
  liveReading: LiveReading | null,
  { startMs, endMs }: TimeSpan,
): PowerPoint[] {
  const isLiveNewest =
    liveReading !== null && readings.every(({ ts }) => ts < liveReading.ts);
  return (isLiveNewest ? [...readings, liveReading] : readings)
    .map(({ ts, powerW }) => ({ timeMs: Date.parse(ts), powerW }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}

/**
 * The energy comes from the daily total of `date` and not from the counters of
 * `liveReading`, which can belong to an earlier day.
 */
export function loadDashboard(
  reader: DatabaseReader,
  site: Site,
  date: IsoDate,
  liveReading: LiveReading | null,
) {
  const daySpan = getDaySpan(date, site.timeZone);
  const total = reader.readDailyTotal(site.id, date);
  const readings = reader.readReadings(site.id, date);
  const actualCurve = listPowerPoints(readings, liveReading, daySpan);

  const forecastCurve = createSiteForecast(site).getPowerCurve(date);
  const forecastDayKwh = integratePowerKwh(forecastCurve);
  const lastReadingMs = actualCurve.at(-1)?.timeMs ?? daySpan.startMs;
  const forecastSoFarKwh = integratePowerKwh(forecastCurve, lastReadingMs);
  const isComparable =
    total !== null && forecastSoFarKwh > forecastDayKwh * MIN_COMPARABLE_SHARE;

  return {
    date,
    daySpan,
    sunTimes: getSunTimes(date, site),
    total,
    actualCurve,
    forecastCurve,
    forecastDayKwh,
    comparison: isComparable
      ? { actualKwh: total.productionKwh, expectedKwh: forecastSoFarKwh }
      : null,
    prices: {
      today: readDayPrices(reader, site, date),
      tomorrow: readDayPrices(reader, site, addDays(date, 1)),
    },
  };
}
