import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthRange,
  getWeekday,
  getYear,
} from '@/domain/time/isoDate';

export const DAYS_PER_WEEK = 7;
export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The day, week, month or year that contains `date`. */
export interface Period {
  unit: PeriodUnit;
  date: IsoDate;
  range: DateRange;
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** `firstWeekday` is 1 for Monday and 7 for Sunday. */
export function getPeriodRange(
  unit: PeriodUnit,
  date: IsoDate,
  firstWeekday: number,
): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const dayIndex =
        (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      const from = addDays(date, -dayIndex);
      return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
    }
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return getYearRange(getYear(date));
  }
}

export function clampDate(date: IsoDate, { from, to }: DateRange): IsoDate {
  return getEarlierDate(getLaterDate(date, from), to);
}

export function clampDateRange(
  { from, to }: DateRange,
  bounds: DateRange,
): DateRange {
  return { from: clampDate(from, bounds), to: clampDate(to, bounds) };
}
