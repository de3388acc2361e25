// A date set is a list of ascending ranges that neither overlap nor touch.
import { sortBy } from 'es-toolkit/array/sortBy';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';

import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isDateInRange,
} from './isoDate';

export function includesDate(dateSet: DateRange[], date: IsoDate): boolean {
  return dateSet.some(dateRange => isDateInRange(date, dateRange));
}

export function addDateRange(
  dateSet: DateRange[],
  addition: DateRange,
): DateRange[] {
  const merged: DateRange[] = [];
  for (const { from, to } of sortBy([...dateSet, addition], ['from'])) {
    const previous = merged.at(-1);
    if (previous && from <= addDays(previous.to, 1)) {
      previous.to = getLaterDate(previous.to, to);
    } else {
      merged.push({ from, to });
    }
  }
  return merged;
}

export function removeDateRange(
  dateSet: DateRange[],
  removal: DateRange,
): DateRange[] {
  return dateSet
    .flatMap(({ from, to }) => [
      { from, to: getEarlierDate(to, addDays(removal.from, -1)) },
      { from: getLaterDate(from, addDays(removal.to, 1)), to },
    ])
    .filter(({ from, to }) => from <= to);
}

/** Removes `fromDate` and every later date. */
export function removeDatesFrom(
  dateSet: DateRange[],
  fromDate: IsoDate,
): DateRange[] {
  const lastDate = addDays(fromDate, -1);
  return dateSet
    .filter(({ from }) => from <= lastDate)
    .map(({ from, to }) => ({ from, to: getEarlierDate(to, lastDate) }));
}

/** The parts of `bounds` that `dateSet` does not cover. */
export function listGaps(dateSet: DateRange[], bounds: DateRange): DateRange[] {
  return bounds.from > bounds.to
    ? []
    : dateSet.reduce(removeDateRange, [bounds]);
}
