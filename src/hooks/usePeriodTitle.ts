import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { Period } from '@/domain/history/period';
import { getYear } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

export function usePeriodTitle({
  unit,
  range,
}: Pick<Period, 'unit' | 'range'>): string {
  const { formatDateRange, formatMonthYear, formatWeekdayDate } =
    useFormatters();

  switch (unit) {
    case 'day':
      return upperFirst(formatWeekdayDate(range.from));
    case 'week':
      // Non-breaking spaces let a long title wrap only after the dash.
      return formatDateRange(range).replace(/(?<!–) /g, '\u00A0');
    case 'month':
      return upperFirst(formatMonthYear(range.from));
    case 'year':
      return String(getYear(range.from));
  }
}
