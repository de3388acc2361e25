import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import { createTextStyle } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import type { CalendarDay } from './calendarData';
import { Hatching } from './Hatching';
import type { CalendarScale } from './useCalendarScale';

/** Seven columns cannot wrap. A cell's label has its text at any size. */
const MAX_FONT_SCALE = 1.3;
const CELL_RADIUS = 10;

interface DayCellProps {
  day: CalendarDay;
  scale: CalendarScale;
}

function DayTile({
  day: { date, status, productionKwh },
  scale,
}: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDay } = useFormatters();
  const { fill, text } =
    productionKwh === null
      ? { fill: colors.surface, text: colors.onSurfaceVariant }
      : scale.getColors(productionKwh);
  const tileStyle = { backgroundColor: fill, minHeight: scale.tileHeight };
  const textStyle = { color: text };
  const isToday = status === 'in_progress';
  const outlineStyle = isToday
    ? { borderWidth: 2, borderColor: colors.onSurface }
    : { borderWidth: 1, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.tile, tileStyle]}>
      {status === 'missing' && <Hatching />}
      {(isToday || productionKwh === null) && (
        <View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      )}
      <AppText
        variant="axisLabel"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.dayNumber, textStyle]}
      >
        {formatDay(date)}
      </AppText>
      <View style={styles.content}>
        {productionKwh !== null && (
          <AppText
            allowFontScaling={false}
            align="center"
            style={[
              createTextStyle(
                'bold',
                scale.fontSize,
                scale.fontSize + SPACING.xs,
              ),
              textStyle,
            ]}
          >
            {scale.formatValue(productionKwh)}
          </AppText>
        )}
        {status === 'missing' && (
          <AppText
            align="center"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.noData}
          >
            {t('calendar.noData')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function DayCell({ day, scale }: DayCellProps) {
  const { date, status, productionKwh } = day;
  const { t } = useTranslation();
  const { formatDayMonth, formatEnergy } = useFormatters();
  const navigation = useNavigation();
  const tile = <DayTile day={day} scale={scale} />;
  if (status === 'blank')
    return (
      <View aria-hidden style={styles.cell}>
        {tile}
      </View>
    );

  const isToday = status === 'in_progress';
  const emptyText = t(
    isToday ? 'dashboard.header.noReading' : 'calendar.noData',
  );
  const label = joinLabel([
    formatDayMonth(date, 'long'),
    isToday ? t('calendar.today') : undefined,
    productionKwh === null ? emptyText : formatEnergy(productionKwh),
  ]);
  return (
    <AppPressable
      label={label}
      onPress={() => navigation.navigate('Day', { date })}
      style={styles.cell}
    >
      {tile}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: SPACING.xxs },
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
    borderRadius: CELL_RADIUS,
  },
  outline: { borderRadius: CELL_RADIUS },
  dayNumber: { paddingLeft: 6 },
  content: { flexGrow: 1, justifyContent: 'center' },
  noData: {
    ...createTextStyle('semiBold', 10, 11),
    paddingHorizontal: SPACING.xs,
  },
});
