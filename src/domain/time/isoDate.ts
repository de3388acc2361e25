// Calendar arithmetic needs no time zone, so it runs on UTC epoch values:
// screens call it once per day of a period, where Luxon would exceed a frame.
import { range } from 'es-toolkit/math/range';

import type {
  DateRange,
  IsoDate,
  IsoDateTime,
  IsoMonth,
} from '@/domain/entities/primitives';

import { DAY_MS, MONTHS_PER_YEAR } from './durations';

export function toIsoDateTime(timeMs: number): IsoDateTime {
  return new Date(timeMs).toISOString();
}

export function toUtcDate(timeMs: number): IsoDate {
  return toIsoDateTime(timeMs).slice(0, 10);
}

export function getYear(dateOrMonth: IsoDate | IsoMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** January is 1. */
export function getMonthNumber(dateOrMonth: IsoDate | IsoMonth): number {
  return Number(dateOrMonth.slice(5, 7));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

/** ISO numbering: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = getMonthNumber(month) - 1 + monthCount;
  return getMonth(toUtcDate(Date.UTC(getYear(month), monthIndex)));
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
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

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Returns 0 when `to` precedes `from`. */
export function countDays({ from, to }: DateRange): number {
  return Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS + 1);
}

export function listDates(dateRange: DateRange): IsoDate[] {
  return range(countDays(dateRange)).map(index =>
    addDays(dateRange.from, index),
  );
}

export function countMonthsBetween(
  from: IsoDate | IsoMonth,
  to: IsoDate | IsoMonth,
): number {
  return (
    (getYear(to) - getYear(from)) * MONTHS_PER_YEAR +
    getMonthNumber(to) -
    getMonthNumber(from)
  );
}

/** Every month that overlaps the range. */
export function listMonths({ from, to }: DateRange): IsoMonth[] {
  const monthCount = countMonthsBetween(from, to) + 1;
  return range(monthCount).map(index => addMonths(getMonth(from), index));
}
