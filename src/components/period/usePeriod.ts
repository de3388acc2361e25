import { useMemo } from 'react';

import { useHistoryRange } from '@/components/history/useHistoryRange';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Period, PeriodUnit } from '@/domain/history/period';
import { getPeriodRange } from '@/domain/history/period';
import { clampDate } from '@/domain/time/isoDate';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useServices } from '@/hooks/useServices';

export interface PeriodSelection {
  unit: PeriodUnit;
  /** Null resolves to the current date on each render. */
  date: IsoDate | null;
}

export interface PeriodProps {
  period: Period;
  historyRange: DateRange;
}

/** Limits `selection` to the active site's history. Returns null when it has none. */
export function usePeriod({
  unit,
  date: selectedDate,
}: PeriodSelection): PeriodProps | null {
  const { device } = useServices();
  const historyRange = useHistoryRange(useActiveSite());

  return useMemo(() => {
    if (historyRange === null) return null;
    const date = clampDate(selectedDate ?? historyRange.to, historyRange);
    const range = getPeriodRange(unit, date, device.getLocale().firstWeekday);
    return { period: { unit, date, range }, historyRange };
  }, [unit, selectedDate, historyRange, device]);
}
