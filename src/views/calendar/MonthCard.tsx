import { keyBy } from 'es-toolkit/array/keyBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/figures/Figure';
import { MonthGrid } from '@/components/MonthGrid';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import type { CalendarMonth } from './calendarData';
import { DayCell } from './DayCell';
import { getGridLayout } from './gridLayout';
import { ScaleLegend } from './ScaleLegend';
import { useCalendarScale } from './useCalendarScale';

export function MonthCard({ month }: { month: CalendarMonth }) {
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  const scale = useCalendarScale(month.scaleMaxKwh);
  const { isFullWidth, gridInset } = getGridLayout(useWindowDimensions().width);
  const gridMargins = { marginHorizontal: gridInset - SPACING.lg };
  const dayByDate = keyBy(month.days, day => day.date);

  return (
    <Card style={isFullWidth && styles.fullWidthCard}>
      <View style={styles.header}>
        <Figure
          label={t('calendar.total')}
          size={28}
          {...formatEnergyParts(month.productionKwh)}
        />
        <ScaleLegend maxLabel={scale.maxLabel} />
      </View>
      <MonthGrid
        monthRange={month.monthRange}
        renderDay={date =>
          dayByDate[date] && <DayCell day={dayByDate[date]} scale={scale} />
        }
        style={[styles.grid, gridMargins]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidthCard: { marginHorizontal: -SPACING.lg, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  grid: { marginBottom: -6 },
});
