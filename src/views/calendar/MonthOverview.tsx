import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/figures/Figure';
import { BackfillCard } from '@/components/history/BackfillCard';
import { MissingDaysNotice } from '@/components/history/MissingDaysNotice';
import { StatisticsTiles } from '@/components/history/StatisticsTiles';
import type { PeriodProps } from '@/components/period/usePeriod';
import type { DatabaseReader } from '@/database/createDatabase';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import { loadCalendarMonth } from './calendarData';
import { MonthGrid } from './MonthGrid';
import { ScaleLegend } from './ScaleLegend';
import { useCalendarScale } from './useCalendarScale';

export function MonthOverview({ period, historyRange }: PeriodProps) {
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  const site = useActiveSite();
  const month = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) =>
        loadCalendarMonth(reader, site, period.range, historyRange),
      [site, period, historyRange],
    ),
  );
  const scale = useCalendarScale(month.scaleMaxKwh);

  return (
    <>
      <Card>
        <View style={styles.header}>
          <Figure
            label={t('calendar.total')}
            size={28}
            {...formatEnergyParts(month.productionKwh)}
          />
          <ScaleLegend maxLabel={scale.maxLabel} />
        </View>
        <MonthGrid month={month} scale={scale} />
      </Card>
      <BackfillCard siteId={site.id} />
      <StatisticsTiles statistics={month.statistics} />
      <MissingDaysNotice dayCount={month.statistics.missingDayCount} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
