import { useBarHourLabels } from '@/components/charts/useHourLabels';
import type { HourBucket } from '@/domain/history/energyBuckets';
import type { Period } from '@/domain/history/period';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';

import { EnergyChart } from './EnergyChart';

interface HourChartProps {
  period: Period;
  buckets: HourBucket[];
}

export function HourChart({ period, buckets }: HourChartProps) {
  const { timeZone } = useActiveSite();
  const { formatTime } = useFormatters();
  const xLabels = useBarHourLabels(period.date, timeZone, HOUR_MS);

  // With an exclusive end, the hour before DST ends would read "02:00 – 02:00".
  const columns = buckets.map(bucket => {
    const lastMinuteMs = bucket.startMs + HOUR_MS - MINUTE_MS;
    const title = `${formatTime(bucket.startMs, timeZone)} – ${formatTime(lastMinuteMs, timeZone)}`;
    return { ...bucket, title };
  });

  return <EnergyChart period={period} columns={columns} xLabels={xLabels} />;
}
