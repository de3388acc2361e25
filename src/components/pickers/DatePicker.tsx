import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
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

/** The stepper, the weekdays and up to six weeks. */
const MAX_ROW_COUNT = 8;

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
  useAnnouncement(isSelectingMonth ? t('history.selectMonth') : null);

  function selectMonth(selectedMonth: IsoMonth) {
    setMonth(selectedMonth);
    setIsSelectingMonth(false);
  }

  if (isSelectingMonth) {
    return (
      <View style={styles.picker}>
        <MonthPicker value={month} bounds={bounds} onSelect={selectMonth} />
      </View>
    );
  }

  return (
    <View style={styles.picker}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // With one height for days, months and years, a second tap on the stepper
  // cannot hit the backdrop of a sheet that has shrunk.
  picker: { minHeight: MAX_ROW_COUNT * MIN_TOUCH_SIZE },
  days: { paddingTop: SPACING.lg },
});
