import type { DatabaseReader } from '@/database/createDatabase';
import { isRecordedDay } from '@/domain/energy/dayStatus';
import type { PeriodTotals } from '@/domain/energy/periodTotals';
import { sumDailyTotals } from '@/domain/energy/periodTotals';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { isDateInRange } from '@/domain/time/isoDate';

export interface RangeSummary {
  totals: PeriodTotals;
  missingDayCount: number;
  /** Null when the range has daily totals but no readings. */
  firstReadingDate: IsoDate | null;
  /** Days before `firstReadingDate` have energy that a CSV file would omit. */
  hasEarlierTotals: boolean;
}

/** Returns null when nothing was recorded in `range`. */
export function loadRangeSummary(
  reader: DatabaseReader,
  { id: siteId, installDate }: Site,
  range: DateRange,
  today: IsoDate,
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
  };
}
