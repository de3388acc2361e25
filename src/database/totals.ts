import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { isSavingsEstimated } from '@/domain/energy/money';
import type { DailyTotal, MonthlyTotal } from '@/domain/entities/energy';
import type {
  DateRange,
  IsoDate,
  IsoMonth,
} from '@/domain/entities/primitives';
import {
  getMonth,
  getYear,
  isDateInRange,
  listMonths,
} from '@/domain/time/isoDate';
import type { KeyValueStorage } from '@/services';

import {
  dailyTotalRowSchema,
  decodeDailyTotal,
  encodeDailyTotal,
} from './dailyTotalRow';
import { mergeByKey } from './mergeByKey';
import { deleteKeysWithPrefix, listKeySuffixes } from './prefixedStorage';
import type { ReadableStorage } from './storedJson';
import { readJson, writeJson } from './storedJson';

const storedMonthSchema = z.array(dailyTotalRowSchema);

/** The sums are derived, so a value that lacks a field reads as absent. */
const storedYearSchema = z
  .array(
    z.object({
      month: z.string(),
      productionKwh: z.number(),
      savings: z.number(),
      fallbackSavings: z.number(),
      hasEstimatedSavings: z.boolean(),
    }),
  )
  .nullable()
  .catch(null);

function getMonthKeyPrefix(siteId: string): string {
  return `dailyTotals/${siteId}/`;
}

function getYearKeyPrefix(siteId: string): string {
  return `monthlyTotals/${siteId}/`;
}

function readMonth(
  storage: ReadableStorage,
  siteId: string,
  month: IsoMonth,
): DailyTotal[] {
  const rows = readJson(
    storage,
    getMonthKeyPrefix(siteId) + month,
    storedMonthSchema,
  );
  return rows?.map(decodeDailyTotal) ?? [];
}

/** Derives the sums from the daily totals when the stored sums are absent or corrupt. */
function readYear(
  storage: ReadableStorage,
  siteId: string,
  year: number,
): MonthlyTotal[] {
  const key = getYearKeyPrefix(siteId) + year;
  const storedTotals = readJson(storage, key, storedYearSchema);
  if (storedTotals) return storedTotals;

  const months = listMonths({ from: `${year}-01-01`, to: `${year}-12-31` });
  return months.flatMap(month => {
    const days = readMonth(storage, siteId, month);
    return days.length > 0 ? [sumMonth(month, days)] : [];
  });
}

function sumMonth(month: IsoMonth, days: DailyTotal[]): MonthlyTotal {
  const fallbackDays = days.filter(day => day.priceBasis === 'fallback');
  return {
    month,
    productionKwh: sumBy(days, day => day.productionKwh),
    savings: sumBy(days, day => day.savings),
    fallbackSavings: sumBy(fallbackDays, day => day.savings),
    hasEstimatedSavings: days.some(isSavingsEstimated),
  };
}

/**
 * Daily totals are stored under one key per site and month. Their monthly sums
 * are kept under one key per site and year, so lifetime figures read few keys.
 */
export function createTotalReader(storage: ReadableStorage) {
  /** In ascending order. A date that was never stored has no entry. */
  function readDailyTotals(siteId: string, dateRange: DateRange): DailyTotal[] {
    return listMonths(dateRange)
      .flatMap(month => readMonth(storage, siteId, month))
      .filter(total => isDateInRange(total.date, dateRange));
  }

  function readDailyTotal(siteId: string, date: IsoDate): DailyTotal | null {
    return readDailyTotals(siteId, { from: date, to: date })[0] ?? null;
  }

  /** In ascending order. The first and last month sum only the days in range. */
  function readMonthlyTotals(
    siteId: string,
    dateRange: DateRange,
  ): MonthlyTotal[] {
    const firstMonth = getMonth(dateRange.from);
    const lastMonth = getMonth(dateRange.to);
    return range(getYear(firstMonth), getYear(lastMonth) + 1)
      .flatMap(year => readYear(storage, siteId, year))
      .filter(({ month }) => month >= firstMonth && month <= lastMonth)
      .flatMap(total => {
        if (total.month !== firstMonth && total.month !== lastMonth)
          return [total];
        const days = readMonth(storage, siteId, total.month).filter(day =>
          isDateInRange(day.date, dateRange),
        );
        return days.length > 0 ? [sumMonth(total.month, days)] : [];
      });
  }

  /** The earliest date in the range that has a daily total. */
  function findFirstDate(siteId: string, dateRange: DateRange): IsoDate | null {
    for (const year of range(
      getYear(dateRange.from),
      getYear(dateRange.to) + 1,
    )) {
      for (const { month } of readYear(storage, siteId, year)) {
        const firstDay = readMonth(storage, siteId, month).find(day =>
          isDateInRange(day.date, dateRange),
        );
        if (firstDay) return firstDay.date;
      }
    }
    return null;
  }

  return { readDailyTotals, readDailyTotal, readMonthlyTotals, findFirstDate };
}

export function createTotalWriter(storage: KeyValueStorage) {
  function upsertMonth(
    siteId: string,
    month: IsoMonth,
    updates: DailyTotal[],
  ): void {
    const days = mergeByKey(
      readMonth(storage, siteId, month),
      updates,
      day => day.date,
    );
    const rows = storedMonthSchema.parse(days.map(encodeDailyTotal));
    writeJson(storage, getMonthKeyPrefix(siteId) + month, rows);

    const year = getYear(month);
    const monthlyTotals = mergeByKey(
      readYear(storage, siteId, year),
      [sumMonth(month, rows.map(decodeDailyTotal))],
      total => total.month,
    );
    writeJson(storage, getYearKeyPrefix(siteId) + year, monthlyTotals);
  }

  /** Replaces totals with the same date. Throws on NaN or negative energy. */
  function upsertDailyTotals(siteId: string, totals: DailyTotal[]): void {
    const totalsByMonth = groupBy(totals, total => getMonth(total.date));
    for (const [month, updates] of Object.entries(totalsByMonth)) {
      upsertMonth(siteId, month, updates);
    }
  }

  /** Scans every key, so it is for bulk operations and not for screens. */
  function listTotalMonths(siteId: string): IsoMonth[] {
    return listKeySuffixes(storage, getMonthKeyPrefix(siteId));
  }

  function deleteTotals(siteId: string): void {
    deleteKeysWithPrefix(storage, getYearKeyPrefix(siteId));
    deleteKeysWithPrefix(storage, getMonthKeyPrefix(siteId));
  }

  /** Deletes the newest month first, so an interruption leaves no gap. */
  function deleteTotalsFrom(siteId: string, fromDate: IsoDate): void {
    const months = listTotalMonths(siteId).filter(
      month => month >= getMonth(fromDate),
    );
    for (const month of months.reverse()) {
      // `readYear` derives the sums until the next upsert stores them.
      storage.deleteValue(getYearKeyPrefix(siteId) + getYear(month));

      const key = getMonthKeyPrefix(siteId) + month;
      const retainedDays = readMonth(storage, siteId, month).filter(
        day => day.date < fromDate,
      );
      if (retainedDays.length === 0) storage.deleteValue(key);
      else writeJson(storage, key, retainedDays.map(encodeDailyTotal));
    }
  }

  return { upsertDailyTotals, listTotalMonths, deleteTotals, deleteTotalsFrom };
}
