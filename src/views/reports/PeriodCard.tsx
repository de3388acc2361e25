import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateInput } from '@/components/forms/DateInput';
import type { DateRange } from '@/domain/entities/primitives';
import { getEarlierDate, getLaterDate } from '@/domain/time/isoDate';

import type { PresetChipsProps } from './PresetChips';
import { PresetChips } from './PresetChips';

/** Fits a short date on one line. */
const DATE_FIELD_WIDTH = 156;

interface PeriodCardProps extends PresetChipsProps {
  range: DateRange;
}

/** Picking one end of the range clamps the other, so `from` never exceeds `to`. */
export function PeriodCard({
  range,
  historyRange,
  selection,
  onSelect,
}: PeriodCardProps) {
  const { t } = useTranslation();

  return (
    <Card title={t('reports.period')}>
      <PresetChips
        historyRange={historyRange}
        selection={selection}
        onSelect={onSelect}
      />
      <Columns minColumnWidth={DATE_FIELD_WIDTH}>
        <DateInput
          label={t('reports.from')}
          value={range.from}
          bounds={historyRange}
          hasIcon={false}
          onChange={from =>
            onSelect({ from, to: getLaterDate(from, range.to) })
          }
        />
        <DateInput
          label={t('reports.to')}
          value={range.to}
          bounds={historyRange}
          hasIcon={false}
          onChange={to =>
            onSelect({ from: getEarlierDate(to, range.from), to })
          }
        />
      </Columns>
    </Card>
  );
}
