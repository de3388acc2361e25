import { chunk } from 'es-toolkit/array/chunk';
import { keyBy } from 'es-toolkit/array/keyBy';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getPeriodRange } from '@/domain/history/period';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { listDates } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/tokens';

import type { CalendarMonth } from './calendarData';
import { DayCell } from './DayCell';
import type { CalendarScale } from './useCalendarScale';
import { GRID_INSET } from './useCalendarScale';

interface MonthGridProps {
  month: CalendarMonth;
  scale: CalendarScale;
}

export function MonthGrid({
  month: { monthRange, days },
  scale,
}: MonthGridProps) {
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useServices().device.getLocale();
  const firstWeek = getPeriodRange('week', monthRange.from, firstWeekday);
  const lastWeek = getPeriodRange('week', monthRange.to, firstWeekday);
  const weeks = chunk(
    listDates({ from: firstWeek.from, to: lastWeek.to }),
    DAYS_PER_WEEK,
  );
  const dayByDate = keyBy(days, day => day.date);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listDates(firstWeek).map(date => (
          <AppText
            key={date}
            variant="axisLabel"
            color="onSurfaceVariant"
            align="center"
            style={styles.column}
          >
            {formatWeekday(date, 'narrow')}
          </AppText>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.row}>
          {dates.map(date => (
            <View key={date} style={styles.column}>
              {dayByDate[date] && (
                <DayCell day={dayByDate[date]} scale={scale} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    marginHorizontal: GRID_INSET - SPACING.lg,
    marginBottom: GRID_INSET - SPACING.lg,
  },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  column: { flex: 1 },
});
