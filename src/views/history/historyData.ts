import type { DatabaseReader } from '@/database/createDatabase';
import { isRecordedDay } from '@/domain/energy/dayStatus';
import { sumDailyTotals } from '@/domain/energy/periodTotals';
import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { calculateEnergyBreakdown } from '@/domain/history/energyBreakdown';
import {
  listDayBuckets,
  listHourBuckets,
  listMonthBuckets,
} from '@/domain/history/energyBuckets';
import type { Period } from '@/domain/history/period';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { clampDateRange } from '@/domain/time/isoDate';

export type HistoryData = ReturnType<typeof loadHistory>;

/** `historyRange` ends today and contains `period.date`. Only a day reads readings. */
export function loadHistory(
  reader: DatabaseReader,
  site: Site,
  period: Period,
  historyRange: DateRange,
) {
  const { unit, date, range } = period;
  const bounds = { installDate: site.installDate, today: historyRange.to };
  const days = reader.readDailyTotals(
    site.id,
    clampDateRange(range, historyRange),
  );
  const recordedDays = days.filter(isRecordedDay);
  const totals = sumDailyTotals(recordedDays);
  const { gridCost, importKwh } = totals;
  const readings = unit === 'day' ? reader.readReadings(site.id, date) : [];
  const listDateBuckets = unit === 'year' ? listMonthBuckets : listDayBuckets;

  return {
    period,
    hasData: recordedDays.length > 0,
    totals,
    energy: calculateEnergyBreakdown(recordedDays),
    meanPricePerKwh:
      gridCost !== null && importKwh ? gridCost / importKwh : null,
    fallbackDayCount: recordedDays.filter(day => day.priceBasis === 'fallback')
      .length,
    statistics: calculatePeriodStatistics(days, bounds),
    dateBuckets: listDateBuckets(range, days, bounds),
    readings,
    hourBuckets:
      readings.length > 0
        ? listHourBuckets(
            { date, readings, isInProgress: date === bounds.today },
            site,
          )
        : [],
  };
}
