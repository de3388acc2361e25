import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { Period } from '@/domain/history/period';
import { getYear } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

export function usePeriodTitle({ unit, date, range }: Period): string {
  const { formatDateRange, formatMonthYear, formatWeekdayDate } =
    useFormatters();

  switch (unit) {
    case 'day':
      return upperFirst(formatWeekdayDate(date));
    case 'week':
      // Non-breaking spaces let a long title wrap only after the dash.
      return formatDateRange(range).replace(/(?<!–) /g, '\u00A0');
    case 'month':
      return upperFirst(formatMonthYear(date));
    case 'year':
      return String(getYear(date));
  }
}
