import { useTranslation } from 'react-i18next';

import { DatePicker } from '@/components/pickers/DatePicker';
import { MonthPicker } from '@/components/pickers/MonthPicker';
import { PickerSheet } from '@/components/pickers/PickerSheet';
import { YearPicker } from '@/components/pickers/YearPicker';
import type { IsoDate } from '@/domain/entities/primitives';
import {
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
} from '@/domain/time/isoDate';

import type { PeriodProps } from './usePeriod';

interface PeriodPickerProps extends PeriodProps {
  /** Receives a date within the selected period. */
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** The sheet that suits the unit of `period`. It is visible while mounted. */
export function PeriodPicker({
  period: { unit, date },
  historyRange,
  onSelect,
  onDismiss,
}: PeriodPickerProps) {
  const { t } = useTranslation();

  if (unit === 'year') {
    return (
      <PickerSheet title={t('history.selectYear')} onDismiss={onDismiss}>
        <YearPicker
          value={getYear(date)}
          bounds={historyRange}
          onSelect={year => onSelect(getYearRange(year).to)}
        />
      </PickerSheet>
    );
  }

  if (unit === 'month') {
    return (
      <PickerSheet title={t('history.selectMonth')} onDismiss={onDismiss}>
        <MonthPicker
          value={getMonth(date)}
          bounds={historyRange}
          onSelect={month => onSelect(getMonthRange(month).to)}
        />
      </PickerSheet>
    );
  }

  return (
    <PickerSheet title={t('common.picker.selectDate')} onDismiss={onDismiss}>
      <DatePicker value={date} bounds={historyRange} onSelect={onSelect} />
    </PickerSheet>
  );
}
