import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { DatabaseReader } from '@/database/createDatabase';
import { isRecordedDay } from '@/domain/energy/dayStatus';
import { sumDailyTotals } from '@/domain/energy/periodTotals';
import type { DailyTotal } from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { SiteForecast } from '@/domain/forecast/siteForecast';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { listHourBuckets } from '@/domain/history/energyBuckets';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { calculateRoiPct } from '@/domain/insights/roi';
import {
  clampDateRange,
  countDays,
  getMonthRange,
  listDates,
  listMonths,
} from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { processInBatches } from '@/workflows/processInBatches';

import type { ReportRequest } from './ReportRequest';
import type { ReportRow } from './reportRows';
import { createHourRow, createPeriodRow } from './reportRows';

/** The longest quarter of a year. */
const MAX_DAY_ROW_COUNT = 92;
const MONTHS_PER_BATCH = 4;

interface ReportTable {
  resolution: 'hour' | 'day' | 'month';
  rows: ReportRow[];
}

export type Report = Awaited<ReturnType<typeof loadReport>>;

/** A row and the total both need each day's forecast, which is slow to compute. */
function createCachedForecast(site: Site): SiteForecast {
  const forecast = createSiteForecast(site);
  return { ...forecast, getDayKwh: memoize(forecast.getDayKwh) };
}

/** Covers every stored day from the install date to `lastDate`. */
function loadRoi(reader: DatabaseReader, site: Site, lastDate: IsoDate) {
  const lifetime = { from: site.installDate, to: lastDate };
  const savings = sumBy(
    reader.readMonthlyTotals(site.id, lifetime),
    month => month.savings,
  );
  return {
    range: {
      ...lifetime,
      from: reader.findFirstDate(site.id, lifetime) ?? lifetime.from,
    },
    savings,
    roiPct: calculateRoiPct(savings, site.systemCost),
  };
}

/** Returns null unless `range` is a single day that has readings. */
function loadHourTable(
  reader: DatabaseReader,
  { site, range }: ReportRequest,
  forecast: SiteForecast,
  today: IsoDate,
): ReportTable | null {
  const date = range.from;
  const readings = date === range.to ? reader.readReadings(site.id, date) : [];
  if (readings.length === 0) return null;

  const forecastCurve = forecast.getPowerCurve(date);
  const hours = listHourBuckets(
    { date, readings, isInProgress: date === today },
    site,
  );
  return {
    resolution: 'hour',
    rows: hours.map(hour => createHourRow(hour, forecastCurve)),
  };
}

function splitIntoDays(dateRange: DateRange): DateRange[] {
  return listDates(dateRange).map(date => ({ from: date, to: date }));
}

/** Calculates every figure of the PDF, and yields to the UI between months. */
export async function loadReport(
  reader: DatabaseReader,
  nowMs: number,
  request: ReportRequest,
) {
  const { site, range, onProgress, signal } = request;
  const bounds = {
    installDate: site.installDate,
    today: getLocalDate(nowMs, site.timeZone),
  };
  const forecast = createCachedForecast(site);
  const days: DailyTotal[] = [];
  const table: ReportTable = {
    resolution: countDays(range) > MAX_DAY_ROW_COUNT ? 'month' : 'day',
    rows: [],
  };

  await processInBatches(
    listMonths(range),
    month => {
      const monthRange = clampDateRange(getMonthRange(month), range);
      const monthDays = reader.readDailyTotals(site.id, monthRange);
      const periods =
        table.resolution === 'month' ? [monthRange] : splitIntoDays(monthRange);
      days.push(...monthDays);
      table.rows.push(
        ...periods.map(period =>
          createPeriodRow(period, monthDays, forecast, bounds),
        ),
      );
    },
    { batchSize: MONTHS_PER_BATCH, onProgress, signal },
  );

  const recordedDays = days.filter(isRecordedDay);
  return {
    site,
    range,
    createdAtMs: nowMs,
    totals: sumDailyTotals(recordedDays),
    statistics: calculatePeriodStatistics(days, bounds),
    fallbackDays: recordedDays.filter(day => day.priceBasis === 'fallback'),
    roi: loadRoi(reader, site, range.to),
    table: loadHourTable(reader, request, forecast, bounds.today) ?? table,
    totalRow: createPeriodRow(range, days, forecast, bounds),
  };
}
