import { useCallback } from 'react';

import { BackfillCard } from '@/components/history/BackfillCard';
import { MissingDaysNotice } from '@/components/history/MissingDaysNotice';
import { StatisticsTiles } from '@/components/history/StatisticsTiles';
import type { PeriodProps } from '@/components/period/usePeriod';
import type { DatabaseReader } from '@/database/createDatabase';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { loadCalendarMonth } from './calendarData';
import { MonthCard } from './MonthCard';

export function MonthOverview({ period, historyRange }: PeriodProps) {
  const site = useActiveSite();
  const month = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) =>
        loadCalendarMonth(reader, site, period.range, historyRange),
      [site, period, historyRange],
    ),
  );

  return (
    <>
      <MonthCard month={month} />
      <BackfillCard siteId={site.id} />
      <StatisticsTiles statistics={month.statistics} />
      <MissingDaysNotice dayCount={month.statistics.missingDayCount} />
    </>
  );
}
