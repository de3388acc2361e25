import { scaleLinear } from 'd3-scale';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { DatabaseReader } from '@/database/createDatabase';
import type { DayStatus } from '@/domain/energy/dayStatus';
import { getDayStatus, isRecordedDay } from '@/domain/energy/dayStatus';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { clampDateRange, listDates } from '@/domain/time/isoDate';

/** The upper end of the colour scale in a month without production. */
const DEFAULT_SCALE_MAX_KWH = 1;

export interface CalendarDay {
  date: IsoDate;
  status: DayStatus;
  /** Null for a missing day and for a date without a daily total. */
  productionKwh: number | null;
}

export type CalendarMonth = ReturnType<typeof loadCalendarMonth>;

/** The highest daily production, rounded up to a short number for the legend. */
function calculateScaleMaxKwh(days: CalendarDay[]): number {
  const highestKwh = Math.max(...days.map(day => day.productionKwh ?? 0));
  if (highestKwh === 0) return DEFAULT_SCALE_MAX_KWH;
  return Math.max(...scaleLinear().domain([0, highestKwh]).nice().domain());
}

/** `historyRange` ends today and overlaps `monthRange`. */
export function loadCalendarMonth(
  reader: DatabaseReader,
  site: Site,
  monthRange: DateRange,
  historyRange: DateRange,
) {
  const bounds = { installDate: site.installDate, today: historyRange.to };
  const totals = reader.readDailyTotals(
    site.id,
    clampDateRange(monthRange, historyRange),
  );
  const totalByDate = keyBy(totals, total => total.date);

  const days = listDates(monthRange).map((date): CalendarDay => {
    const total = totalByDate[date];
    const status = getDayStatus(date, total, bounds);
    const productionKwh =
      total && status !== 'missing' ? total.productionKwh : null;
    return { date, status, productionKwh };
  });

  return {
    monthRange,
    days,
    scaleMaxKwh: calculateScaleMaxKwh(days),
    productionKwh: totals.some(isRecordedDay)
      ? sumBy(totals, total => total.productionKwh)
      : null,
    statistics: calculatePeriodStatistics(totals, bounds),
  };
}
