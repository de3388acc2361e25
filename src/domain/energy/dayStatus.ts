import type { DailyTotal } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';

import { hasEnergy } from './energyTotals';

/** `blank`: before the install date, in the future, or not loaded yet. */
export type DayStatus = 'measured' | 'missing' | 'in_progress' | 'blank';

export interface HistoryBounds {
  installDate: IsoDate;
  today: IsoDate;
}

export function getDayStatus(
  date: IsoDate,
  total: DailyTotal | null | undefined,
  { installDate, today }: HistoryBounds,
): DayStatus {
  if (date < installDate || date > today) return 'blank';
  if (date === today) return 'in_progress';
  if (!total) return 'blank';
  return total.missing ? 'missing' : 'measured';
}

/** The days that count in averages, trends, records and the performance ratio. */
export function filterMeasuredDays(
  totals: DailyTotal[],
  bounds: HistoryBounds,
): DailyTotal[] {
  return totals.filter(
    total => getDayStatus(total.date, total, bounds) === 'measured',
  );
}

export function isMissingDay(
  total: DailyTotal,
  bounds: HistoryBounds,
): boolean {
  return getDayStatus(total.date, total, bounds) === 'missing';
}

/** True when `totals` has at least one day, and only missing days. */
export function isMissingPeriod(
  totals: DailyTotal[],
  bounds: HistoryBounds,
): boolean {
  return (
    totals.length > 0 && totals.every(total => isMissingDay(total, bounds))
  );
}

/** False for a missing day without energy, whose zeros are not measurements. */
export function isRecordedDay(total: DailyTotal): boolean {
  return !total.missing || hasEnergy(total);
}
