import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';

import type { HistoryBounds } from '@/domain/energy/dayStatus';
import { isMissingPeriod, isRecordedDay } from '@/domain/energy/dayStatus';
import { getReadingEnergy } from '@/domain/energy/energyTotals';
import type { DailyTotal, Reading } from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { SiteLocation } from '@/domain/entities/site';
import { isDaylight } from '@/domain/sun/sunPosition';
import { HOUR_MS } from '@/domain/time/durations';
import { getMonth, listDates, listMonths } from '@/domain/time/isoDate';
import { getDaySpan } from '@/domain/time/localTime';

import type { EnergyBreakdown } from './energyBreakdown';
import { calculateEnergyBreakdown } from './energyBreakdown';

export interface EnergyBucket {
  /** Null when nothing was recorded. */
  energy: EnergyBreakdown | null;
  isMissing: boolean;
}

export interface DateBucket extends EnergyBucket {
  /** The first date of the day or month. */
  date: IsoDate;
}

export interface HourBucket extends EnergyBucket {
  startMs: number;
}

export function createEnergyBucket(
  totals: DailyTotal[],
  bounds: HistoryBounds,
): EnergyBucket {
  const recordedDays = totals.filter(isRecordedDay);
  return {
    energy:
      recordedDays.length > 0 ? calculateEnergyBreakdown(recordedDays) : null,
    isMissing: isMissingPeriod(totals, bounds),
  };
}

export function listDayBuckets(
  dateRange: DateRange,
  totals: DailyTotal[],
  bounds: HistoryBounds,
): DateBucket[] {
  const totalsByDate = groupBy(totals, total => total.date);
  return listDates(dateRange).map(date => ({
    date,
    ...createEnergyBucket(totalsByDate[date] ?? [], bounds),
  }));
}

/** A month is missing when all of its stored days are. */
export function listMonthBuckets(
  dateRange: DateRange,
  totals: DailyTotal[],
  bounds: HistoryBounds,
): DateBucket[] {
  const totalsByMonth = groupBy(totals, total => getMonth(total.date));
  return listMonths(dateRange).map(month => ({
    date: `${month}-01`,
    ...createEnergyBucket(totalsByMonth[month] ?? [], bounds),
  }));
}

interface DayReadings {
  date: IsoDate;
  /** In ascending order. */
  readings: Reading[];
  /** The hours after the last reading of a day in progress are not missing. */
  isInProgress: boolean;
}

/** Returns 23, 24 or 25 buckets. Only an hour of full daylight can be missing. */
export function listHourBuckets(
  { date, readings, isInProgress }: DayReadings,
  location: SiteLocation,
): HourBucket[] {
  const daySpan = getDaySpan(date, location.timeZone);
  const getHourIndex = ({ ts }: Reading) =>
    Math.floor((Date.parse(ts) - daySpan.startMs) / HOUR_MS);
  const readingsByHourIndex = groupBy(readings, getHourIndex);
  const lastReading = readings.at(-1);
  const lastHourIndex = lastReading ? getHourIndex(lastReading) : 0;

  return range(daySpan.startMs, daySpan.endMs, HOUR_MS).map(
    (startMs, hourIndex) => {
      const hourReadings = readingsByHourIndex[hourIndex];
      if (hourReadings) {
        const energy = calculateEnergyBreakdown(
          hourReadings.map(getReadingEnergy),
        );
        return { startMs, energy, isMissing: false };
      }

      const isPending = isInProgress && hourIndex >= lastHourIndex;
      const isMissing =
        !isPending &&
        isDaylight(startMs, location) &&
        isDaylight(startMs + HOUR_MS, location);
      return { startMs, energy: null, isMissing };
    },
  );
}
