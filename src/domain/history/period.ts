import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import {
  addDays,
  getMonth,
  getMonthRange,
  getWeekday,
  getYear,
  getYearRange,
} from '@/domain/time/isoDate';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The day, week, month or year that contains `date`. */
export interface Period {
  unit: PeriodUnit;
  date: IsoDate;
  range: DateRange;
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
