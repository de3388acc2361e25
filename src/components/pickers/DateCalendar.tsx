import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';

import { Adjustable } from '@/components/accessibility/Adjustable';
import { AppText } from '@/components/AppText';
import type { IsoDate } from '@/domain/entities/primitives';
import {
  getEarlierDate,
  getLaterDate,
  getYear,
  toUtcDate,
} from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { usePickerLocale } from './usePickerLocale';

const MONDAY = 1;

/** Where the year list starts without `minDate`; the library starts at 1800. */
const DEFAULT_START_YEAR = 1990;

/** Six weeks and the month header; the library's calendar has no intrinsic height. */
const CALENDAR_HEIGHT = 440;

/** The library's limit for its own text. */
const MAX_FONT_SCALE = 1.5;

export interface DateLimits {
  minDate?: IsoDate;
  maxDate: IsoDate;
}

interface DateCalendarProps extends DateLimits {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** The library represents a calendar day as a Date in the phone's time zone. */
function toPickerDate(date: IsoDate | undefined): Date | undefined {
  return date ? DateTime.fromISO(date).toJSDate() : undefined;
}

/**
 * The library's days have neither a month nor a selected state for screen
 * readers, which therefore get an adjustable year, month and day instead.
 */
export function DateCalendar({
  value,
  minDate,
  maxDate,
  onChange,
}: DateCalendarProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatters();
  const { device } = useServices();
  const locale = usePickerLocale();
  const theme = useAppTheme();
  // The library fades its month title, which then needs a stronger colour for 4.5:1.
  const colors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };
  // The calendar scrolls to `date` only on mount, so each step remounts it.
  const [stepCount, setStepCount] = useState(0);

  function getAdjustableProps(unit: 'year' | 'month' | 'day') {
    return {
      label: t(`common.picker.${unit}`),
      valueText: formatDate(value),
      onStep: (direction: number) => {
        const start = DateTime.fromISO(value, { zone: 'utc' });
        const date = toUtcDate(start.plus({ [unit]: direction }).toMillis());
        onChange(getEarlierDate(getLaterDate(date, minDate ?? date), maxDate));
        setStepCount(stepCount + 1);
      },
    };
  }

  return (
    <View>
      <Adjustable {...getAdjustableProps('year')}>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {getYear(value)}
        </AppText>
      </Adjustable>
      <Adjustable {...getAdjustableProps('month')}>
        <AppText
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {formatDayMonth(value, 'long')}
        </AppText>
      </Adjustable>
      <Adjustable {...getAdjustableProps('day')}>
        <View style={styles.calendar}>
          <ThemeProvider theme={{ ...theme, colors }}>
            <Calendar
              key={stepCount}
              mode="single"
              startYear={
                minDate
                  ? getYear(minDate)
                  : Math.min(DEFAULT_START_YEAR, getYear(value))
              }
              endYear={getYear(maxDate)}
              locale={locale}
              date={toPickerDate(value)}
              validRange={{
                startDate: toPickerDate(minDate),
                endDate: toPickerDate(maxDate),
              }}
              startWeekOnMonday={device.getLocale().firstWeekday === MONDAY}
              onChange={({ date }) => {
                const isoDate = date && DateTime.fromJSDate(date).toISODate();
                if (isoDate) onChange(isoDate);
              }}
            />
          </ThemeProvider>
        </View>
      </Adjustable>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xl },
  calendar: { height: CALENDAR_HEIGHT },
});
