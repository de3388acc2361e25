import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { DateRange } from '@/domain/entities/primitives';
import {
  addDays,
  addMonths,
  clampDateRange,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
} from '@/domain/time/isoDate';

export const PRESET_NAMES = [
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

type PresetName = (typeof PRESET_NAMES)[number];

/** A preset follows the current date and the selected site. */
export type RangeSelection = PresetName | DateRange;

function getPresetRange(name: PresetName, historyRange: DateRange): DateRange {
  const today = historyRange.to;
  switch (name) {
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'allTime':
      return historyRange;
  }
}

/**
 * Limits the selection to `historyRange`, which runs from the first stored day to
 * today. A selection entirely outside it keeps its dates.
 */
export function resolveRange(
  selection: RangeSelection,
  historyRange: DateRange,
): DateRange {
  const range =
    typeof selection === 'string'
      ? getPresetRange(selection, historyRange)
      : selection;
  const hasOverlap =
    range.to >= historyRange.from && range.from <= historyRange.to;
  return hasOverlap ? clampDateRange(range, historyRange) : range;
}

/** Returns the selected preset, or the first one that resolves to the selected dates. */
export function findPreset(
  selection: RangeSelection,
  historyRange: DateRange,
): PresetName | undefined {
  if (typeof selection === 'string') return selection;
  const range = resolveRange(selection, historyRange);
  return PRESET_NAMES.find(name =>
    isEqual(resolveRange(name, historyRange), range),
  );
}
