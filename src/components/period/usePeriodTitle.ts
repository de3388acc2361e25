import type { Period } from '@/domain/history/period';
import { getYear } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

export function usePeriodTitle({ unit, date, range }: Period): string {
  const { formatDateRange, formatMonthYear, formatWeekdayDate } =
    useFormatters();

  switch (unit) {
    case 'day':
      return formatWeekdayDate(date);
    case 'week':
      return formatDateRange(range);
    case 'month':
      return formatMonthYear(date);
    case 'year':
      return String(getYear(date));
  }
}
