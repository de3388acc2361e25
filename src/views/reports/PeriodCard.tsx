import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { PickerButton } from '@/components/forms/PickerButton';
import { DatePickerDialog } from '@/components/pickers/DatePickerDialog';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { getEarlierDate, getLaterDate } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

import type { PresetChipsProps } from './PresetChips';
import { PresetChips } from './PresetChips';

const BOUNDS = ['from', 'to'] as const;
/** Fits a short date on one line. */
const DATE_FIELD_WIDTH = 156;

interface PeriodCardProps extends PresetChipsProps {
  range: DateRange;
  /** The dates that can be picked. */
  historyRange: DateRange;
}

export function PeriodCard({
  range,
  historyRange,
  selection,
  onSelect,
}: PeriodCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  /** Clamps the other bound, so that `from` never exceeds `to`. */
  function selectDate(date: IsoDate) {
    onSelect(
      editedBound === 'from'
        ? { from: date, to: getLaterDate(date, range.to) }
        : { from: getEarlierDate(date, range.from), to: date },
    );
  }

  return (
    <Card title={t('reports.period')}>
      <PresetChips selection={selection} onSelect={onSelect} />
      <Columns minColumnWidth={DATE_FIELD_WIDTH}>
        {BOUNDS.map(bound => (
          <PickerButton
            key={bound}
            label={t(`reports.${bound}`)}
            value={formatDate(range[bound], 'short')}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </Columns>
      {editedBound && (
        <DatePickerDialog
          visible
          title={t(`reports.${editedBound}`)}
          value={getLaterDate(range[editedBound], historyRange.from)}
          minDate={historyRange.from}
          maxDate={historyRange.to}
          onSelect={selectDate}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </Card>
  );
}
