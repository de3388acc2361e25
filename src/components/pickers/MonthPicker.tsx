import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import type { DateRange, IsoMonth } from '@/domain/entities/primitives';
import {
  getMonth,
  getYear,
  getYearRange,
  listMonths,
} from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

import { OptionGrid } from './OptionGrid';
import { PickerOption } from './PickerOption';
import { Stepper } from './Stepper';
import { YearPicker } from './YearPicker';

interface MonthPickerProps {
  value: IsoMonth;
  bounds: DateRange;
  onSelect: (month: IsoMonth) => void;
}

/** Shows the months of one year. Its title opens the years. */
export function MonthPicker({ value, bounds, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatMonthName, formatMonthYear } = useFormatters();
  const [year, setYear] = useState(getYear(value));
  const [isSelectingYear, setIsSelectingYear] = useState(false);
  const yearRange = getYearRange(year);
  useAnnouncement(isSelectingYear ? t('history.selectYear') : null);

  function selectYear(selectedYear: number) {
    setYear(selectedYear);
    setIsSelectingYear(false);
  }

  if (isSelectingYear)
    return <YearPicker value={year} bounds={bounds} onSelect={selectYear} />;

  return (
    <>
      <Stepper
        period={{ unit: 'year', range: yearRange }}
        bounds={bounds}
        onStep={date => setYear(getYear(date))}
        titleAction={{
          label: t('history.selectYear'),
          onPress: () => setIsSelectingYear(true),
        }}
      />
      <OptionGrid label={t('history.selectMonth')} columnCount={3}>
        {listMonths(yearRange).map(month => (
          <PickerOption
            key={month}
            text={formatMonthName(month, 'short')}
            label={formatMonthYear(month)}
            checked={month === value}
            disabled={
              month < getMonth(bounds.from) || month > getMonth(bounds.to)
            }
            onPress={() => onSelect(month)}
          />
        ))}
      </OptionGrid>
    </>
  );
}
