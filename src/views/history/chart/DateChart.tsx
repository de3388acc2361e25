import type { AxisLabel } from '@/components/charts/chartTypes';
import type { IsoDate } from '@/domain/entities/primitives';
import type { DateBucket } from '@/domain/history/energyBuckets';
import type { Period } from '@/domain/history/period';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { useFormatters } from '@/hooks/useFormatters';

import { EnergyChart } from './EnergyChart';

interface DateChartProps {
  period: Period;
  buckets: DateBucket[];
  onBarPress?: (date: IsoDate) => void;
}

/** One bar for each day of a week or month, or for each month of a year. */
export function DateChart({ period, buckets, onBarPress }: DateChartProps) {
  const {
    formatDay,
    formatDayMonth,
    formatMonthName,
    formatMonthYear,
    formatWeekday,
  } = useFormatters();

  function listLabels({ date }: DateBucket, x: number): AxisLabel[] {
    if (period.unit === 'year')
      return [{ x, text: formatMonthName(date, 'narrow') }];
    if (period.unit === 'week') return [{ x, text: formatWeekday(date) }];
    return x % DAYS_PER_WEEK === 0 ? [{ x, text: formatDay(date) }] : [];
  }

  const columns = buckets.map(({ date, energy, isMissing }) => ({
    title:
      period.unit === 'year'
        ? formatMonthYear(date)
        : formatDayMonth(date, 'long'),
    energy,
    isMissing,
    onPress:
      onBarPress && (energy || isMissing) ? () => onBarPress(date) : undefined,
  }));

  return (
    <EnergyChart
      period={period}
      columns={columns}
      xLabels={buckets.flatMap(listLabels)}
    />
  );
}
