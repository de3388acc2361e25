import type { DatabaseReader } from '@/database/createDatabase';
import { isRecordedDay } from '@/domain/energy/dayStatus';
import type { PeriodTotals } from '@/domain/energy/periodTotals';
import { sumDailyTotals } from '@/domain/energy/periodTotals';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { includesDate } from '@/domain/time/dateSet';
import { isDateInRange } from '@/domain/time/isoDate';

export interface RangeSummary {
  totals: PeriodTotals;
  missingDayCount: number;
  /** Null when the range has daily totals but no readings. */
  firstReadingDate: IsoDate | null;
  /** Days before `firstReadingDate` have energy that a CSV file would omit. */
  hasEarlierTotals: boolean;
  /** The same for days after it, as after an absence of more than 90 days. */
  hasReadingGap: boolean;
}

/**
 * Returns null when nothing was recorded in `range`. Sync has loaded the readings
 * of `loadedDates`, so the search for a gap skips them.
 */
export function loadRangeSummary(
  reader: DatabaseReader,
  { id: siteId, installDate }: Site,
  range: DateRange,
  today: IsoDate,
  loadedDates: DateRange[],
): RangeSummary | null {
  const days = reader
    .readDailyTotals(siteId, range)
    .filter(day => isDateInRange(day.date, { from: installDate, to: today }));
  const recordedDays = days.filter(isRecordedDay);
  if (recordedDays.length === 0) return null;

  const firstReadingDate =
    days.find(day => reader.readReadingDay(siteId, day.date))?.date ?? null;
  return {
    totals: sumDailyTotals(recordedDays),
    missingDayCount: calculatePeriodStatistics(days, { installDate, today })
      .missingDayCount,
    firstReadingDate,
    hasEarlierTotals:
      firstReadingDate !== null &&
      recordedDays.some(day => day.date < firstReadingDate),
    hasReadingGap:
      firstReadingDate !== null &&
      recordedDays.some(
        ({ date }) =>
          date > firstReadingDate &&
          !includesDate(loadedDates, date) &&
          !reader.readReadingDay(siteId, date),
      ),
  };
}
