import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from '@/components/MonthGrid';
import type {
  DateRange,
  IsoDate,
  IsoMonth,
} from '@/domain/entities/primitives';
import {
  clampDate,
  getMonth,
  getMonthRange,
  isDateInRange,
} from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { MonthPicker } from './MonthPicker';
import { PickerOption } from './PickerOption';
import { Stepper } from './Stepper';

const MAX_WEEK_COUNT = 6;

interface DatePickerProps {
  /** With null, the picker starts in the last month of `bounds`. */
  value: IsoDate | null;
  bounds: DateRange;
  onSelect: (date: IsoDate) => void;
}

/** Shows the days of one month. Its title opens the months. */
export function DatePicker({ value, bounds, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatters();
  const [month, setMonth] = useState(
    getMonth(clampDate(value ?? bounds.to, bounds)),
  );
  const [isSelectingMonth, setIsSelectingMonth] = useState(false);
  const monthRange = getMonthRange(month);

  function selectMonth(selectedMonth: IsoMonth) {
    setMonth(selectedMonth);
    setIsSelectingMonth(false);
  }

  if (isSelectingMonth)
    return <MonthPicker value={month} bounds={bounds} onSelect={selectMonth} />;

  return (
    <>
      <Stepper
        period={{ unit: 'month', range: monthRange }}
        bounds={bounds}
        onStep={date => setMonth(getMonth(date))}
        titleAction={{
          label: t('history.selectMonth'),
          onPress: () => setIsSelectingMonth(true),
        }}
      />
      <View
        role="radiogroup"
        aria-label={t('common.picker.selectDate')}
        style={styles.days}
      >
        <MonthGrid
          monthRange={monthRange}
          renderDay={date => (
            <PickerOption
              text={formatDay(date)}
              label={formatDate(date)}
              checked={date === value}
              disabled={!isDateInRange(date, bounds)}
              onPress={() => onSelect(date)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The same height in every month keeps the stepper's buttons in position.
  days: { minHeight: SPACING.xl + MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
});
