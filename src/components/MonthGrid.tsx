import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { getPeriodRange } from '@/domain/history/period';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { isDateInRange, listDates } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface MonthGridProps {
  monthRange: DateRange;
  renderDay: (date: IsoDate) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One row per week, starting on the locale's first weekday. */
export function MonthGrid({ monthRange, renderDay, style }: MonthGridProps) {
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useServices().device.getLocale();
  const firstWeek = getPeriodRange('week', monthRange.from, firstWeekday);
  const lastWeek = getPeriodRange('week', monthRange.to, firstWeekday);
  const weeks = chunk(
    listDates({ from: firstWeek.from, to: lastWeek.to }),
    DAYS_PER_WEEK,
  );

  return (
    <View testID="month-grid" style={style}>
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
              {isDateInRange(date, monthRange) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  column: { flex: 1 },
});
