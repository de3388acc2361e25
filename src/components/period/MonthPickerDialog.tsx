import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { AppDialog } from '@/components/dialogs/AppDialog';
import type { DateRange, IsoMonth } from '@/domain/entities/primitives';
import {
  getMonth,
  getYear,
  getYearRange,
  listMonths,
} from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { Stepper } from './Stepper';

interface MonthPickerDialogProps {
  value: IsoMonth;
  bounds: DateRange;
  /** A selection calls `onDismiss` first, then `onSelect`. */
  onSelect: (month: IsoMonth) => void;
  onDismiss: () => void;
}

export function MonthPickerDialog({
  value,
  bounds,
  onSelect,
  onDismiss,
}: MonthPickerDialogProps) {
  const { t } = useTranslation();
  const { formatMonthName, formatMonthYear } = useFormatters();
  const selectedBackground = useBackgroundStyle('primary');
  const [year, setYear] = useState(getYear(value));
  const yearRange = getYearRange(year);

  return (
    <AppDialog visible title={t('history.selectMonth')} onDismiss={onDismiss}>
      <Stepper
        unit="year"
        range={yearRange}
        bounds={bounds}
        onStep={date => setYear(getYear(date))}
      >
        <AppText variant="cardTitle" align="center">
          {year}
        </AppText>
      </Stepper>
      <View role="radiogroup" style={styles.grid}>
        {listMonths(yearRange).map(month => (
          <AppPressable
            key={month}
            role="radio"
            label={formatMonthYear(month)}
            aria-checked={month === value}
            disabled={
              month < getMonth(bounds.from) || month > getMonth(bounds.to)
            }
            onPress={() => {
              onDismiss();
              onSelect(month);
            }}
            style={[styles.month, month === value && selectedBackground]}
          >
            <AppText
              variant="bodyStrong"
              color={month === value ? 'onPrimary' : 'onSurface'}
              align="center"
            >
              {formatMonthName(month, 'short')}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
});
