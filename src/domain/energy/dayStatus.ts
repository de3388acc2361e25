import type { DailyTotal } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';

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
