import { rangeRight } from 'es-toolkit/math/rangeRight';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/dialogs/ChoiceDialog';
import { DatePickerDialog } from '@/components/pickers/DatePickerDialog';
import type { IsoDate } from '@/domain/entities/primitives';
import {
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
} from '@/domain/time/isoDate';

import { MonthPickerDialog } from './MonthPickerDialog';
import type { PeriodProps } from './usePeriod';

interface PeriodPickerProps extends PeriodProps {
  /** Receives a date within the selected period. */
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** The dialog that suits the unit of `period`. It is visible while mounted. */
export function PeriodPicker({
  period: { unit, date },
  historyRange,
  onSelect,
  onDismiss,
}: PeriodPickerProps) {
  const { t } = useTranslation();
  const { from, to } = historyRange;

  if (unit === 'year') {
    const years = rangeRight(getYear(from), getYear(to) + 1);
    return (
      <ChoiceDialog
        visible
        title={t('history.selectYear')}
        options={years.map(year => ({ value: year, label: String(year) }))}
        value={getYear(date)}
        onSelect={year => onSelect(getYearRange(year).to)}
        onDismiss={onDismiss}
      />
    );
  }

  if (unit === 'month') {
    return (
      <MonthPickerDialog
        value={getMonth(date)}
        bounds={historyRange}
        onSelect={month => onSelect(getMonthRange(month).to)}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <DatePickerDialog
      visible
      title={t('common.picker.selectDate')}
      value={date}
      minDate={from}
      maxDate={to}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
